import {shortName} from '../../src/domain/account/user';
import {newId} from '../../src/domain/ids';
import {discountFor} from '../../src/domain/referrals/discount';
import {dateAt} from '../../src/domain/time';
import {givenMember} from './people';
import {now, store} from './server';

/** By default: Lena Martin invited Zoé Lambert, who waits at Riverside. */
export async function givenReferral({referrer, friend, ...details} = {}) {
  referrer ??= await givenMember();
  friend ??= await givenMember({firstName: 'Zoé', lastName: 'Lambert'});
  return store('referrals', {
    id: friend.id,
    referrerId: referrer.id,
    refereeId: friend.id,
    referrerName: shortName(referrer),
    refereeName: shortName(friend),
    clubId: friend.homeClubId,
    state: 'pending',
    rewardPct: 10,
    createdAt: now(),
    ...details,
  });
}

/** By default: one that Lena Martin earned today. */
export async function givenDiscount({owner, ...details} = {}) {
  owner ??= await givenMember();
  const referral = {id: newId(), referrerId: owner.id, rewardPct: 10};
  return store('discounts', {
    ...discountFor(referral, dateAt(now(), 'Europe/Paris')),
    ...details,
  });
}
