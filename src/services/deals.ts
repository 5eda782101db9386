import {limit, orderBy, query, where} from 'firebase/firestore';
import {WHOLE_NETWORK, type Deal, type Partner} from '../domain/deals/deal';
import type {CalendarDate} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

function notEnded({db}: Backend, today: CalendarDate, count: number) {
  return query(
    collectionOf(db, 'deals'),
    where('endsAt', '>=', today),
    orderBy('endsAt'),
    limit(count),
  );
}

/** Includes deals yet to start, so that the saved copy shows them on the day. */
export function liveMemberDeals(
  backend: Backend,
  clubIds: string[],
  today: CalendarDate,
  count: number,
): Live<Deal[]> {
  const deals = query(
    notEnded(backend, today, count),
    where('audience', 'array-contains-any', [WHOLE_NETWORK, ...clubIds]),
  );
  return {
    // Without the day and the clubs, so that one saved copy outlives both.
    key: ['deals', 'member', count],
    watch: watchQuery(deals),
    save: 'always',
  };
}

export function liveCurrentDeals(
  backend: Backend,
  today: CalendarDate,
  count: number,
): Live<Deal[]> {
  return {
    key: ['deals', 'current', today, count],
    watch: watchQuery(notEnded(backend, today, count)),
  };
}

export function liveEndedDeals(
  {db}: Backend,
  today: CalendarDate,
  count: number,
): Live<Deal[]> {
  const ended = query(
    collectionOf(db, 'deals'),
    where('endsAt', '<', today),
    orderBy('endsAt', 'desc'),
    limit(count),
  );
  return {key: ['deals', 'ended', today, count], watch: watchQuery(ended)};
}

export function livePartners({db}: Backend, count: number): Live<Partner[]> {
  const byName = query(
    collectionOf(db, 'partners'),
    orderBy('nameKey'),
    limit(count),
  );
  return {key: ['partners', count], watch: watchQuery(byName)};
}
