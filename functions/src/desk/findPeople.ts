import type {Query} from 'firebase-admin/firestore';
import {readSearch} from '../../../src/domain/account/searchKeys';
import type {User} from '../../../src/domain/account/user';
import {peopleSearchSchema} from '../../../src/domain/desk/calls';
import {
  MAX_PEOPLE_FOUND,
  personOf,
  type Person,
} from '../../../src/domain/desk/person';
import {byName} from '../../../src/domain/text';
import {requireStaff, requireWorksAtActive} from '../core/access';
import {collectionOf, dataOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** More than are returned, since not everyone who has a key matches in full. */
const MOST_READ = 2 * MAX_PEOPLE_FOUND;

async function matchesAmong(
  users: Query<User>,
  typed: string,
): Promise<Person[]> {
  const search = readSearch(typed);
  const candidates = await users
    .where('searchKeys', 'array-contains-any', search.keys)
    .limit(MOST_READ)
    .get();
  return dataOf(candidates).filter(search.matches).map(personOf).sort(byName);
}

/**
 * Members train at any club, so any desk can find anyone. The club's own come
 * first, from a query of their own: namesakes elsewhere could fill a shared one.
 */
export const findPeople: Handler<'findPeople'> = async (
  context,
  caller,
  data,
) => {
  const staff = await requireStaff(context, caller);
  const {clubId, search} = parseInput(peopleSearchSchema, data);
  await requireWorksAtActive(context.db, staff, clubId);

  const users = collectionOf(context.db, 'users');
  const [local, anywhere] = await Promise.all([
    matchesAmong(users.where('homeClubId', '==', clubId), search),
    matchesAmong(users, search),
  ]);
  const visitors = anywhere.filter(({homeClubId}) => homeClubId !== clubId);
  return [...local, ...visitors].slice(0, MAX_PEOPLE_FOUND);
};
