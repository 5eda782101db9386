import type {Referral} from '../../domain/referrals/referral';
import {dateAt} from '../../domain/time';
import {longDate} from '../../utils/dateWording';

export function signedUpOn({createdAt}: Referral, timeZone: string): string {
  return `Signed up ${longDate(dateAt(createdAt, timeZone))}`;
}
