import {asCancelled} from '../../../src/domain/assessments/assessment';
import {isOpenOrBooked} from '../../../src/domain/assessments/coachRules';
import type {Services} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';
import {tellMember} from './tell';

/** For a club that closes or a coach who leaves. Safe to repeat. */
export async function cancelFutureSlots(
  services: Services,
  owner: {clubId: string} | {coachId: string},
): Promise<void> {
  const {db, clock} = services;
  const slots = collectionOf(db, 'assessmentSlots');
  const owned =
    'clubId' in owner
      ? slots.where('clubId', '==', owner.clubId)
      : slots.where('coachId', '==', owner.coachId);

  const cancelled = await db.runTransaction(async transaction => {
    const future = await transaction.get(owned.where('startsAt', '>', clock()));
    const changed = dataOf(future)
      .filter(isOpenOrBooked)
      .map(slot => asCancelled(slot, 'byClub'));
    changed.forEach(slot =>
      transaction.set(docOf(db, 'assessmentSlots', slot.id), slot),
    );
    return changed;
  });
  await Promise.all(
    cancelled.map(slot => tellMember(services, 'cancelledByClub', slot)),
  );
}
