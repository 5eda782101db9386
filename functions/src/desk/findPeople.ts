import {readSearch} from '../../../src/domain/account/searchKeys';
import {peopleSearchSchema} from '../../../src/domain/desk/calls';
import {MAX_PEOPLE_FOUND, personOf} from '../../../src/domain/desk/person';
import {byName} from '../../../src/domain/text';
import {requireStaff, requireWorksAtActive} from '../core/access';
import {collectionOf, dataOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** More than are returned, since not everyone who has a key matches in full. */
const MOST_READ = 2 * MAX_PEOPLE_FOUND;

/** Members train at any club, so any desk can find anyone. The club's own come first. */
export const findPeople: Handler<'findPeople'> = async (
  context,
  caller,
  data,
) => {
  const staff = await requireStaff(context, caller);
  const {clubId, search} = parseInput(peopleSearchSchema, data);
  await requireWorksAtActive(context.db, staff, clubId);

  const {keys, matches} = readSearch(search);
  const candidates = collectionOf(context.db, 'users')
    .where('searchKeys', 'array-contains-any', keys)
    .limit(MOST_READ);
  const found = dataOf(await candidates.get());
  const visitors = found.filter(({homeClubId}) => homeClubId !== clubId);
  // In a full page, namesakes at other clubs may have crowded the locals out.
  const locals =
    found.length === MOST_READ
      ? dataOf(await candidates.where('homeClubId', '==', clubId).get())
      : found.filter(({homeClubId}) => homeClubId === clubId);

  return [locals, visitors]
    .flatMap(users => users.filter(matches).map(personOf).sort(byName))
    .slice(0, MAX_PEOPLE_FOUND);
};
