/** What the desk does to a roster. Each rule is safe to repeat. */
import {Refusal} from '../refusal';
import {HOUR, type Instant} from '../time';
import {hasSpot, type Booking} from './booking';
import {
  requireNoOverlap,
  requireNotEnded,
  requireRoomInDiary,
  requireScheduled,
} from './policy';
import {
  allowanceOf,
  bookingOf,
  closeWaitlistGaps,
  newBooking,
  withBookings,
  type Roster,
} from './roster';
import {spotsLeft, type Session} from './session';

export const CHECK_IN_HOURS_BEFORE = 2;

/** It never closes, so that a register can be put right afterwards. */
export function isCheckInOpen(startsAt: Instant, now: Instant): boolean {
  return now >= startsAt - CHECK_IN_HOURS_BEFORE * HOUR;
}

export function requireCheckInOpen(session: Session, now: Instant): void {
  requireScheduled(session);
  if (!isCheckInOpen(session.startsAt, now)) {
    throw new Refusal(
      'closed',
      `Check-in opens ${CHECK_IN_HOURS_BEFORE} hours before the class starts.`,
    );
  }
}

function attended(booking: Booking): Booking {
  return {...booking, state: 'attended', waitlistPos: null};
}

/** Also corrects a no-show. */
export function checkIn(roster: Roster, userId: string, now: Instant): Roster {
  requireCheckInOpen(roster.session, now);
  const booking = bookingOf(roster, userId);
  if (!booking || !hasSpot(booking)) {
    throw new Refusal('not-found', 'This member has no spot in this class.');
  }
  return withBookings(roster, [attended(booking)]);
}

/** Takes in no-shows too, for a register done late. Needs every booking. */
export function checkInAll(roster: Roster, now: Instant): Roster {
  requireCheckInOpen(roster.session, now);
  return withBookings(roster, roster.bookings.filter(hasSpot).map(attended));
}

export function undoCheckIn(roster: Roster, userId: string): Roster {
  const booking = bookingOf(roster, userId);
  if (booking?.state !== 'attended') {
    return roster;
  }
  // The sweep does not come back to a session that it has settled.
  const state = roster.session.settled ? 'noShow' : 'booked';
  return withBookings(roster, [{...booking, state}]);
}

/** For a class postponed so far that check-in is not open yet. Needs every booking. */
export function undoEarlyCheckIns(roster: Roster, now: Instant): Roster {
  if (isCheckInOpen(roster.session.startsAt, now)) {
    return roster;
  }
  const bookedAgain = roster.bookings
    .filter(booking => booking.state === 'attended')
    .map((booking): Booking => ({...booking, state: 'booked'}));
  return withBookings(roster, bookedAgain);
}

/** Gives a free spot to someone at the desk, and checks them in. Needs the waitlist. */
export function addWalkIn(
  roster: Roster,
  userId: string,
  now: Instant,
): Roster {
  const {session} = roster;
  const existing = bookingOf(roster, userId);
  if (existing && hasSpot(existing)) {
    return checkIn(roster, userId, now);
  }
  requireCheckInOpen(session, now);
  requireNotEnded(session, now);
  if (spotsLeft(session) <= 0) {
    throw new Refusal(
      'full',
      'This class is full. To free a spot, cancel for someone who is not coming.',
    );
  }

  const {holds} = allowanceOf(roster, userId);
  if (now >= session.startsAt) {
    // A class under way is no future booking, so the limit does not apply.
    requireNoOverlap(holds, session, now);
  } else if (existing?.state !== 'waitlisted') {
    requireRoomInDiary(holds, session, now);
  }
  const walkIn = attended(newBooking(roster, userId, now));
  return closeWaitlistGaps(withBookings(roster, [walkIn]));
}
