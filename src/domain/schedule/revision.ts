import {
  requireNotEnded,
  requireNotStarted,
  requireScheduled,
} from '../booking/policy';
import type {Session} from '../booking/session';
import {
  requireRoomForBooked,
  type SessionEdit,
} from '../booking/sessionChanges';
import {Refusal} from '../refusal';
import {
  addDays,
  clockAt,
  dateAt,
  dayAndClockAt,
  daysBetween,
  instantAt,
  MINUTE,
  weekdayOf,
  type CalendarDate,
  type Instant,
} from '../time';
import type {SessionDetails} from './calls';
import {requirePlannable, type Coaching} from './plan';

const MAX_SERIES_SHIFT_DAYS = 6;

/** What staff changed on the session that they opened. */
export interface Revision {
  opened: Session;
  changes: Partial<SessionDetails>;
  /** Absent when the coach stays. */
  coaching?: Coaching;
  timeZone: string;
}

export function detailsOf(session: Session, timeZone: string): SessionDetails {
  const {startsAt, endsAt, room, coachId, capacity} = session;
  return {
    date: dateAt(startsAt, timeZone),
    time: clockAt(startsAt, timeZone),
    durationMin: (endsAt - startsAt) / MINUTE,
    room,
    coachId,
    capacity,
  };
}

/** Sending only these lets a later session keep, say, its stand-in coach. */
export function changedDetails(
  before: SessionDetails,
  after: SessionDetails,
): Partial<SessionDetails> {
  const earlier = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(([key, value]) => value !== earlier.get(key)),
  );
}

export function shareWeekday(
  a: Session,
  b: Session,
  timeZone: string,
): boolean {
  return (
    weekdayOf(dateAt(a.startsAt, timeZone)) ===
    weekdayOf(dateAt(b.startsAt, timeZone))
  );
}

function shiftInDays({opened, changes, timeZone}: Revision): number {
  return changes.date
    ? daysBetween(dateAt(opened.startsAt, timeZone), changes.date)
    : 0;
}

/** Moving a Monday to Tuesday moves the later Mondays, and no other weekday. */
function revisedDate(session: Session, revision: Revision): CalendarDate {
  const {opened, changes, timeZone} = revision;
  const date = dateAt(session.startsAt, timeZone);
  if (session.id === opened.id) {
    return changes.date ?? date;
  }
  return shareWeekday(session, opened, timeZone)
    ? addDays(date, shiftInDays(revision))
    : date;
}

export function editFor(session: Session, revision: Revision): SessionEdit {
  const {changes, coaching, timeZone} = revision;
  const {time, durationMin, room, capacity} = {
    ...detailsOf(session, timeZone),
    ...changes,
  };
  // A clock time names two instants on the night when the clocks go back.
  const startsAt =
    changes.date || changes.time
      ? instantAt(revisedDate(session, revision), time, timeZone)
      : session.startsAt;
  const endsAt = startsAt + durationMin * MINUTE;
  return {...coaching, room, capacity, startsAt, endsAt};
}

export function revised(session: Session, revision: Revision): Session {
  return {...session, ...editFor(session, revision)};
}

/** Each session is saved by itself, so all are checked before the first is. */
export function requireRevisable(
  revision: Revision,
  later: Session[],
  now: Instant,
): void {
  const {opened, timeZone} = revision;
  requireScheduled(opened);
  requireNotEnded(opened, now);
  const shift = Math.abs(shiftInDays(revision));
  if (later.length > 0 && shift > MAX_SERIES_SHIFT_DAYS) {
    throw new Refusal(
      'invalid',
      `Repeating sessions can move by at most ${MAX_SERIES_SHIFT_DAYS} days.`,
      'date',
    );
  }

  // The fullest comes first, so that a refusal names the lowest capacity.
  const sessions = [opened, ...later].sort(
    (a, b) => b.bookedCount - a.bookedCount,
  );
  for (const before of sessions) {
    const after = revised(before, revision);
    requireRoomForBooked(after, dayAndClockAt(before.startsAt, timeZone));
    if (after.startsAt !== before.startsAt) {
      requireNotStarted(before, now);
      requirePlannable(after.startsAt, timeZone, now);
    }
  }
}
