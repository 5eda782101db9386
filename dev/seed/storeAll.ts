import type {Firestore} from 'firebase-admin/firestore';
import type {CollectionName, Collections} from '../../src/domain/collections';

const BATCH_SIZE = 500;

export async function storeAll<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  models: Collections[Name][],
): Promise<void> {
  for (let start = 0; start < models.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const model of models.slice(start, start + BATCH_SIZE)) {
      batch.set(db.collection(name).doc(model.id), model);
    }
    await batch.commit();
  }
}
