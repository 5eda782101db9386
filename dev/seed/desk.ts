import type {Context} from '../../functions/src/core/context';
import {collectionOf} from '../../functions/src/core/documents';
import {checkIn} from '../../src/domain/booking/attendance';
import {cancel} from '../../src/domain/booking/bookAndCancel';
import {hasSpot} from '../../src/domain/booking/booking';
import type {Roster} from '../../src/domain/booking/roster';
import {HOUR, MINUTE, type Instant} from '../../src/domain/time';
import {clubs} from './clubs';

const EARLY_ARRIVALS = 3;

/** One member has dropped out, and the first few are in. */
function withFirstArrivals(booked: Roster, now: Instant): Roster {
  const [dropout, ...coming] = booked.bookings.filter(hasSpot);
  let roster = dropout ? cancel(booked, dropout.userId, 'member', now) : booked;
  for (const {userId} of coming.slice(1, 1 + EARLY_ARRIVALS)) {
    roster = checkIn(roster, userId, now);
  }
  return roster;
}

export async function seedDesk({db, clock, rosters}: Context): Promise<void> {
  const startingSoon = await collectionOf(db, 'sessions')
    .where('clubId', '==', clubs.riverside.id)
    .where('startsAt', '>', clock() + MINUTE)
    .where('startsAt', '<', clock() + HOUR)
    .get();
  await rosters.changeEach(startingSoon.docs, {
    others: 'everyone',
    apply: withFirstArrivals,
  });
}
