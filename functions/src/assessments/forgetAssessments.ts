import {withoutMember} from '../../../src/domain/assessments/memberRules';
import type {Services} from '../core/context';
import {collectionOf, dataOf, docOf} from '../core/documents';
import {cancelFutureSlots} from './cancelFutureSlots';
import {tellCoach} from './tell';

async function forgetMember(
  services: Services,
  memberId: string,
): Promise<void> {
  const {db, clock} = services;
  const freed = await db.runTransaction(async transaction => {
    const [slots, results] = await Promise.all([
      transaction.get(
        collectionOf(db, 'assessmentSlots').where('memberId', '==', memberId),
      ),
      transaction.get(
        collectionOf(db, 'assessmentResults').where('memberId', '==', memberId),
      ),
    ]);
    const unnamed = dataOf(slots).map(slot => withoutMember(slot, clock()));
    unnamed.forEach(slot =>
      transaction.set(docOf(db, 'assessmentSlots', slot.id), slot),
    );
    results.forEach(result => transaction.delete(result.ref));
    return unnamed.filter(({state}) => state === 'open');
  });
  await Promise.all(freed.map(slot => tellCoach(services, 'reopened', slot)));
}

async function forgetCoach(services: Services, coachId: string): Promise<void> {
  const {db} = services;
  await cancelFutureSlots(services, {coachId});

  // Years of slots are too many for one transaction.
  const coached = await collectionOf(db, 'assessmentSlots')
    .where('coachId', '==', coachId)
    .select()
    .get();
  const writer = db.bulkWriter();
  const writes = coached.docs.map(({ref}) =>
    writer.update(ref, {coachName: null}),
  );
  await Promise.all([writer.close(), ...writes]);
}

/**
 * For account deletion, and safe to repeat. Delete the allowance first: that
 * is what stops a booking or a result from arriving afterwards.
 */
export async function forgetAssessments(
  services: Services,
  userId: string,
): Promise<void> {
  await forgetMember(services, userId);
  await forgetCoach(services, userId);
}
