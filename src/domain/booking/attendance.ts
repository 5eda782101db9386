/** What the desk does to a roster: check-ins, their corrections and walk-ins. */
import {HOUR, type Instant} from '../time';

export const CHECK_IN_HOURS_BEFORE = 2;

export function checkInOpensAt(startsAt: Instant): Instant {
  return startsAt - CHECK_IN_HOURS_BEFORE * HOUR;
}

/** It never closes, so that a register can be put right afterwards. */
export function isCheckInOpen(startsAt: Instant, now: Instant): boolean {
  return now >= checkInOpensAt(startsAt);
}
