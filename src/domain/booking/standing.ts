import type {Instant} from '../time';
import type {Booking} from './booking';
import {bookingOpensAt} from './policy';
import {spotsLeft, type Session} from './session';

/** Where a member stands with a session, which decides what the app offers. */
type Standing =
  | 'sessionCancelled'
  | 'attended'
  | 'noShow'
  | 'booked'
  | 'started'
  | 'spotOpened'
  | 'waitlisted'
  | 'notOpenYet'
  | 'full'
  | 'open';

export function standingOf(
  session: Session,
  booking: Booking | null,
  now: Instant,
): Standing {
  const state = booking?.state;
  const isFull = spotsLeft(session) <= 0;

  if (session.state === 'cancelled') {
    return 'sessionCancelled';
  }
  if (state === 'attended' || state === 'noShow' || state === 'booked') {
    return state;
  }
  if (now >= session.startsAt) {
    return 'started';
  }
  if (state === 'waitlisted') {
    return isFull ? 'waitlisted' : 'spotOpened';
  }
  if (now < bookingOpensAt(session.startsAt)) {
    return 'notOpenYet';
  }
  return isFull ? 'full' : 'open';
}
