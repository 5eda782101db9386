import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {Refusal} from '../../../src/domain/refusal';
import {MINUTE, type Instant} from '../../../src/domain/time';
import type {Context} from '../core/context';
import {docOf} from '../core/documents';
import type {Caller, Handler} from '../core/handler';
import {requireNotLastAdmin} from '../network/admins';
import {eraseOwnDocuments} from './eraseOwnDocuments';
import {leaveClubRecords} from './leaveClubRecords';

const RECENT_SIGN_IN_MS = 5 * MINUTE;

function requireRecentSignIn({signedInAt}: Caller, now: Instant): void {
  if (!signedInAt || now - signedInAt > RECENT_SIGN_IN_MS) {
    throw new Refusal(
      'not-allowed',
      'Enter your password again to delete your account.',
    );
  }
}

/** After this the person has no role, and nothing new can be booked for them. */
function closeAccount(db: Firestore, transaction: Transaction, userId: string) {
  transaction.update(docOf(db, 'users', userId), {
    role: 'member',
    staffClubId: null,
    pushOptIn: false,
  });
  transaction.delete(docOf(db, 'allowances', userId));
}

function unlessAlreadyDeleted(error: {code?: string}): void {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

/**
 * Every step is safe to repeat. Cut short while the sign-in exists, the person
 * can ask again; cut short afterwards, `cleanUpDeletedAccount` does the rest.
 */
export const deleteAccount: Handler<'deleteAccount'> = async (
  context,
  caller,
) => {
  const {db, auth, clock} = context;
  requireRecentSignIn(caller, clock());

  await db.runTransaction(async transaction => {
    const user = (await transaction.get(docOf(db, 'users', caller.id))).data();
    if (user) {
      await requireNotLastAdmin(db, transaction, user);
      closeAccount(db, transaction, user.id);
    }
  });
  await leaveClubRecords(context, caller.id);
  await auth.deleteUser(caller.id).catch(unlessAlreadyDeleted);
  await eraseOwnDocuments(db, caller.id);
};

/** For a sign-in that is gone, also by way of the Firebase console or SDK. */
export async function cleanUpDeletedAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const {db} = context;
  await db.runTransaction(async transaction => {
    if ((await transaction.get(docOf(db, 'users', userId))).exists) {
      closeAccount(db, transaction, userId);
    }
  });
  await leaveClubRecords(context, userId);
  await eraseOwnDocuments(db, userId);
}
