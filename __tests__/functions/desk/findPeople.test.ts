import {givenClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenMember, givenMembers, givenStaff} from '../../support/people';
import {store, stored} from '../../support/server';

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

async function namesFound(search, by = staff, clubId = staff.staffClubId) {
  const people = await by.call('findPeople', {clubId, search});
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

  expect(await namesFound('helene', host, host.staffClubId)).toEqual([
    'Hélène Lefèvre',
  ]);
});

test("lists the club's own members before visitors, each once", async () => {
  await givenMember({
    firstName: 'Anne',
    lastName: 'Lefèvre',
    club: await givenClub(),
  });

  expect(await namesFound('lefevre')).toEqual([
    'Hélène Lefèvre',
    'Anne Lefèvre',
  ]);
});

test('gives contact details, and nothing else of the profile', async () => {
  const input = {clubId: staff.staffClubId, search: 'helene'};

  expect(await staff.call('findPeople', input)).toEqual([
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

  test("another club's desk finds its own member of that name first", async () => {
    const club = await givenClub();
    const host = await givenStaff({club});
    // Firestore returns ids in order, so a search of the network stops short of this one.
    await store('users', {
      ...(await stored('users', helene.id)),
      id: 'z'.repeat(30),
      firstName: 'Member',
      lastName: 'Zola',
      searchKeys: ['member'],
      homeClubId: club.id,
    });

    const [first] = await namesFound('member', host, club.id);

    expect(first).toBe('Member Zola');
  });
});

test.each(OUTSIDERS)('refuses %s', async (_, givenOutsider) => {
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
