import {sessionChoiceSchema} from '../../../src/domain/booking/calls';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {bookFor, cancelFor} from './bookAndCancel';

// Neither reads the user: the allowance, read in the transaction, shows that
// the account exists.

const bookSession: Handler<'bookSession'> = async (context, caller, data) => {
  const {sessionId} = parseInput(sessionChoiceSchema, data);
  return bookFor(context, sessionId, caller.id, 'member');
};

const cancelBooking: Handler<'cancelBooking'> = async (
  context,
  caller,
  data,
) => {
  const {sessionId} = parseInput(sessionChoiceSchema, data);
  return cancelFor(context, sessionId, caller.id, 'member');
};

export const bookingHandlers = {bookSession, cancelBooking};
