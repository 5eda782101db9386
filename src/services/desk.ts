import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Session} from '../domain/booking/session';
import type {Instant} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

/** Enough to leave a few, however many of a club's classes end in one hour. */
const MOST_NEXT_SESSIONS = 12;

export function liveSessionsEndingAfter(
  {db}: Backend,
  clubId: string,
  instant: Instant,
): Live<Session[]> {
  const sessions = query(
    collectionOf(db, 'sessions'),
    where('clubId', '==', clubId),
    where('state', '==', 'scheduled'),
    where('endsAt', '>', instant),
    orderBy('endsAt'),
    limit(MOST_NEXT_SESSIONS),
  );
  return {key: ['nextSessions', clubId, instant], watch: watchQuery(sessions)};
}
