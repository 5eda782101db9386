import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Discount} from '../domain/referrals/discount';
import type {Referral} from '../domain/referrals/referral';
import type {Backend} from './firebase/backend';
import {collectionOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

export function liveReferredFriends(
  {db}: Backend,
  referrerId: string,
  count: number,
): Live<Referral[]> {
  const newest = query(
    collectionOf(db, 'referrals'),
    where('referrerId', '==', referrerId),
    orderBy('createdAt', 'desc'),
    limit(count),
  );
  return {
    key: ['referrals', 'friends', count],
    watch: watchQuery(newest),
    save: 'always',
  };
}

export function livePendingReferrals(
  {db}: Backend,
  clubId: string,
  count: number,
): Live<Referral[]> {
  const pending = query(
    collectionOf(db, 'referrals'),
    where('clubId', '==', clubId),
    where('state', '==', 'pending'),
    orderBy('createdAt', 'desc'),
    limit(count),
  );
  return {
    key: ['referrals', 'pending', clubId, count],
    watch: watchQuery(pending),
  };
}

/** Latest expiry first, so that long-expired ones never crowd out the rest. */
export function liveDiscounts(
  {db}: Backend,
  userId: string,
  count: number,
): Live<Discount[]> {
  const latest = query(
    collectionOf(db, 'discounts'),
    where('userId', '==', userId),
    orderBy('expiresAt', 'desc'),
    limit(count),
  );
  return {key: ['discounts', userId, count], watch: watchQuery(latest)};
}

export function liveOwnDiscounts(
  backend: Backend,
  userId: string,
  count: number,
): Live<Discount[]> {
  const {watch} = liveDiscounts(backend, userId, count);
  return {key: ['ownDiscounts', count], watch, save: 'always'};
}
