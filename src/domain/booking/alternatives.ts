import type {Instant} from '../time';
import {holdOf, type Booking} from './booking';
import {holdsOverlapping} from './policy';
import type {Session} from './session';
import {standingOf} from './standing';

const MOST_OFFERED = 3;

/** The few sessions nearest to `wanted` that have a spot now and clash with no booking. */
export function alternativesAmong(
  sessions: Session[],
  wanted: Session,
  bookings: Booking[],
  now: Instant,
): Session[] {
  const holds = bookings.flatMap(booking => holdOf(booking, now) ?? []);
  const distance = ({startsAt}: Session) =>
    Math.abs(startsAt - wanted.startsAt);
  return sessions
    .filter(session => standingOf(session, null, now) === 'open')
    .filter(session => holdsOverlapping(holds, session, now).length === 0)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_OFFERED)
    .sort((a, b) => a.startsAt - b.startsAt);
}
