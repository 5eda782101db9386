import {
  book,
  cancel,
  type Actor,
} from '../../../src/domain/booking/bookAndCancel';
import type {Booking} from '../../../src/domain/booking/booking';
import {bookingOf, type Roster} from '../../../src/domain/booking/roster';
import {Refusal} from '../../../src/domain/refusal';
import type {Context} from '../core/context';

function requireBooking(roster: Roster, userId: string): Booking {
  const booking = bookingOf(roster, userId);
  if (!booking) {
    throw new Refusal('not-found', 'There is no booking for this class.');
  }
  return booking;
}

export async function bookFor(
  {rosters}: Context,
  sessionId: string,
  userId: string,
  by: Actor,
): Promise<Booking> {
  const stored = await rosters.change(sessionId, {
    userId,
    apply: (roster, now) => book(roster, userId, by, now),
  });
  return requireBooking(stored, userId);
}

export async function cancelFor(
  {rosters}: Context,
  sessionId: string,
  userId: string,
  by: Actor,
): Promise<Booking> {
  const stored = await rosters.change(sessionId, {
    userId,
    others: 'waitlist',
    apply: (roster, now) => cancel(roster, userId, by, now),
  });
  return requireBooking(stored, userId);
}
