/** The only code that writes bookings, their counters and members' holds. */
import {isDeepStrictEqual} from 'node:util';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  bookingIdOf,
  holdOf,
  holdsAfter,
  isActive,
  type Booking,
} from '../../../src/domain/booking/booking';
import {bookingOf, type Roster} from '../../../src/domain/booking/roster';
import {spotsLeft, type Session} from '../../../src/domain/booking/session';
import type {Instant} from '../../../src/domain/time';
import {
  collectionOf,
  dataOf,
  docOf,
  readExisting,
  requireFound,
} from '../core/documents';

/** What a change has to see. Asking for less keeps a rush cheap. */
export interface RosterNeeds {
  /** This member's booking and allowance. */
  userId?: string;
  /** Other people's bookings. The waitlist also comes whenever a spot is free. */
  others?: 'waitlist' | 'everyone';
  /** The allowances of those others too. */
  othersAllowances?: boolean;
}

function queryForOthers(
  db: Firestore,
  session: Session,
  needs: readonly RosterNeeds[],
) {
  const everyone = collectionOf(db, 'bookings').where(
    'sessionId',
    '==',
    session.id,
  );
  if (needs.some(need => need.others === 'everyone')) {
    return everyone;
  }
  const needsWaitlist =
    spotsLeft(session) > 0 || needs.some(need => need.others === 'waitlist');
  return needsWaitlist && session.waitlistCount > 0
    ? everyone.where('state', '==', 'waitlisted')
    : null;
}

function readAllowances(
  db: Firestore,
  transaction: Transaction,
  userIds: string[],
) {
  return readExisting(
    transaction,
    userIds.map(id => docOf(db, 'allowances', id)),
  );
}

export async function loadRoster(
  db: Firestore,
  transaction: Transaction,
  sessionId: string,
  needs: readonly RosterNeeds[],
): Promise<Roster> {
  const session = requireFound(
    await transaction.get(docOf(db, 'sessions', sessionId)),
    'class',
  );
  const userIds = [...new Set(needs.flatMap(need => need.userId ?? []))];
  const othersQuery = queryForOthers(db, session, needs);

  const [own, ownAllowances, queried] = await Promise.all([
    readExisting(
      transaction,
      userIds.map(id => docOf(db, 'bookings', bookingIdOf(sessionId, id))),
    ),
    readAllowances(db, transaction, userIds),
    othersQuery ? transaction.get(othersQuery).then(dataOf) : [],
  ]);
  const others = queried.filter(({userId}) => !userIds.includes(userId));
  const holderIds = others.filter(isActive).map(({userId}) => userId);
  const othersAllowances = needs.some(need => need.othersAllowances)
    ? await readAllowances(db, transaction, holderIds)
    : [];
  return {
    session,
    bookings: [...own, ...others],
    allowances: [...ownAllowances, ...othersAllowances],
    notices: [],
  };
}

async function saveHolds(
  db: Firestore,
  transaction: Transaction,
  before: Roster,
  changed: Booking[],
  now: Instant,
) {
  const moved = changed.filter(
    booking =>
      !isDeepStrictEqual(
        holdOf(booking, now),
        holdOf(bookingOf(before, booking.userId), now),
      ),
  );
  const unread = moved
    .map(({userId}) => userId)
    .filter(userId => !before.allowances.some(({id}) => id === userId));
  const allowances = [
    ...before.allowances,
    ...(await readAllowances(db, transaction, unread)),
  ];

  for (const {id, holds} of allowances) {
    const booking = moved.find(({userId}) => userId === id);
    if (booking) {
      transaction.update(docOf(db, 'allowances', id), {
        holds: holdsAfter(holds, booking, now),
      });
    }
  }
}

/** Writes only what differs between the two rosters. */
export async function saveRoster(
  db: Firestore,
  transaction: Transaction,
  before: Roster,
  after: Roster,
  now: Instant,
): Promise<void> {
  const changed = after.bookings.filter(
    booking => !isDeepStrictEqual(booking, bookingOf(before, booking.userId)),
  );
  // First, because it reads, and a transaction cannot read after a write.
  await saveHolds(db, transaction, before, changed, now);
  for (const booking of changed) {
    transaction.set(docOf(db, 'bookings', booking.id), booking);
  }
  if (!isDeepStrictEqual(before.session, after.session)) {
    transaction.set(docOf(db, 'sessions', after.session.id), after.session);
  }
}
