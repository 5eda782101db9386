import type {Club} from '../clubs/club';
import {addDays, clockAt, dateAt, HOUR, instantAt, type Instant} from '../time';
import type {Booking} from './booking';
import {cancelBy} from './policy';

const QUIET_UNTIL = '07:00';
const EVENING_BEFORE = '20:00';

/** An hour before cancelling turns late, or the evening before if that is at night. */
export function reminderTime(startsAt: Instant, timeZone: string): Instant {
  const usual = cancelBy(startsAt) - HOUR;
  if (clockAt(usual, timeZone) >= QUIET_UNTIL) {
    return usual;
  }
  return instantAt(
    addDays(dateAt(usual, timeZone), -1),
    EVENING_BEFORE,
    timeZone,
  );
}

export function reminderFor(booking: Booking, {name, timeZone}: Club) {
  const {id, sessionId, className, room, startsAt} = booking;
  const at = reminderTime(startsAt, timeZone);
  const day =
    dateAt(at, timeZone) === dateAt(startsAt, timeZone) ? 'today' : 'tomorrow';

  return {
    id,
    sessionId,
    at,
    title: `${className} ${day} at ${clockAt(startsAt, timeZone)}`,
    body: `${name}, ${room}. Can't make it? Cancel by ${clockAt(cancelBy(startsAt), timeZone)}.`,
  };
}
