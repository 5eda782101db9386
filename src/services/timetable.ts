import {limit, orderBy, query, where} from 'firebase/firestore';
import {BOOKING_WINDOW_MS} from '../domain/booking/policy';
import type {Session} from '../domain/booking/session';
import type {Club} from '../domain/clubs/club';
import {DAY, wholeDay, type CalendarDate} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf, docOf} from './firebase/documents';
import {watchDoc, watchQuery, type Live} from './firebase/live';

export const TIMETABLE_KEY = 'timetable';

const MOST_OF_SAME_CLASS = 30;

export function liveTimetable(
  {db}: Backend,
  club: Club,
  date: CalendarDate,
): Live<Session[]> {
  const day = wholeDay(date, club.timeZone);
  const sessions = query(
    collectionOf(db, 'sessions'),
    where('clubId', '==', club.id),
    where('startsAt', '>=', day.startsAt),
    where('startsAt', '<', day.endsAt),
    orderBy('startsAt'),
  );
  return {
    key: [TIMETABLE_KEY, club.id, day.startsAt],
    watch: watchQuery(sessions),
    save: {until: day.endsAt},
  };
}

export function liveSession(
  {db}: Backend,
  sessionId: string,
): Live<Session | null> {
  return {
    key: ['session', sessionId],
    watch: watchDoc(docOf(db, 'sessions', sessionId)),
    // A session that is booked now has ended by then.
    save: {until: Date.now() + BOOKING_WINDOW_MS + DAY},
  };
}

/** Each club has its own class types, so across clubs a class goes by its name. */
export function liveSameClass(
  {db}: Backend,
  className: string,
  clubIds: string[],
): Live<Session[]> {
  const now = Date.now();
  const bookable = query(
    collectionOf(db, 'sessions'),
    where('clubId', 'in', clubIds),
    where('className', '==', className),
    where('startsAt', '>', now),
    where('startsAt', '<=', now + BOOKING_WINDOW_MS),
    orderBy('startsAt'),
    limit(MOST_OF_SAME_CLASS),
  );
  return {key: ['sameClass', className, clubIds], watch: watchQuery(bookable)};
}
