/**
 * A roster is a session with its bookings. Every rule takes a roster and
 * returns a new one, or throws a Refusal and so leaves it as it was.
 */
import {Refusal} from '../refusal';
import type {Instant} from '../time';
import {
  bookingIdOf,
  hasSpot,
  summaryOf,
  type Allowance,
  type Booking,
  type CancelReason,
} from './booking';
import type {Notice, NoticeKind} from './notices';
import {spotsLeft, type Session} from './session';

export interface Roster {
  session: Session;
  /** Only those that the change asked for; the counters cover them all. */
  bookings: Booking[];
  allowances: Allowance[];
  /** Who has to be told what, once the change is stored. */
  notices: Notice[];
}

export function bookingOf(roster: Roster, userId: string): Booking | undefined {
  return roster.bookings.find(booking => booking.userId === userId);
}

export function allowanceOf(roster: Roster, userId: string): Allowance {
  const allowance = roster.allowances.find(({id}) => id === userId);
  if (!allowance) {
    throw new Refusal('not-found', 'This account no longer exists.');
  }
  return allowance;
}

export function waitlistOf(bookings: Booking[]): Booking[] {
  return bookings
    .filter(booking => booking.state === 'waitlisted')
    .sort((a, b) => Number(a.waitlistPos) - Number(b.waitlistPos));
}

export function newBooking(
  roster: Roster,
  userId: string,
  now: Instant,
): Booking {
  return {
    ...summaryOf(roster.session),
    id: bookingIdOf(roster.session.id, userId),
    sessionId: roster.session.id,
    userId,
    memberName: allowanceOf(roster, userId).memberName,
    state: 'booked',
    waitlistPos: null,
    createdAt: now,
    cancelledAt: null,
    cancelReason: null,
    late: false,
  };
}

export function cancelled(
  booking: Booking,
  cancelReason: CancelReason,
  now: Instant,
): Booking {
  return {
    ...booking,
    state: 'cancelled',
    waitlistPos: null,
    cancelledAt: now,
    cancelReason,
  };
}

function promoted(booking: Booking, now: Instant): Booking {
  return {
    ...booking,
    state: 'booked',
    waitlistPos: null,
    createdAt: now,
    late: false,
  };
}

/** Adds or replaces bookings. The session's counters change only here. */
export function withBookings(roster: Roster, added: Booking[]): Roster {
  const ids = new Set(added.map(booking => booking.id));
  const replaced = roster.bookings.filter(booking => ids.has(booking.id));
  const kept = roster.bookings.filter(booking => !ids.has(booking.id));
  const changeIn = (counts: (booking: Booking) => boolean) =>
    added.filter(counts).length - replaced.filter(counts).length;
  const {session} = roster;

  return {
    ...roster,
    bookings: [...kept, ...added],
    session: {
      ...session,
      bookedCount: session.bookedCount + changeIn(hasSpot),
      waitlistCount:
        session.waitlistCount + changeIn(b => b.state === 'waitlisted'),
      attendedCount:
        session.attendedCount + changeIn(b => b.state === 'attended'),
      noShowCount: session.noShowCount + changeIn(b => b.state === 'noShow'),
      lateCancelCount: session.lateCancelCount + changeIn(b => b.late),
      lapsedCount:
        session.lapsedCount + changeIn(b => b.cancelReason === 'lapsed'),
    },
  };
}

/** The name on a member's booking follows their allowance, and goes with it. */
export function withCurrentName(roster: Roster, userId: string): Roster {
  const booking = bookingOf(roster, userId);
  const memberName =
    roster.allowances.find(({id}) => id === userId)?.memberName ?? null;
  return booking ? withBookings(roster, [{...booking, memberName}]) : roster;
}

export function withNotice(
  roster: Roster,
  kind: NoticeKind,
  about: Booking[],
): Roster {
  if (about.length === 0) {
    return roster;
  }
  const userIds = about.map(booking => booking.userId);
  return {...roster, notices: [...roster.notices, {kind, userIds}]};
}

/** Numbers the waitlist 1, 2, 3… again. Needs the whole waitlist. */
export function closeWaitlistGaps(roster: Roster): Roster {
  const renumbered = waitlistOf(roster.bookings).map((booking, index) => ({
    ...booking,
    waitlistPos: index + 1,
  }));
  return withBookings(roster, renumbered);
}

/** Gives each free spot to the next in line. Needs the whole waitlist. */
export function promoteFromWaitlist(roster: Roster, now: Instant): Roster {
  const next = waitlistOf(roster.bookings).slice(0, spotsLeft(roster.session));
  const filled = withBookings(
    roster,
    next.map(booking => promoted(booking, now)),
  );
  return withNotice(closeWaitlistGaps(filled), 'promoted', next);
}
