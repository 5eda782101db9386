import {randomInt} from 'node:crypto';
import type {Auth} from 'firebase-admin/auth';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {newProfileSchema} from '../../../src/domain/account/calls';
import {newMember} from '../../../src/domain/account/newMember';
import {fullName, type User} from '../../../src/domain/account/user';
import {pendingReferral} from '../../../src/domain/referrals/referral';
import {
  REFERRAL_CODE_ALPHABET,
  REFERRAL_CODE_LENGTH,
} from '../../../src/domain/referrals/referralCode';
import {Refusal} from '../../../src/domain/refusal';
import {collectionOf, dataOf, docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** Asks Auth, since the token of a deleted account is valid for up to an hour. */
async function requireEmail(auth: Auth, uid: string): Promise<string> {
  const email = (await auth.getUsers([{uid}])).users[0]?.email;
  if (!email) {
    throw new Refusal('not-allowed', 'This account no longer exists.');
  }
  return email;
}

async function ownerOfCode(
  db: Firestore,
  transaction: Transaction,
  code: string,
): Promise<User | undefined> {
  const owners = collectionOf(db, 'users')
    .where('referralCode', '==', code)
    .limit(1);
  return dataOf(await transaction.get(owners))[0];
}

async function unusedCode(
  db: Firestore,
  transaction: Transaction,
): Promise<string> {
  const code = Array.from(
    {length: REFERRAL_CODE_LENGTH},
    () => REFERRAL_CODE_ALPHABET[randomInt(REFERRAL_CODE_ALPHABET.length)],
  ).join('');
  return (await ownerOfCode(db, transaction, code))
    ? unusedCode(db, transaction)
    : code;
}

/** The second half of signing up. A repeat changes nothing. */
export const createProfile: Handler<'createProfile'> = async (
  {db, auth, clock},
  {id},
  data,
) => {
  const email = await requireEmail(auth, id);
  const {
    firstName,
    lastName,
    phone,
    referralCode: friendsCode,
  } = parseInput(newProfileSchema, data);

  await db.runTransaction(async transaction => {
    if ((await transaction.get(docOf(db, 'users', id))).exists) {
      return;
    }
    const referrer = friendsCode
      ? await ownerOfCode(db, transaction, friendsCode)
      : undefined;
    if (friendsCode && !referrer) {
      throw new Refusal(
        'invalid',
        "We don't know this code. Correct it or leave it empty.",
        'referralCode',
      );
    }
    const referralCode = await unusedCode(db, transaction);
    const user = newMember(
      {
        id,
        email,
        firstName,
        lastName,
        phone,
        referralCode,
        referredByCode: friendsCode || null,
      },
      clock(),
    );

    transaction.create(docOf(db, 'users', id), user);
    transaction.set(docOf(db, 'allowances', id), {
      id,
      memberName: fullName(user),
      holds: [],
    });
    if (referrer) {
      transaction.set(
        docOf(db, 'referrals', id),
        pendingReferral(referrer, user),
      );
    }
  });
};
