import {
  addDays,
  dateAt,
  formatDate,
  HOUR,
  MINUTE,
  utcOffsetMinutes,
  type CalendarDate,
  type Instant,
} from '../domain/time';

/** "Today", "Tomorrow" or "Saturday 9 January". */
export function dayName(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, 1)
    ? 'Tomorrow'
    : formatDate(date, 'dddd D MMMM');
}

/** For a narrow column: "Today", "Sat 9" when it is near, otherwise "9 Jan". */
export function shortDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'Today';
  }
  const isNear = date > today && date <= addDays(today, 14);
  return formatDate(date, isNear ? 'ddd D' : 'D MMM');
}

/** "9 January 2027". */
export function longDate(date: CalendarDate): string {
  return formatDate(date, 'D MMMM YYYY');
}

/** "7 – 13 January", or "28 January – 3 February". */
export function dateRange(first: CalendarDate, last: CalendarDate): string {
  const sameMonth = formatDate(first, 'M') === formatDate(last, 'M');
  return `${formatDate(first, sameMonth ? 'D' : 'D MMMM')} – ${formatDate(last, 'D MMMM')}`;
}

/** "Just now", "5 min ago", "2 h ago", "Yesterday" or "3 Jan 2027". */
export function timeAgo(
  instant: Instant,
  now: Instant,
  timeZone: string,
): string {
  const elapsed = now - instant;
  const date = dateAt(instant, timeZone);
  const today = dateAt(now, timeZone);

  if (elapsed < HOUR) {
    return elapsed < MINUTE
      ? 'Just now'
      : `${Math.floor(elapsed / MINUTE)} min ago`;
  }
  if (date === today) {
    return `${Math.floor(elapsed / HOUR)} h ago`;
  }
  return date === addDays(today, -1)
    ? 'Yesterday'
    : formatDate(date, 'D MMM YYYY');
}

/** "New York" for America/New_York. */
export function zoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

/** "Paris time" when the phone's clock differs from the club's, otherwise null. */
export function foreignZoneName(
  timeZone: string,
  instant: Instant,
): string | null {
  const phoneOffset = -new Date(instant).getTimezoneOffset();
  return utcOffsetMinutes(instant, timeZone) === phoneOffset
    ? null
    : `${zoneCity(timeZone)} time`;
}
