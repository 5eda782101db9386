import {givenClub} from '../../support/clubs';
import {
  givenMember,
  givenMembers,
  givenStaff,
  justDemoted,
} from '../../support/people';

let staff, helene;

beforeEach(async () => {
  staff = await givenStaff({email: 'sam@spotwell.test'});
  helene = await givenMember({
    firstName: 'Hélène',
    lastName: 'Lefèvre',
    email: 'h.lefevre@example.com',
    phone: '+33612345678',
  });
});

async function namesFound(search, by = staff) {
  const people = await by.call('findPeople', {search});
  return people.map(({name}) => name);
}

test.each([
  ['a name without its accents', ' HELENE  lefevre '],
  ['the start of a last name', 'Lefè'],
  ['a national phone number', '06 12 34 56 78'],
  ['a number copied from contacts', '\u202a+33\u00a06\u00a012 34 56 78\u202c'],
  ['an e-mail address in capitals', 'H.Lefevre@Example.com'],
])('finds a member by %s', async (_, search) => {
  expect(await namesFound(search)).toEqual(['Hélène Lefèvre']);
});

test.each(['zoe', '+', '...', '@', "'", '../users', '😀'])(
  '"%s" finds nobody',
  async search => {
    expect(await namesFound(search)).toEqual([]);
  },
);

test("another club's staff find a member who visits them", async () => {
  const host = await givenStaff({club: await givenClub()});

  expect(await namesFound('helene', host)).toEqual(['Hélène Lefèvre']);
});

test('gives contact details, and nothing else of the profile', async () => {
  expect(await staff.call('findPeople', {search: 'helene'})).toEqual([
    {
      id: helene.id,
      name: 'Hélène Lefèvre',
      email: 'h.lefevre@example.com',
      phone: '+33612345678',
      homeClubId: helene.homeClubId,
      role: 'member',
      staffClubId: null,
    },
  ]);
});

describe('among 45 people of one first name', () => {
  beforeEach(() => givenMembers(45));

  test('gives at most 20', async () => {
    expect(await namesFound('member')).toHaveLength(20);
  });

  test('a full name picks out the one', async () => {
    expect(await namesFound('member no45')).toEqual(['Member No45']);
  });
});

test.each([
  ['a member', () => givenMember()],
  ['a just-demoted staff member', () => justDemoted(staff)],
])('refuses %s', async (_, givenOutsider) => {
  await expect(
    namesFound('helene', await givenOutsider()),
  ).rejects.toMatchObject({code: 'not-allowed'});
});

test.each([
  ['missing', undefined],
  ['blank', '  '],
  ['not text', {name: 'helene'}],
  ['too long', 'a'.repeat(301)],
])('refuses a search that is %s', async (_, search) => {
  await expect(namesFound(search)).rejects.toMatchObject({code: 'invalid'});
});
