import {anonymised} from '../../../src/domain/messages/anonymise';
import {senderOf} from '../../../src/domain/messages/contactMessage';
import type {Services} from '../core/context';
import {collectionOf, docOf} from '../core/documents';

const PAGE_SIZE = 100;

/**
 * Leaves a member's messages with the clubs, without who wrote them. Call it
 * before the profile goes, so that today's name is removed from the texts too.
 * A repeat finishes what is left.
 */
export async function forgetMessages(
  {db}: Services,
  userId: string,
): Promise<void> {
  const user = (await docOf(db, 'users', userId).get()).data();
  const current = user ? senderOf(user) : null;
  const stillNamed = collectionOf(db, 'contactMessages')
    .where('userId', '==', userId)
    .limit(PAGE_SIZE);

  let forgotten;
  do {
    // In a transaction, so that a reply written meanwhile is cleaned too.
    forgotten = await db.runTransaction(async transaction => {
      const page = await transaction.get(stillNamed);
      page.forEach(copy =>
        transaction.set(copy.ref, anonymised(copy.data(), current)),
      );
      return page.size;
    });
  } while (forgotten === PAGE_SIZE);
}
