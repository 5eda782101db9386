import type {Club} from '../clubs/club';
import {dateAt, type CalendarDate, type Instant} from '../time';
import type {Deal} from './deal';

/** Both the first and the last day count in full. */
function runsOn({startsAt, endsAt}: Deal, date: CalendarDate): boolean {
  return startsAt <= date && date <= endsAt;
}

/**
 * A club's deal follows that club's calendar, and a network-wide one the home
 * club's. `memberClubs` are the home club and the followed ones.
 */
export function isOnOffer(
  deal: Deal,
  homeClub: Club,
  memberClubs: Club[],
  now: Instant,
): boolean {
  const clubs =
    deal.clubIds.length === 0
      ? [homeClub]
      : memberClubs.filter(({id}) => deal.clubIds.includes(id));
  return clubs.some(({timeZone}) => runsOn(deal, dateAt(now, timeZone)));
}

/** Today at the club whose clock is furthest behind, of at least one. */
export function earliestToday(clubs: Club[], now: Instant): CalendarDate {
  return clubs
    .map(({timeZone}) => dateAt(now, timeZone))
    .reduce((earliest, date) => (date < earliest ? date : earliest));
}
