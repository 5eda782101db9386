import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Booking} from '../domain/booking/booking';
import {startOfHour, type Instant} from '../domain/time';
import type {Backend} from './firebase/backend';
import {fetchCount} from './firebase/counts';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

export const UPCOMING_BOOKINGS_KEY = ['bookings', 'upcoming'];

/** Well above what the booking limit lets anyone hold. */
const MOST_UPCOMING = 20;

function bookingsOf({db}: Backend, userId: string) {
  return query(collectionOf(db, 'bookings'), where('userId', '==', userId));
}

export function activeBookingsOf(
  backend: Backend,
  userId: string,
  endingAfter: Instant,
) {
  return query(
    bookingsOf(backend, userId),
    where('state', 'in', ['booked', 'waitlisted', 'attended', 'noShow']),
    where('endsAt', '>', endingAfter),
    orderBy('endsAt'),
    limit(MOST_UPCOMING),
  );
}

export function liveUpcomingBookings(
  backend: Backend,
  userId: string,
): Live<Booking[]> {
  const upcoming = activeBookingsOf(backend, userId, startOfHour(Date.now()));
  return {
    key: UPCOMING_BOOKINGS_KEY,
    watch: watchQuery(upcoming),
    save: 'always',
  };
}

export function livePastBookings(
  backend: Backend,
  userId: string,
  count: number,
): Live<Booking[]> {
  const past = query(
    bookingsOf(backend, userId),
    where('endsAt', '<=', Date.now()),
    orderBy('endsAt', 'desc'),
    limit(count),
  );
  return {
    key: ['bookings', 'past', count],
    watch: watchQuery(past),
    save: 'always',
  };
}

export function countAttendedSince(
  backend: Backend,
  userId: string,
  since: Instant,
): Promise<number> {
  const attended = query(
    bookingsOf(backend, userId),
    where('state', '==', 'attended'),
    where('endsAt', '>', since),
  );
  return fetchCount(attended);
}
