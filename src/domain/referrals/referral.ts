import {shortName, type User} from '../account/user';
import type {Instant} from '../time';

export const REFERRAL_REWARD_PCT = 10;
export const DISCOUNT_VALID_MONTHS = 6;

/** Its id is the referee's, so that nobody is referred twice. */
export interface Referral {
  id: string;
  referrerId: string;
  refereeId: string;
  /** First name and last initial; null once that account is deleted. */
  referrerName: string | null;
  refereeName: string | null;
  /** The friend's home club, whose staff decide. Null until they pick one. */
  clubId: string | null;
  /** It ends at `confirmed` only when there is no referrer left to reward. */
  state: 'pending' | 'confirmed' | 'rewarded' | 'rejected';
  rewardPct: number;
  createdAt: Instant;
}

export function pendingReferral(referrer: User, referee: User): Referral {
  return {
    id: referee.id,
    referrerId: referrer.id,
    refereeId: referee.id,
    referrerName: shortName(referrer),
    refereeName: shortName(referee),
    clubId: null,
    state: 'pending',
    rewardPct: REFERRAL_REWARD_PCT,
    createdAt: referee.createdAt,
  };
}
