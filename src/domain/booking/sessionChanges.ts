/** What staff and the sweep do to a whole session. Each needs every booking. */
import {Refusal} from '../refusal';
import type {Instant} from '../time';
import {undoEarlyCheckIns} from './attendance';
import {isActive, summaryOf, type Booking} from './booking';
import type {Notice} from './notices';
import {
  holdsOverlapping,
  isLateCancellation,
  NO_SHOW_AFTER_MS,
  requireNotEnded,
  requireNotStarted,
  requireScheduled,
} from './policy';
import {
  cancelled,
  promoteFromWaitlist,
  waitlistOf,
  withBookings,
  withNotice,
  type Roster,
} from './roster';
import type {Session} from './session';

export type SessionEdit = Partial<
  Pick<
    Session,
    | 'className'
    | 'description'
    | 'color'
    | 'coachId'
    | 'coachName'
    | 'room'
    | 'startsAt'
    | 'endsAt'
    | 'capacity'
  >
>;

export function changesTimeRoomOrCoach(
  before: Session,
  after: Session,
): boolean {
  return (
    before.startsAt !== after.startsAt ||
    before.endsAt !== after.endsAt ||
    before.room !== after.room ||
    before.coachId !== after.coachId
  );
}

/** `which` names the session, where a change reaches several. */
export function requireRoomForBooked(
  {capacity, bookedCount}: Session,
  which = 'this session',
): void {
  if (capacity < bookedCount) {
    throw new Refusal(
      'conflict',
      `${bookedCount} people are booked for ${which}, so the capacity cannot be lower.`,
      'capacity',
    );
  }
}

function classesOverlapping(
  {session, allowances}: Roster,
  userId: string,
  now: Instant,
): string[] {
  const holds = allowances.find(({id}) => id === userId)?.holds ?? [];
  return holdsOverlapping(holds, session, now).map(hold => hold.className);
}

/** Whoever is now due in two classes at once keeps both, and is told so. */
function withChangeNotices(roster: Roster, now: Instant): Roster {
  const warnings: Notice[] = [];
  const others: Booking[] = [];
  for (const booking of roster.bookings.filter(isActive)) {
    const {userId} = booking;
    const overlapping = classesOverlapping(roster, userId, now);
    if (overlapping.length > 0) {
      warnings.push({kind: 'sessionChanged', userIds: [userId], overlapping});
    } else {
      others.push(booking);
    }
  }
  const warned = {...roster, notices: [...roster.notices, ...warnings]};
  return withNotice(warned, 'sessionChanged', others);
}

/** Safe to repeat. A change of time also needs every member's allowance. */
export function editSession(
  roster: Roster,
  edit: SessionEdit,
  now: Instant,
): Roster {
  requireScheduled(roster.session);
  requireNotEnded(roster.session, now);
  const session = {...roster.session, ...edit};
  if (session.startsAt !== roster.session.startsAt) {
    requireNotStarted(roster.session, now);
  }
  requireRoomForBooked(session);

  const bookings = roster.bookings.map(booking => ({
    ...booking,
    ...summaryOf(session),
  }));
  const edited = undoEarlyCheckIns({...roster, session, bookings}, now);
  const told = changesTimeRoomOrCoach(roster.session, session)
    ? withChangeNotices(edited, now)
    : edited;
  const leavesLateSpotOpen =
    session.capacity <= roster.session.capacity &&
    isLateCancellation(session.startsAt, now);
  return now >= session.startsAt || leavesLateSpotOpen
    ? told
    : promoteFromWaitlist(told, now);
}

/** Safe to repeat. */
export function cancelSession(roster: Roster, now: Instant): Roster {
  if (roster.session.state === 'cancelled') {
    return roster;
  }
  requireNotEnded(roster.session, now);
  const affected = roster.bookings.filter(isActive);
  const emptied = withBookings(
    {
      ...roster,
      session: {...roster.session, state: 'cancelled', settled: true},
    },
    affected.map(booking => cancelled(booking, 'sessionCancelled', now)),
  );
  return withNotice(emptied, 'sessionCancelled', affected);
}

/** Marks who never checked in as a no-show, and lets the waitlist lapse. */
export function settle(roster: Roster, now: Instant): Roster {
  const {session, bookings} = roster;
  if (session.settled || now < session.startsAt + NO_SHOW_AFTER_MS) {
    return roster;
  }
  const noShows = bookings
    .filter(booking => booking.state === 'booked')
    .map((booking): Booking => ({...booking, state: 'noShow'}));
  const lapsed = waitlistOf(bookings).map(booking =>
    cancelled(booking, 'lapsed', session.startsAt),
  );
  return withBookings({...roster, session: {...session, settled: true}}, [
    ...noShows,
    ...lapsed,
  ]);
}
