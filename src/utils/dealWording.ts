import type {Club} from '../domain/clubs/club';
import type {Deal} from '../domain/deals/deal';
import {addDays, formatDate, type CalendarDate} from '../domain/time';

const MOST_CLUBS_NAMED = 3;

/** "30 June", with the year when it is not this one. */
function dayAndMonth(date: CalendarDate, today: CalendarDate): string {
  const isThisYear = formatDate(date, 'YYYY') === formatDate(today, 'YYYY');
  return formatDate(date, isThisYear ? 'D MMMM' : 'D MMMM YYYY');
}

/** "Starts 1 June", "Ends 30 June", "Ends today" or "Ended 30 June". */
export function dealTiming(
  {startsAt, endsAt}: Deal,
  today: CalendarDate,
): string {
  if (today < startsAt) {
    return `Starts ${dayAndMonth(startsAt, today)}`;
  }
  return today > endsAt
    ? `Ended ${dayAndMonth(endsAt, today)}`
    : dealEnding(endsAt, today);
}

export function dealEnding(endsAt: CalendarDate, today: CalendarDate): string {
  // Before today too: a followed club's last day can run on past our midnight.
  if (endsAt <= today) {
    return 'Ends today';
  }
  return endsAt === addDays(today, 1)
    ? 'Ends tomorrow'
    : `Ends ${dayAndMonth(endsAt, today)}`;
}

/** "All clubs", "Old Town, Riverside" or "12 clubs". */
export function dealClubs({clubIds}: Deal, clubs: Club[]): string {
  if (clubIds.length === 0) {
    return 'All clubs';
  }
  if (clubIds.length > MOST_CLUBS_NAMED) {
    return `${clubIds.length} clubs`;
  }
  return clubs
    .filter(({id}) => clubIds.includes(id))
    .map(({name}) => name)
    .join(', ');
}
