import {Refusal} from '../refusal';
import {HOUR, MINUTE, overlaps, type Instant} from '../time';
import {holdsBesides, type Hold} from './booking';
import type {Session} from './session';

export const BOOKING_WINDOW_MS = 168 * HOUR;
const LATE_CANCELLATION_MS = 2 * HOUR;
export const DESK_CORRECTION_MS = 10 * MINUTE;
export const NO_SHOW_AFTER_MS = 30 * MINUTE;
export const MAX_FUTURE_BOOKINGS = 6;
export const MAX_WAITLIST = 200;

export function bookingOpensAt(startsAt: Instant): Instant {
  return startsAt - BOOKING_WINDOW_MS;
}

/** The last instant at which a cancellation is on time. */
export function cancelBy(startsAt: Instant): Instant {
  return startsAt - LATE_CANCELLATION_MS;
}

export function isLateCancellation(startsAt: Instant, now: Instant): boolean {
  return now > cancelBy(startsAt);
}

export function requireScheduled(session: Session): void {
  if (session.state === 'cancelled') {
    throw new Refusal('closed', 'This class has been cancelled.');
  }
}

export function requireNotStarted(session: Session, now: Instant): void {
  if (now >= session.startsAt) {
    throw new Refusal('closed', 'This class has already started.');
  }
}

export function requireNotEnded(session: Session, now: Instant): void {
  if (now >= session.endsAt) {
    throw new Refusal('closed', 'This class has already ended.');
  }
}

export function requireBookingOpened(session: Session, now: Instant): void {
  if (now < bookingOpensAt(session.startsAt)) {
    throw new Refusal(
      'closed',
      'Booking opens 7 days before the class starts.',
    );
  }
}

export function holdsOverlapping(
  holds: Hold[],
  session: Session,
  now: Instant,
): Hold[] {
  return holdsBesides(holds, session.id, now).filter(hold =>
    overlaps(hold, session),
  );
}

export function requireNoOverlap(
  holds: Hold[],
  session: Session,
  now: Instant,
): void {
  const [clash] = holdsOverlapping(holds, session, now);
  if (clash) {
    throw new Refusal(
      'overlap',
      `This class overlaps a booking for ${clash.className}. Cancel that one first.`,
    );
  }
}

export function requireRoomInDiary(
  holds: Hold[],
  session: Session,
  now: Instant,
): void {
  const others = holdsBesides(holds, session.id, now);
  if (
    others.filter(hold => hold.startsAt > now).length >= MAX_FUTURE_BOOKINGS
  ) {
    throw new Refusal(
      'limit-reached',
      `The limit is ${MAX_FUTURE_BOOKINGS} upcoming bookings, waitlists included. Cancel one to book this class.`,
    );
  }
  requireNoOverlap(holds, session, now);
}
