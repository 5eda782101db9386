import {memberInSessionSchema} from '../../../src/domain/desk/calls';
import {bookFor, cancelFor} from '../booking/bookAndCancel';
import type {Handler} from '../core/handler';
import {readDeskRequest} from './readDeskRequest';

export const bookForMember: Handler<'bookForMember'> = async (
  context,
  caller,
  data,
) => {
  const {sessionId, userId} = await readDeskRequest(
    context,
    caller,
    memberInSessionSchema,
    data,
  );
  return bookFor(context, sessionId, userId, 'staff');
};

export const cancelForMember: Handler<'cancelForMember'> = async (
  context,
  caller,
  data,
) => {
  const {sessionId, userId} = await readDeskRequest(
    context,
    caller,
    memberInSessionSchema,
    data,
  );
  return cancelFor(context, sessionId, userId, 'staff');
};
