import {readSearch} from '../../../src/domain/account/searchKeys';
import {peopleSearchSchema} from '../../../src/domain/desk/calls';
import {MAX_PEOPLE_FOUND, personOf} from '../../../src/domain/desk/person';
import {requireStaff} from '../core/access';
import {collectionOf, dataOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

/** More than are returned, since not everyone who has a key matches in full. */
const MOST_READ = 2 * MAX_PEOPLE_FOUND;

/** Members train at any club, so any club's staff can find anyone. */
export const findPeople: Handler<'findPeople'> = async (
  context,
  caller,
  data,
) => {
  await requireStaff(context, caller);
  const search = readSearch(parseInput(peopleSearchSchema, data).search);

  const candidates = await collectionOf(context.db, 'users')
    .where('searchKeys', 'array-contains-any', search.keys)
    .limit(MOST_READ)
    .get();
  return dataOf(candidates)
    .filter(search.matches)
    .map(personOf)
    .sort((a, b) => a.name.localeCompare(b.name))
    .slice(0, MAX_PEOPLE_FOUND);
};
