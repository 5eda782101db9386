import {FieldPath, type Firestore} from 'firebase-admin/firestore';
import {fullName} from '../../../src/domain/account/user';
import {
  PENDING_PAGE_SIZE,
  pendingPageSchema,
  type PendingReferral,
} from '../../../src/domain/referrals/calls';
import type {Referral} from '../../../src/domain/referrals/referral';
import {requireStaff, requireWorksAtActive} from '../core/access';
import {collectionOf, dataOf, docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** The referrer can read a referral, so the friend's details are joined here. */
async function withFriend(
  db: Firestore,
  referral: Referral,
): Promise<PendingReferral> {
  const user = (await docOf(db, 'users', referral.refereeId).get()).data();
  return {
    ...referral,
    friend: user ? {name: fullName(user), email: user.email} : null,
  };
}

export const listPendingReferrals: Handler<'listPendingReferrals'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  const staff = await requireStaff(context, caller);
  const {clubId, after} = parseInput(pendingPageSchema, data);
  await requireWorksAtActive(db, staff, clubId);

  const newest = collectionOf(db, 'referrals')
    .where('clubId', '==', clubId)
    .where('state', '==', 'pending')
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PENDING_PAGE_SIZE);
  const page = after ? newest.startAfter(after.createdAt, after.id) : newest;
  const referrals = dataOf(await page.get());
  return Promise.all(referrals.map(referral => withFriend(db, referral)));
};
