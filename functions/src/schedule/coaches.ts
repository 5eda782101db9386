import type {Firestore} from 'firebase-admin/firestore';
import {fullName} from '../../../src/domain/account/user';
import {clubChoiceSchema} from '../../../src/domain/clubs/clubSchema';
import {
  coachingBy,
  NO_COACH,
  type Coaching,
} from '../../../src/domain/schedule/plan';
import {byName} from '../../../src/domain/text';
import {requireStaff, requireWorksAt} from '../core/access';
import {collectionOf, dataOf, docOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

const MOST_COACHES = 100;

export async function readCoaching(
  db: Firestore,
  coachId: string | null,
  clubId: string,
): Promise<Coaching> {
  if (coachId === null) {
    return NO_COACH;
  }
  const user = await docOf(db, 'users', coachId).get();
  return coachingBy(user.data(), clubId);
}

export const listCoaches: Handler<'listCoaches'> = async (
  context,
  caller,
  data,
) => {
  const staff = await requireStaff(context, caller);
  const {clubId} = parseInput(clubChoiceSchema, data);
  requireWorksAt(staff, clubId);

  const coaches = await collectionOf(context.db, 'users')
    .where('staffClubId', '==', clubId)
    .where('role', '==', 'coach')
    .limit(MOST_COACHES)
    .get();
  return dataOf(coaches)
    .map(coach => ({id: coach.id, name: fullName(coach)}))
    .sort(byName);
};
