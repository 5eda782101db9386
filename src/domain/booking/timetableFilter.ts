import {clockAt, type ClockTime} from '../time';
import type {Session} from './session';

export const TIMES_OF_DAY = ['Morning', 'Afternoon', 'Evening'];

/** An empty list lets everything through. */
export interface TimetableFilter {
  times: string[];
  classes: string[];
  coaches: string[];
}

export const NO_FILTER: TimetableFilter = {times: [], classes: [], coaches: []};

function timeOfDay(time: ClockTime): string {
  if (time < '12:00') {
    return 'Morning';
  }
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

function allows(chosen: string[], value: string | null): boolean {
  return chosen.length === 0 || chosen.some(choice => choice === value);
}

export function passesFilter(
  session: Session,
  filter: TimetableFilter,
  timeZone: string,
): boolean {
  return (
    allows(filter.times, timeOfDay(clockAt(session.startsAt, timeZone))) &&
    allows(filter.classes, session.className) &&
    allows(filter.coaches, session.coachName)
  );
}

export function choiceCount({
  times,
  classes,
  coaches,
}: TimetableFilter): number {
  return times.length + classes.length + coaches.length;
}
