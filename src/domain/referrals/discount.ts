import type {Club} from '../clubs/club';
import {Refusal} from '../refusal';
import {addMonths, dateAt, type CalendarDate, type Instant} from '../time';
import {DISCOUNT_VALID_MONTHS, type Referral} from './referral';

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

export const OWN_DISCOUNT_MESSAGE =
  'This discount is yours, so a colleague has to mark it.';

export function discountFor(referral: Referral, today: CalendarDate): Discount {
  return {
    id: referral.id,
    userId: referral.referrerId,
    referralId: referral.id,
    pct: referral.rewardPct,
    state: 'available',
    expiresAt: addMonths(today, DISCOUNT_VALID_MONTHS),
    usedAt: null,
    usedBy: null,
    usedClubId: null,
    redemptionId: null,
  };
}

/** A discount is good through the whole of its last day. */
export function discountStateOn(
  {state, expiresAt}: Discount,
  today: CalendarDate,
): Discount['state'] | 'expired' {
  return state === 'available' && today > expiresAt ? 'expired' : state;
}

export function isAvailableOn(
  discount: Discount,
  today: CalendarDate,
): boolean {
  return discountStateOn(discount, today) === 'available';
}

/** What can still be used, soonest to expire first, then the rest as given. */
export function inOrderOfUse(
  discounts: Discount[],
  today: CalendarDate,
): Discount[] {
  return [
    ...discounts
      .filter(discount => isAvailableOn(discount, today))
      .sort((a, b) => a.expiresAt.localeCompare(b.expiresAt)),
    ...discounts.filter(discount => !isAvailableOn(discount, today)),
  ];
}

interface Redemption {
  redemptionId: string;
  staffId: string;
  club: Club;
}

export function redeem(
  discount: Discount,
  {redemptionId, staffId, club}: Redemption,
  now: Instant,
): Discount {
  if (discount.userId === staffId) {
    throw new Refusal('not-allowed', OWN_DISCOUNT_MESSAGE);
  }
  if (discount.redemptionId === redemptionId) {
    return discount;
  }
  const state = discountStateOn(discount, dateAt(now, club.timeZone));
  if (state === 'used') {
    throw new Refusal('conflict', 'This discount was already used.');
  }
  if (state === 'expired') {
    throw new Refusal('closed', 'This discount has expired.');
  }
  return {
    ...discount,
    state: 'used',
    usedAt: now,
    usedBy: staffId,
    usedClubId: club.id,
    redemptionId,
  };
}
