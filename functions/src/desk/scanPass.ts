import {
  checkIn,
  requireCheckInOpen,
} from '../../../src/domain/booking/attendance';
import {bookingIdOf} from '../../../src/domain/booking/booking';
import {memberInSessionSchema} from '../../../src/domain/desk/calls';
import {passOutcomeOf} from '../../../src/domain/desk/pass';
import {Refusal} from '../../../src/domain/refusal';
import {docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {readDeskRequest} from './readDeskRequest';

/** Checks in a member who has a spot. Anyone else is only named. */
export const scanPass: Handler<'scanPass'> = async (context, caller, data) => {
  const {db, clock, rosters} = context;
  const {session, userId} = await readDeskRequest(
    context,
    caller,
    memberInSessionSchema,
    data,
  );
  requireCheckInOpen(session, clock());

  const [allowance, booking] = await Promise.all([
    docOf(db, 'allowances', userId).get(),
    docOf(db, 'bookings', bookingIdOf(session.id, userId)).get(),
  ]);
  const name = allowance.data()?.memberName;
  if (!name) {
    throw new Refusal(
      'not-found',
      'That pass belongs to an account that no longer exists.',
    );
  }

  const outcome = passOutcomeOf(booking.data());
  if (outcome === 'checkedIn') {
    await rosters.change(session.id, {
      userId,
      apply: (roster, now) => checkIn(roster, userId, now),
    });
  }
  return {userId, name, outcome};
};
