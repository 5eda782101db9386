import {orderBy, query, where} from 'firebase/firestore';
import type {Session} from '../domain/booking/session';
import type {Period} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

export function liveHeldSessions(
  {db}: Backend,
  clubId: string,
  period: Period,
): Live<Session[]> {
  const held = query(
    collectionOf(db, 'sessions'),
    where('clubId', '==', clubId),
    where('state', '==', 'scheduled'),
    where('startsAt', '>=', period.startsAt),
    where('startsAt', '<', period.endsAt),
    orderBy('startsAt'),
  );
  return {key: ['heldSessions', clubId, period], watch: watchQuery(held)};
}
