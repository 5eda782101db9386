import type {ClockTime, Weekday} from '../time';
import type {Figures} from './figures';

/** One class at one time of the week. */
export interface WeeklySlot extends Figures {
  id: string;
  className: string;
  color: string;
  weekday: Weekday;
  time: ClockTime;
}

export const BUSY_FILL_RATE = 90;
export const QUIET_FILL_RATE = 40;
/** One session is an event, not a pattern. */
const FEWEST_SESSIONS = 2;
const MOST_SUGGESTIONS = 3;

/** Nearly full, with a person a session left waiting. Most waiting first. */
export function slotsToAdd(slots: WeeklySlot[]): WeeklySlot[] {
  return slots
    .filter(slot => slot.sessions >= FEWEST_SESSIONS)
    .filter(slot => slot.fillRate >= BUSY_FILL_RATE)
    .filter(slot => slot.leftWaiting >= slot.sessions)
    .sort((a, b) => b.leftWaiting - a.leftWaiting)
    .slice(0, MOST_SUGGESTIONS);
}

/** The emptiest first. */
export function slotsToDrop(slots: WeeklySlot[]): WeeklySlot[] {
  return slots
    .filter(slot => slot.sessions >= FEWEST_SESSIONS)
    .filter(slot => slot.fillRate < QUIET_FILL_RATE)
    .sort((a, b) => a.fillRate - b.fillRate)
    .slice(0, MOST_SUGGESTIONS);
}
