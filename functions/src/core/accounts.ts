import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {Refusal} from '../../../src/domain/refusal';
import {docOf} from './documents';

/**
 * Deleting an account takes its allowance first. A transaction that asks this
 * before it writes about someone leaves nothing behind the deletion.
 */
export async function isAccountOpen(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  return (await transaction.get(docOf(db, 'allowances', userId))).exists;
}

export async function requireOpenAccount(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  if (!(await isAccountOpen(db, transaction, userId))) {
    throw new Refusal('not-found', 'This account no longer exists.');
  }
}
