import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import type {Club} from '../../../src/domain/clubs/club';
import {referralChoiceSchema} from '../../../src/domain/referrals/calls';
import {isNewDecision} from '../../../src/domain/referrals/decision';
import {
  type Discount,
  discountFor,
} from '../../../src/domain/referrals/discount';
import type {Referral} from '../../../src/domain/referrals/referral';
import {Refusal} from '../../../src/domain/refusal';
import {dateAt, formatDate} from '../../../src/domain/time';
import {requireStaff, requireWorksAtActive} from '../core/access';
import {isAccountOpen} from '../core/accounts';
import type {Services} from '../core/context';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {tellAfterCommit} from '../push/tellAfterCommit';

async function requireClubReferral(
  db: Firestore,
  transaction: Transaction,
  staff: User,
  referralId: string,
): Promise<{referral: Referral; club: Club}> {
  const referral = requireFound(
    await transaction.get(docOf(db, 'referrals', referralId)),
    'referral',
  );
  if (!referral.clubId) {
    throw new Refusal('not-allowed', 'This friend has no home club yet.');
  }
  const club = await requireWorksAtActive(
    db,
    staff,
    referral.clubId,
    transaction,
  );
  return {referral, club};
}

/** Gives the discount earned, or null when the referrer's account is gone. */
async function confirm(
  {db, clock}: Services,
  transaction: Transaction,
  referral: Referral,
  club: Club,
): Promise<Discount | null> {
  const [hasFriend, hasReferrer] = await Promise.all([
    isAccountOpen(db, transaction, referral.refereeId),
    isAccountOpen(db, transaction, referral.referrerId),
  ]);
  if (!hasFriend) {
    throw new Refusal('closed', 'This friend has deleted their account.');
  }
  const ref = docOf(db, 'referrals', referral.id);
  if (!hasReferrer) {
    transaction.update(ref, {state: 'confirmed'});
    return null;
  }
  const today = dateAt(clock(), club.timeZone);
  const discount = discountFor(referral, today);
  transaction.update(ref, {state: 'rewarded'});
  transaction.create(docOf(db, 'discounts', discount.id), discount);
  return discount;
}

function tellReferrer(
  {push}: Services,
  {id, userId, pct, expiresAt}: Discount,
): Promise<void> {
  return push.send(
    [userId],
    `You earned ${pct}% off`,
    `Your friend has joined. Use your discount at any club's desk by ${formatDate(expiresAt, 'D MMMM YYYY')}.`,
    {link: {to: 'referral'}, onceKey: `discount-${id}`},
  );
}

export const confirmReferral: Handler<'confirmReferral'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  const staff = await requireStaff(context, caller);
  const {referralId} = parseInput(referralChoiceSchema, data);

  const discount = await db.runTransaction(async transaction => {
    const {referral, club} = await requireClubReferral(
      db,
      transaction,
      staff,
      referralId,
    );
    return isNewDecision(referral, 'confirmed', staff.id)
      ? confirm(context, transaction, referral, club)
      : null;
  });
  if (discount) {
    await tellAfterCommit(context, () => tellReferrer(context, discount));
  }
};

export const rejectReferral: Handler<'rejectReferral'> = async (
  context,
  caller,
  data,
) => {
  const {db} = context;
  const staff = await requireStaff(context, caller);
  const {referralId} = parseInput(referralChoiceSchema, data);

  await db.runTransaction(async transaction => {
    const {referral} = await requireClubReferral(
      db,
      transaction,
      staff,
      referralId,
    );
    if (isNewDecision(referral, 'rejected', staff.id)) {
      transaction.update(docOf(db, 'referrals', referralId), {
        state: 'rejected',
      });
    }
  });
};
