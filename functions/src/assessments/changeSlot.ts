import type {Transaction} from 'firebase-admin/firestore';
import type {AssessmentSlot} from '../../../src/domain/assessments/assessment';
import type {Services} from '../core/context';
import {docOf, requireFound} from '../core/documents';

type SlotRule = (
  slot: AssessmentSlot,
  transaction: Transaction,
) => AssessmentSlot | Promise<AssessmentSlot>;

/** Applies a rule in a transaction. Gives the new slot, or null for a repeat. */
export function changeSlot(
  {db}: Services,
  slotId: string,
  rule: SlotRule,
): Promise<AssessmentSlot | null> {
  const ref = docOf(db, 'assessmentSlots', slotId);
  return db.runTransaction(async transaction => {
    const before = requireFound(await transaction.get(ref), 'slot');
    const after = await rule(before, transaction);
    if (after === before) {
      return null;
    }
    transaction.set(ref, after);
    return after;
  });
}
