import {Refusal} from '../refusal';
import type {Referral} from './referral';

export type Decision = 'confirmed' | 'rejected';

export const OWN_REFERRAL_MESSAGE =
  'You are part of this referral, so a colleague has to decide it.';

export function isPartOf(referral: Referral, userId: string): boolean {
  return userId === referral.referrerId || userId === referral.refereeId;
}

/** A referral is decided once. The same decision again is a harmless repeat. */
export function isNewDecision(
  referral: Referral,
  decision: Decision,
  staffId: string,
): boolean {
  if (isPartOf(referral, staffId)) {
    throw new Refusal('not-allowed', OWN_REFERRAL_MESSAGE);
  }
  if (referral.state === 'pending') {
    return true;
  }
  const earlier = referral.state === 'rejected' ? 'rejected' : 'confirmed';
  if (earlier !== decision) {
    throw new Refusal('conflict', `This referral was already ${earlier}.`);
  }
  return false;
}
