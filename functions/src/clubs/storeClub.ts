import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {CLUB_DIRECTORY_ID, type Club} from '../../../src/domain/clubs/club';
import {docOf} from '../core/documents';

/** Writes the club and its copy in the directory together. */
export function storeClub(
  db: Firestore,
  transaction: Transaction,
  club: Club,
): void {
  transaction.set(docOf(db, 'clubs', club.id), club);
  transaction.set(
    docOf(db, 'directory', CLUB_DIRECTORY_ID),
    {id: CLUB_DIRECTORY_ID, clubs: {[club.id]: club}},
    {merge: true},
  );
}
