import {
  collection,
  doc,
  type CollectionReference,
  type Firestore,
} from 'firebase/firestore';
import type {CollectionName, Collections} from '../../domain/collections';

export function collectionOf<Name extends CollectionName>(
  db: Firestore,
  name: Name,
) {
  return collection(db, name) as CollectionReference<
    Collections[Name],
    Collections[Name]
  >;
}

export function docOf<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
) {
  return doc(collectionOf(db, name), id);
}
