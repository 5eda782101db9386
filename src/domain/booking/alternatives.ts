import {overlaps, type Instant} from '../time';
import type {Booking} from './booking';
import type {Session} from './session';
import {standingOf} from './standing';

const MOST_OFFERED = 3;

/** The first few sessions that have a spot now and clash with no booking. */
export function alternativesAmong(
  sessions: Session[],
  bookings: Booking[],
  now: Instant,
): Session[] {
  return sessions
    .filter(session => standingOf(session, null, now) === 'open')
    .filter(session => !bookings.some(booking => overlaps(booking, session)))
    .slice(0, MOST_OFFERED);
}
