import type {Firestore} from 'firebase-admin/firestore';
import {collectionOf, dataOf} from '../functions/src/core/documents';
import type {Allowance, Booking} from '../src/domain/booking/booking';
import type {Session} from '../src/domain/booking/session';
import type {Instant} from '../src/domain/time';

function failuresOf(
  subject: string,
  checks: Record<string, boolean>,
): string[] {
  return Object.keys(checks)
    .filter(rule => !checks[rule])
    .map(rule => `${subject} breaks "${rule}"`);
}

function checkSession(session: Session, bookings: Booking[]): string[] {
  const count = (...states: Booking['state'][]) =>
    bookings.filter(({state}) => states.includes(state)).length;
  const line = bookings
    .filter(({state}) => state === 'waitlisted')
    .sort(
      (a, b) =>
        a.createdAt - b.createdAt ||
        Number(a.waitlistPos) - Number(b.waitlistPos),
    );

  return failuresOf(`session ${session.id}`, {
    'never over capacity': session.bookedCount <= session.capacity,
    'counters equal bookings':
      session.bookedCount === count('booked', 'attended', 'noShow') &&
      session.waitlistCount === count('waitlisted') &&
      session.attendedCount === count('attended') &&
      session.noShowCount === count('noShow') &&
      session.lateCancelCount === bookings.filter(({late}) => late).length,
    'the waitlist is 1, 2, 3 in order of arrival': line.every(
      ({waitlistPos}, index) => waitlistPos === index + 1,
    ),
    'a cancelled session holds nobody':
      session.state === 'scheduled' || count('cancelled') === bookings.length,
    'bookings have its time': bookings.every(
      ({startsAt}) => startsAt === session.startsAt,
    ),
  });
}

function checkMember(
  userId: string,
  allowance: Allowance | undefined,
  bookings: Booking[],
  now: Instant,
): string[] {
  const ahead = (items: {sessionId: string; startsAt: Instant}[]) =>
    items
      .filter(({startsAt}) => startsAt > now)
      .map(({sessionId, startsAt}) => `${sessionId}@${startsAt}`)
      .sort();
  const held = ahead(bookings.filter(({state}) => state !== 'cancelled'));

  return failuresOf(`member ${userId}`, {
    'nobody over 6': held.length <= 6,
    'holds equal bookings':
      held.join() === ahead(allowance?.holds ?? []).join(),
  });
}

/** Recounts a small database from its bookings, without the booking code. */
export async function brokenRules(
  db: Firestore,
  now: Instant,
): Promise<string[]> {
  const [sessions, bookings, allowances] = await Promise.all([
    collectionOf(db, 'sessions').get().then(dataOf),
    collectionOf(db, 'bookings').get().then(dataOf),
    collectionOf(db, 'allowances').get().then(dataOf),
  ]);
  const userIds = [...new Set(bookings.map(({userId}) => userId))];

  return [
    ...sessions.flatMap(session =>
      checkSession(
        session,
        bookings.filter(({sessionId}) => sessionId === session.id),
      ),
    ),
    ...userIds.flatMap(userId =>
      checkMember(
        userId,
        allowances.find(({id}) => id === userId),
        bookings.filter(booking => booking.userId === userId),
        now,
      ),
    ),
  ];
}
