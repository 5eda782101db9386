import {PENDING_PAGE_SIZE} from '../../../src/domain/referrals/calls';
import {givenClub, givenHomeClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenMember, givenMembers, givenStaff} from '../../support/people';
import {givenReferral} from '../../support/referrals';
import {server} from '../../support/server';

async function listAtRiverside(person, after) {
  const club = await givenHomeClub();
  return person.call('listPendingReferrals', {clubId: club.id, after});
}

test("staff get the friend's full name and e-mail", async () => {
  const friend = await givenMember({firstName: 'Zoé', lastName: 'Lambert'});
  await givenReferral({friend});

  const [listed] = await listAtRiverside(await givenStaff());

  expect(listed.friend).toEqual({name: 'Zoé Lambert', email: friend.email});
});

test("the list holds only the club's undecided referrals, newest first", async () => {
  const older = await givenReferral({createdAt: 1});
  const newer = await givenReferral({createdAt: 2});
  await givenReferral({state: 'rejected'});
  await givenReferral({clubId: (await givenClub()).id});

  const listed = await listAtRiverside(await givenStaff());

  expect(listed).toMatchObject([newer, older]);
});

test('a friend who has deleted their account is listed without details', async () => {
  const {refereeId} = await givenReferral();
  await server.db.doc(`users/${refereeId}`).delete();

  expect(await listAtRiverside(await givenStaff())).toMatchObject([
    {friend: null},
  ]);
});

test('paging misses nobody among friends who signed up at the same instant', async () => {
  const referrer = await givenMember();
  const friends = await givenMembers(PENDING_PAGE_SIZE + 1);
  await Promise.all(
    friends.map(friend => givenReferral({referrer, friend, createdAt: 1})),
  );
  const staff = await givenStaff();

  const first = await listAtRiverside(staff);
  const second = await listAtRiverside(staff, first.at(-1));

  const idsOf = items => items.map(({id}) => id).sort();
  expect(second).toHaveLength(1);
  expect(idsOf([...first, ...second])).toEqual(idsOf(friends));
});

test.each(['next', {}, {id: 'a/b', createdAt: 1}])(
  'a page after %j is refused',
  async after => {
    await expect(
      listAtRiverside(await givenStaff(), after),
    ).rejects.toMatchObject({code: 'invalid'});
  },
);

test.each(OUTSIDERS)(
  '%s cannot list referrals',
  async (_who, givenOutsider) => {
    await expect(listAtRiverside(await givenOutsider())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  },
);
