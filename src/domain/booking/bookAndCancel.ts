import {Refusal} from '../refusal';
import type {Instant} from '../time';
import {hasSpot, isActive, type Booking} from './booking';
import {
  DESK_CORRECTION_MS,
  isLateCancellation,
  MAX_WAITLIST,
  requireBookingOpened,
  requireNotEnded,
  requireNotStarted,
  requireRoomInDiary,
  requireScheduled,
} from './policy';
import {
  allowanceOf,
  bookingOf,
  cancelled,
  closeWaitlistGaps,
  newBooking,
  promoteFromWaitlist,
  waitlistOf,
  withBookings,
  withNotice,
  type Roster,
} from './roster';
import {spotsLeft, type Session} from './session';

/** Members are told of what staff do for them. */
export type Actor = 'member' | 'staff';

function atEndOfWaitlist(booking: Booking, session: Session): Booking {
  if (session.waitlistCount >= MAX_WAITLIST) {
    throw new Refusal(
      'full',
      `The waitlist is full: it takes ${MAX_WAITLIST} people.`,
    );
  }
  return {
    ...booking,
    state: 'waitlisted',
    waitlistPos: session.waitlistCount + 1,
  };
}

/** Takes a spot, or the next place on the waitlist. Safe to repeat. */
export function book(
  roster: Roster,
  userId: string,
  by: Actor,
  now: Instant,
): Roster {
  const {session} = roster;
  const existing = bookingOf(roster, userId);
  if (existing && hasSpot(existing)) {
    return roster;
  }
  requireScheduled(session);
  requireNotStarted(session, now);

  const isFull = spotsLeft(session) <= 0;
  if (existing?.state === 'waitlisted') {
    // A late cancellation leaves its spot to whoever asks first.
    return isFull
      ? roster
      : closeWaitlistGaps(
          withBookings(roster, [newBooking(roster, userId, now)]),
        );
  }
  requireBookingOpened(session, now);
  requireRoomInDiary(allowanceOf(roster, userId).holds, session, now);

  const spot = newBooking(roster, userId, now);
  const booking = isFull
    ? atEndOfWaitlist({...spot, late: existing?.late ?? false}, session)
    : spot;
  const booked = withBookings(roster, [booking]);
  return by === 'staff'
    ? withNotice(booked, isFull ? 'waitlistedByStaff' : 'bookedByStaff', [
        booking,
      ])
    : booked;
}

/** Staff who take back a booking within minutes are correcting a mistake. */
export function countsAsLate(
  booking: Booking,
  by: Actor,
  now: Instant,
): boolean {
  const isCorrection =
    by === 'staff' && now - booking.createdAt <= DESK_CORRECTION_MS;
  return (
    hasSpot(booking) &&
    isLateCancellation(booking.startsAt, now) &&
    !isCorrection
  );
}

function passOnFreeSpot(roster: Roster, now: Instant): Roster {
  const {startsAt} = roster.session;
  if (now >= startsAt) {
    return roster;
  }
  return isLateCancellation(startsAt, now)
    ? withNotice(roster, 'spotOpened', waitlistOf(roster.bookings))
    : promoteFromWaitlist(roster, now);
}

/**
 * Gives up a spot or a waitlist place. Safe to repeat. Staff can still do it
 * during the class, to give an absent member's spot to a walk-in.
 */
export function cancel(
  roster: Roster,
  userId: string,
  by: Actor,
  now: Instant,
): Roster {
  const {session} = roster;
  const booking = bookingOf(roster, userId);
  if (!booking || !isActive(booking)) {
    return roster;
  }
  if (by === 'member') {
    requireNotStarted(session, now);
  }
  requireNotEnded(session, now);

  const late = booking.late || countsAsLate(booking, by, now);
  const without = withBookings(roster, [
    {...cancelled(booking, by, now), late},
  ]);
  const told =
    by === 'staff'
      ? withNotice(without, 'cancelledByStaff', [booking])
      : without;
  return hasSpot(booking) ? passOnFreeSpot(told, now) : closeWaitlistGaps(told);
}
