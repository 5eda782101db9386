import type {Club} from '../clubs/club';
import {addDays, clockAt, dateAt, HOUR, instantAt, type Instant} from '../time';
import type {Booking} from './booking';
import {cancelBy} from './policy';

const QUIET_UNTIL = '07:00';
const EVENING_BEFORE = '20:00';

function orEveningBefore(at: Instant, timeZone: string): Instant {
  return clockAt(at, timeZone) < QUIET_UNTIL
    ? instantAt(addDays(dateAt(at, timeZone), -1), EVENING_BEFORE, timeZone)
    : at;
}

function orMorningAfter(at: Instant, timeZone: string): Instant {
  return Math.max(at, instantAt(dateAt(at, timeZone), QUIET_UNTIL, timeZone));
}

/**
 * An hour before cancelling turns late, or else an hour before the start, and
 * never at night. It goes by when the member got the spot, not by the present
 * time, so a reminder that has been shown is not followed by a later one.
 */
function reminderTime(
  {startsAt, createdAt}: Booking,
  timeZone: string,
): Instant | undefined {
  const usual = cancelBy(startsAt) - HOUR;
  return [
    orEveningBefore(usual, timeZone),
    orMorningAfter(usual, timeZone),
    orMorningAfter(startsAt - HOUR, timeZone),
  ].find(at => createdAt < at && at < startsAt);
}

/** Null when the spot came too late for any reminder. */
export function reminderFor(booking: Booking, {name, timeZone}: Club) {
  const {id, sessionId, className, room, startsAt} = booking;
  const at = reminderTime(booking, timeZone);
  if (at === undefined) {
    return null;
  }
  const day =
    dateAt(at, timeZone) === dateAt(startsAt, timeZone) ? 'today' : 'tomorrow';
  const deadline = cancelBy(startsAt);
  const advice =
    at < deadline
      ? ` Can't make it? Cancel by ${clockAt(deadline, timeZone)}.`
      : '';

  return {
    id,
    sessionId,
    at,
    title: `${className} ${day} at ${clockAt(startsAt, timeZone)}`,
    body: `${name}, ${room}.${advice}`,
  };
}
