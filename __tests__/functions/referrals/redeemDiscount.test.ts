import {newId} from '../../../src/domain/ids';
import {instantAt} from '../../../src/domain/time';
import {givenClub, givenHomeClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenCoach, givenStaff} from '../../support/people';
import {givenDiscount} from '../../support/referrals';
import {setNow, stored} from '../../support/server';

/** At Riverside's desk, unless `changes` say otherwise. */
async function redeem(person, discount, changes = {}) {
  await person.call('redeemDiscount', {
    discountId: discount.id,
    clubId: (await givenHomeClub()).id,
    redemptionId: newId(),
    ...changes,
  });
  return stored('discounts', discount.id);
}

test("any club's desk takes a discount, and records who, where and when", async () => {
  const noon = instantAt('2027-03-10', '12:00', 'Europe/Paris');
  setNow(noon);
  const discount = await givenDiscount();
  const club = await givenClub();
  const staff = await givenStaff({club});

  const used = await redeem(staff, discount, {clubId: club.id});

  expect(used).toMatchObject({
    state: 'used',
    usedBy: staff.id,
    usedClubId: club.id,
    usedAt: noon,
  });
});

test('a discount cannot be used twice', async () => {
  const discount = await givenDiscount();
  const staff = await givenStaff();
  await redeem(staff, discount);

  await expect(redeem(staff, discount)).rejects.toThrow(
    'This discount was already used.',
  );
});

test('of two desks that take a discount at once, one is refused', async () => {
  const discount = await givenDiscount();
  const desks = await Promise.all([givenStaff(), givenCoach()]);

  const outcomes = await Promise.allSettled(
    desks.map(staff => redeem(staff, discount)),
  );

  expect(outcomes.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {code: 'conflict'}},
  ]);
});

test('a retry of the same attempt succeeds and changes nothing', async () => {
  const discount = await givenDiscount();
  const staff = await givenStaff();
  const attempt = {redemptionId: newId()};
  const used = await redeem(staff, discount, attempt);

  expect(await redeem(staff, discount, attempt)).toEqual(used);
});

test('a discount can be used until the end of its last day', async () => {
  const discount = await givenDiscount({expiresAt: '2027-06-30'});
  setNow(instantAt('2027-06-30', '23:59', 'Europe/Paris'));

  expect(await redeem(await givenStaff(), discount)).toMatchObject({
    state: 'used',
  });
});

test('a discount cannot be used after it expires', async () => {
  const discount = await givenDiscount({expiresAt: '2027-06-30'});
  setNow(instantAt('2027-07-01', '00:00', 'Europe/Paris'));

  await expect(redeem(await givenStaff(), discount)).rejects.toThrow(
    'This discount has expired.',
  );
});

test.each([
  ['staff', givenStaff],
  ['an admin', givenAdmin],
])('%s cannot mark their own discount', async (_who, givenOwner) => {
  const owner = await givenOwner();
  const discount = await givenDiscount({owner});

  await expect(redeem(owner, discount)).rejects.toThrow(
    'a colleague has to mark it',
  );
});

test.each(OUTSIDERS)(
  "%s cannot work Riverside's desk",
  async (_who, givenOutsider) => {
    const discount = await givenDiscount();

    await expect(redeem(await givenOutsider(), discount)).rejects.toMatchObject(
      {code: 'not-allowed'},
    );
  },
);

test.each([
  [{discountId: 'unknown'}, 'not-found'],
  [{discountId: '../users/lena'}, 'invalid'],
  [{clubId: 7}, 'invalid'],
  [{redemptionId: null}, 'invalid'],
])('%j is refused as %s', async (changes, code) => {
  const discount = await givenDiscount();

  await expect(
    redeem(await givenStaff(), discount, changes),
  ).rejects.toMatchObject({code});
});
