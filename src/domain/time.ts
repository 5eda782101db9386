import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** Milliseconds since the epoch, in Firestore, in callables and on the phone. */
export type Instant = number;
/** A day on the calendar, as YYYY-MM-DD. These sort and compare as text. */
export type CalendarDate = string;
/** A time on a wall clock, as HH:mm. These sort and compare as text. */
export type ClockTime = string;

export interface Period {
  startsAt: Instant;
  endsAt: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const DATE = 'YYYY-MM-DD';
const CLOCK = 'HH:mm';

export function formatInstant(
  instant: Instant,
  timeZone: string,
  pattern: string,
): string {
  return moment.tz(instant, timeZone).format(pattern);
}

export function formatDate(date: CalendarDate, pattern: string): string {
  return moment.utc(date, DATE).format(pattern);
}

export function dateAt(instant: Instant, timeZone: string): CalendarDate {
  return formatInstant(instant, timeZone, DATE);
}

export function clockAt(instant: Instant, timeZone: string): ClockTime {
  return formatInstant(instant, timeZone, CLOCK);
}

/** For sentences: "Thu 7 Jan at 19:00". */
export function dayAndClockAt(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'ddd D MMM [at] HH:mm');
}

export function instantAt(
  date: CalendarDate,
  time: ClockTime,
  timeZone: string,
): Instant {
  return moment.tz(`${date} ${time}`, `${DATE} ${CLOCK}`, timeZone).valueOf();
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return moment.utc(date, DATE).add(days, 'days').format(DATE);
}

export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return moment.utc(date, DATE).add(months, 'months').format(DATE);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return moment.utc(to, DATE).diff(moment.utc(from, DATE), 'days');
}

export function daysFrom(first: CalendarDate, count: number): CalendarDate[] {
  return Array.from({length: count}, (_, index) => addDays(first, index));
}

export function weekdayOf(date: CalendarDate): Weekday {
  return formatDate(date, 'ddd').toLowerCase() as Weekday;
}

/** Midnight to midnight, which is 23 or 25 hours when the clocks change. */
export function wholeDay(date: CalendarDate, timeZone: string): Period {
  return {
    startsAt: instantAt(date, '00:00', timeZone),
    endsAt: instantAt(addDays(date, 1), '00:00', timeZone),
  };
}

/** A bound for "from now on" that equal queries can share. */
export function startOfHour(instant: Instant): Instant {
  return instant - (instant % HOUR);
}

export function startOfMonth(instant: Instant, timeZone: string): Instant {
  return moment.tz(instant, timeZone).startOf('month').valueOf();
}

/** Back-to-back periods do not overlap. */
export function overlaps(a: Period, b: Period): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

export function utcOffsetMinutes(instant: Instant, timeZone: string): number {
  return moment.tz(instant, timeZone).utcOffset();
}

export function isCalendarDate(text: string): boolean {
  return moment.utc(text, DATE, true).isValid();
}

export function timeZonesOf(country: string): string[] {
  return moment.tz.zonesForCountry(country) ?? [];
}
