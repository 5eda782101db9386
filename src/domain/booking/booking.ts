import type {Instant, Period} from '../time';
import type {Session} from './session';

type BookingState =
  'booked' | 'waitlisted' | 'cancelled' | 'attended' | 'noShow';

export type CancelReason = 'member' | 'staff' | 'sessionCancelled' | 'lapsed';

/** What a booking repeats of its session, so that a list costs one read a row. */
type SessionSummary = Pick<
  Session,
  'clubId' | 'className' | 'color' | 'room' | 'startsAt' | 'endsAt'
>;

export interface Booking extends SessionSummary {
  id: string;
  sessionId: string;
  userId: string;
  /** Null once the account is deleted. */
  memberName: string | null;
  state: BookingState;
  waitlistPos: number | null;
  /** Starts again when someone on the waitlist gets a spot. */
  createdAt: Instant;
  cancelledAt: Instant | null;
  cancelReason: CancelReason | null;
  /** They gave up a spot late, and have not had one since. */
  late: boolean;
}

export interface Hold extends Period {
  sessionId: string;
  className: string;
  /** True for a waitlist place, false for a spot. */
  waiting: boolean;
}

/**
 * One document a member, under their id: all that booking needs to know of
 * them. It exists exactly as long as the account may book.
 */
export interface Allowance {
  id: string;
  memberName: string;
  /** Spots and waitlist places. Those that are over go at the next change. */
  holds: Hold[];
}

/** A member has one booking a session, which makes Book safe to repeat. */
export function bookingIdOf(sessionId: string, userId: string): string {
  return `${sessionId}_${userId}`;
}

export function summaryOf(session: Session): SessionSummary {
  const {clubId, className, color, room, startsAt, endsAt} = session;
  return {clubId, className, color, room, startsAt, endsAt};
}

export function isActive(booking: Booking): boolean {
  return booking.state !== 'cancelled';
}

export function hasSpot(booking: Booking): boolean {
  return isActive(booking) && booking.state !== 'waitlisted';
}

/** A spot lasts until the class ends. A waitlist place lapses at its start. */
function isInForce(hold: Hold, now: Instant): boolean {
  return now < (hold.waiting ? hold.startsAt : hold.endsAt);
}

/** Null for a booking that is cancelled, has lapsed or is over. */
export function holdOf(
  booking: Booking | undefined,
  now: Instant,
): Hold | null {
  if (!booking || !isActive(booking)) {
    return null;
  }
  const {sessionId, className, startsAt, endsAt} = booking;
  const waiting = booking.state === 'waitlisted';
  const hold = {sessionId, className, startsAt, endsAt, waiting};
  return isInForce(hold, now) ? hold : null;
}

/** What the member still holds in other sessions. */
export function holdsBesides(
  holds: Hold[],
  sessionId: string,
  now: Instant,
): Hold[] {
  return holds.filter(
    hold => hold.sessionId !== sessionId && isInForce(hold, now),
  );
}

/** The member's holds once `booking` is stored. */
export function holdsAfter(
  holds: Hold[],
  booking: Booking,
  now: Instant,
): Hold[] {
  const others = holdsBesides(holds, booking.sessionId, now);
  const own = holdOf(booking, now);
  return own ? [...others, own] : others;
}
