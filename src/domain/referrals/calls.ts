import {number, object, type InferType} from 'yup';
import {idField} from '../fields';
import type {Referral} from './referral';

export const PENDING_PAGE_SIZE = 20;

export const pendingPageSchema = object({
  clubId: idField(),
  /** The last referral of the page before. */
  after: object({id: idField(), createdAt: number().strict().required()})
    .nullable()
    .default(null),
});
export type PendingPage = InferType<typeof pendingPageSchema>;

/** With what the desk recognises the friend by, which the referrer never sees. */
export interface PendingReferral extends Referral {
  /** Null if that account has just been deleted. */
  friend: {name: string; email: string} | null;
}

export const referralChoiceSchema = object({referralId: idField()});
type ReferralChoice = InferType<typeof referralChoiceSchema>;

export const redemptionSchema = object({
  discountId: idField(),
  clubId: idField(),
  redemptionId: idField(),
});

export interface ReferralCalls {
  listPendingReferrals(input: PendingPage): PendingReferral[];
  confirmReferral(input: ReferralChoice): void;
  rejectReferral(input: ReferralChoice): void;
  redeemDiscount(input: InferType<typeof redemptionSchema>): void;
}
