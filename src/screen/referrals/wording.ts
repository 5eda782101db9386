import type {Referral} from '../../domain/referrals/referral';
import {formatInstant} from '../../domain/time';

export function signedUpOn({createdAt}: Referral, timeZone: string): string {
  return `Signed up ${formatInstant(createdAt, timeZone, 'D MMM YYYY')}`;
}
