import type {Weekday} from '../domain/time';

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export function shortWeekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}
