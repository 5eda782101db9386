import type {Context} from '../../functions/src/core/context';
import {docOf} from '../../functions/src/core/documents';
import type {User} from '../../src/domain/account/user';
import {newId} from '../../src/domain/ids';
import {
  type Discount,
  discountFor,
  redeem,
} from '../../src/domain/referrals/discount';
import {
  pendingReferral,
  type Referral,
} from '../../src/domain/referrals/referral';
import {dateAt, DAY} from '../../src/domain/time';
import {clubs} from './clubs';
import {nth} from './nth';
import {crowd, people} from './people';

const club = clubs.riverside;
const locals = crowd.filter(({homeClubId}) => homeClubId === club.id);

interface Invitation {
  by: User;
  daysAgo: number;
  state: Referral['state'];
  discountUsed?: boolean;
}

const INVITATIONS: Invitation[] = [
  {by: people.member, daysAgo: 2, state: 'pending'},
  {by: people.member, daysAgo: 19, state: 'rewarded'},
  {by: people.member, daysAgo: 75, state: 'rewarded', discountUsed: true},
  {by: people.member, daysAgo: 110, state: 'rejected'},
  {by: people.member, daysAgo: 195, state: 'rewarded'},
  {by: nth(locals, 40), daysAgo: 1, state: 'pending'},
  {by: people.staff, daysAgo: 4, state: 'pending'},
];

function discountOf(referral: Referral, used = false): Discount {
  const discount = discountFor(
    referral,
    dateAt(referral.createdAt + DAY, club.timeZone),
  );
  const desk = {redemptionId: newId(), staffId: people.staff.id, club};
  return used
    ? redeem(discount, desk, referral.createdAt + 30 * DAY)
    : discount;
}

export async function seedReferrals({db, clock}: Context): Promise<void> {
  const batch = db.batch();
  INVITATIONS.forEach(({by, daysAgo, state, discountUsed}, index) => {
    const friend = nth(locals, index);
    const referral: Referral = {
      ...pendingReferral(by, friend),
      clubId: club.id,
      state,
      createdAt: clock() - daysAgo * DAY,
    };
    batch.update(docOf(db, 'users', friend.id), {
      referredByCode: by.referralCode,
    });
    batch.set(docOf(db, 'referrals', referral.id), referral);
    if (state === 'rewarded') {
      batch.set(
        docOf(db, 'discounts', referral.id),
        discountOf(referral, discountUsed),
      );
    }
  });
  await batch.commit();
}
