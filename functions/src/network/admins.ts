import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {Refusal} from '../../../src/domain/refusal';
import {collectionOf, dataOf} from '../core/documents';

export async function findAdminBesides(
  db: Firestore,
  transaction: Transaction,
  user: User,
): Promise<User | undefined> {
  const admins = await transaction.get(
    collectionOf(db, 'users').where('role', '==', 'admin').limit(2),
  );
  return dataOf(admins).find(({id}) => id !== user.id);
}

/** In the transaction that takes the role away, so that two cannot both leave. */
export async function requireNotLastAdmin(
  db: Firestore,
  transaction: Transaction,
  user: User,
): Promise<void> {
  if (
    user.role === 'admin' &&
    !(await findAdminBesides(db, transaction, user))
  ) {
    throw new Refusal(
      'conflict',
      'The network needs at least one admin. Make someone else an admin first.',
    );
  }
}
