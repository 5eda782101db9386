import type {DocumentData, Firestore} from 'firebase-admin/firestore';
import type {CollectionName, Collections} from '../../src/domain/collections';

const BATCH_SIZE = 500;

export interface Stored {
  collection: string;
  data: DocumentData;
}

export async function storeDocuments(db: Firestore, documents: Stored[]) {
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const {collection, data} of documents.slice(
      start,
      start + BATCH_SIZE,
    )) {
      batch.set(db.collection(collection).doc(data.id), data);
    }
    await batch.commit();
  }
}

export async function storeAll<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  models: Collections[Name][],
): Promise<void> {
  await storeDocuments(
    db,
    models.map(data => ({collection: name, data})),
  );
}
