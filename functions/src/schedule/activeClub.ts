import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {Club} from '../../../src/domain/clubs/club';
import {Refusal} from '../../../src/domain/refusal';
import {requireFound} from '../core/documents';

export function requireActiveClub(snapshot: DocumentSnapshot<Club>): Club {
  const club = requireFound(snapshot, 'club');
  if (!club.active) {
    throw new Refusal(
      'closed',
      `${club.name} is not active, so its timetable cannot change.`,
      'clubId',
    );
  }
  return club;
}
