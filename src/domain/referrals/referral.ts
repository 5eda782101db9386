import type {CalendarDate, Instant} from '../time';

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

/** Its id is the referral's, so that a referral earns one discount. */
export interface Discount {
  id: string;
  userId: string;
  referralId: string;
  pct: number;
  /** "Expired" is never stored: it follows from `expiresAt`. */
  state: 'available' | 'used';
  expiresAt: CalendarDate;
  usedAt: Instant | null;
  /** The id of the staff member who marked it. */
  usedBy: string | null;
  usedClubId: string | null;
  /** Chosen by the desk's phone. It tells a retry from a second use. */
  redemptionId: string | null;
}
