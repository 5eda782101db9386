import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Booking} from '../domain/booking/booking';
import {MAX_WAITLIST} from '../domain/booking/policy';
import {MAX_CAPACITY, type Session} from '../domain/booking/session';
import type {Instant} from '../domain/time';
import {activeBookingsOf} from './bookings';
import type {Backend} from './firebase/backend';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';
import {TIMETABLE_KEY} from './timetable';

/** Enough to leave a few, however many of a club's classes end in one hour. */
const MOST_NEXT_SESSIONS = 12;
/** The largest class and waitlist, and as many cancellations again. */
const MOST_IN_SESSION = 2 * (MAX_CAPACITY + MAX_WAITLIST);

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
  // Under the timetable's key, a tapped session opens at once.
  return {
    key: [TIMETABLE_KEY, clubId, 'endingAfter', instant],
    watch: watchQuery(sessions),
  };
}

/** The rules let staff read bookings only by a query that names their club. */
function atClub(clubId: string) {
  return where('clubId', '==', clubId);
}

export function liveSessionBookings(
  {db}: Backend,
  session: Session,
): Live<Booking[]> {
  const bookings = query(
    collectionOf(db, 'bookings'),
    atClub(session.clubId),
    where('sessionId', '==', session.id),
    limit(MOST_IN_SESSION),
  );
  return {key: ['sessionBookings', session.id], watch: watchQuery(bookings)};
}

export function liveMemberBookings(
  backend: Backend,
  clubId: string,
  userId: string,
): Live<Booking[]> {
  const bookings = query(
    activeBookingsOf(backend, userId, Date.now()),
    atClub(clubId),
  );
  return {key: ['memberBookings', clubId, userId], watch: watchQuery(bookings)};
}
