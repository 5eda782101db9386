import {
  addDays,
  clockAt,
  dateAt,
  weekdayOf,
  WEEKDAYS,
  type CalendarDate,
  type Instant,
  type Weekday,
} from '../time';
import type {Club, DayHours, OpeningHours} from './club';

/** What the club editor starts an open day with. */
export const USUAL_HOURS: DayHours = {opens: '06:00', closes: '22:00'};

function hoursOn(club: Club, date: CalendarDate): DayHours | null {
  return club.openingHours[weekdayOf(date)];
}

function closesNextDay(hours: DayHours): boolean {
  return hours.closes <= hours.opens;
}

export function todaysHours(club: Club, now: Instant): string {
  const hours = hoursOn(club, dateAt(now, club.timeZone));
  if (!hours) {
    return 'Closed today';
  }
  return hours.opens === hours.closes
    ? 'Open 24 hours today'
    : `Today ${hours.opens} – ${hours.closes}`;
}

/** A sentence such as "Riverside is open until 22:00". */
export function openingStatus(club: Club, now: Instant): string {
  const date = dateAt(now, club.timeZone);
  const time = clockAt(now, club.timeZone);
  const yesterday = hoursOn(club, addDays(date, -1));
  const today = hoursOn(club, date);
  const tomorrow = hoursOn(club, addDays(date, 1));

  if (today && time >= today.opens && today.opens === today.closes) {
    return `${club.name} is open 24 hours`;
  }
  if (yesterday && closesNextDay(yesterday) && time < yesterday.closes) {
    return `${club.name} is open until ${yesterday.closes}`;
  }
  if (today && time < today.opens) {
    return `${club.name} opens at ${today.opens}`;
  }
  if (today && (closesNextDay(today) || time < today.closes)) {
    return `${club.name} is open until ${today.closes}`;
  }
  return tomorrow
    ? `${club.name} opens tomorrow at ${tomorrow.opens}`
    : `${club.name} is closed`;
}

/** Gives one day's hours to the rest of the week. Closed days stay closed. */
export function copiedToLaterDays(
  week: OpeningHours,
  day: Weekday,
): OpeningHours {
  const copied = {...week};
  for (const later of WEEKDAYS.slice(WEEKDAYS.indexOf(day) + 1)) {
    if (week[later]) {
      copied[later] = week[day];
    }
  }
  return copied;
}
