import type {Query} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {clubChoiceSchema} from '../../../src/domain/clubs/clubSchema';
import {personOf, type Person} from '../../../src/domain/desk/person';
import {byName} from '../../../src/domain/text';
import {requireAdmin} from '../core/access';
import {collectionOf, dataOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** Well above any club's team. Anyone beyond it is still found by search. */
const MOST_LISTED = 100;

async function listed(people: Query<User>): Promise<Person[]> {
  return dataOf(await people.limit(MOST_LISTED).get())
    .map(personOf)
    .sort(byName);
}

export const listTeam: Handler<'listTeam'> = async (context, caller, data) => {
  await requireAdmin(context, caller);
  const {clubId} = parseInput(clubChoiceSchema, data);
  const users = collectionOf(context.db, 'users');
  const [clubTeam, admins] = await Promise.all([
    listed(users.where('staffClubId', '==', clubId)),
    listed(users.where('role', '==', 'admin')),
  ]);
  return [...clubTeam, ...admins];
};
