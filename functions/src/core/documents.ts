import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type {
  CollectionName,
  Collections,
} from '../../../src/domain/collections';
import {Refusal} from '../../../src/domain/refusal';

export function collectionOf<Name extends CollectionName>(
  db: Firestore,
  name: Name,
) {
  return db.collection(name) as CollectionReference<
    Collections[Name],
    Collections[Name]
  >;
}

export function docOf<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
) {
  return collectionOf(db, name).doc(id);
}

export function dataOf<Model>(snapshot: QuerySnapshot<Model>): Model[] {
  return snapshot.docs.map(document => document.data());
}

/** `what` names the thing for the person who asked, as in "class". */
export function requireFound<Model>(
  snapshot: DocumentSnapshot<Model>,
  what: string,
): Model {
  const model = snapshot.data();
  if (!model) {
    throw new Refusal('not-found', `That ${what} no longer exists.`);
  }
  return model;
}

/** Reads many documents in one round trip, and leaves out the missing ones. */
export async function readExisting<Model>(
  reader: Pick<Transaction, 'getAll'>,
  refs: DocumentReference<Model>[],
): Promise<Model[]> {
  const snapshots = refs.length > 0 ? await reader.getAll(...refs) : [];
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}
