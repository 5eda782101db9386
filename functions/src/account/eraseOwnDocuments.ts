import type {Firestore} from 'firebase-admin/firestore';
import type {CollectionName} from '../../../src/domain/collections';
import {collectionOf, docOf} from '../core/documents';

const PAGE_SIZE = 400;

/** Each document in these belongs to its `userId`, and to nobody else. */
const OWN_COLLECTIONS: CollectionName[] = [
  'deviceTokens',
  'workouts',
  'workoutLogs',
  'discounts',
  'notifications',
];

async function eraseFrom(db: Firestore, name: CollectionName, userId: string) {
  const own = collectionOf(db, name)
    .where('userId', '==', userId)
    .select()
    .limit(PAGE_SIZE);

  let page;
  do {
    page = await own.get();
    const batch = db.batch();
    page.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
  } while (page.size === PAGE_SIZE);
}

/** The profile goes first: without it, the rules let the old token add nothing. */
export async function eraseOwnDocuments(
  db: Firestore,
  userId: string,
): Promise<void> {
  await docOf(db, 'users', userId).delete();
  await Promise.all(OWN_COLLECTIONS.map(name => eraseFrom(db, name, userId)));
}
