import {getDocsFromServer, limit, query, where} from 'firebase/firestore';
import type {Session} from '../domain/booking/session';
import {MAX_CLASSES_A_CLUB, type ClassType} from '../domain/schedule/classType';
import {MAX_WEEKS_AHEAD} from '../domain/schedule/plan';
import {WEEKDAYS} from '../domain/time';
import {answered} from './firebase/answered';
import type {Backend} from './firebase/backend';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

export function liveClassTypes(
  {db}: Backend,
  clubId: string,
): Live<ClassType[]> {
  const classTypes = query(
    collectionOf(db, 'classTypes'),
    where('clubId', '==', clubId),
    limit(MAX_CLASSES_A_CLUB),
  );
  return {key: ['classTypes', clubId], watch: watchQuery(classTypes)};
}

export async function fetchLaterSessions(
  {db}: Backend,
  {clubId, seriesId, startsAt}: Session,
): Promise<Session[]> {
  const later = query(
    collectionOf(db, 'sessions'),
    where('clubId', '==', clubId),
    where('seriesId', '==', seriesId),
    where('state', '==', 'scheduled'),
    where('startsAt', '>', startsAt),
    limit(MAX_WEEKS_AHEAD * WEEKDAYS.length),
  );
  const {docs} = await answered(getDocsFromServer(later));
  return docs.map(document => document.data());
}
