import type {User} from '../../../src/domain/account/user';
import type {Services} from '../core/context';
import {collectionOf} from '../core/documents';

/** Past slots keep the name that the coach had then. */
export function renameCoachOnSlots(
  {db, clock}: Services,
  coach: User,
): Promise<void> {
  const future = collectionOf(db, 'assessmentSlots')
    .where('coachId', '==', coach.id)
    .where('startsAt', '>', clock());

  return db.runTransaction(async transaction => {
    const {docs} = await transaction.get(future);
    // A name erased with its account must not return.
    const named = docs.filter(slot => slot.data().coachName !== null);
    named.forEach(({ref}) =>
      transaction.update(ref, {coachName: coach.firstName}),
    );
  });
}
