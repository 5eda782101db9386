import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Club} from '../../../src/domain/clubs/club';
import {Refusal} from '../../../src/domain/refusal';
import {docOf, requireFound} from './documents';

export async function readClub(
  db: Firestore,
  clubId: string,
  transaction?: Transaction,
): Promise<Club> {
  const ref = docOf(db, 'clubs', clubId);
  return requireFound(
    await (transaction ? transaction.get(ref) : ref.get()),
    'club',
  );
}

/** `field` is the form's field in which the club was chosen, if there is one. */
export function requireActive(club: Club, field?: string): Club {
  if (!club.active) {
    throw new Refusal('closed', `${club.name} is no longer open.`, field);
  }
  return club;
}
