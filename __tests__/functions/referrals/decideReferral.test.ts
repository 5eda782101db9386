import {instantAt} from '../../../src/domain/time';
import {givenClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {
  givenAdmin,
  givenCoach,
  givenMember,
  givenStaff,
} from '../../support/people';
import {givenReferral} from '../../support/referrals';
import {
  allStored,
  anotherInstance,
  server,
  setNow,
  stored,
  withBrokenPush,
} from '../../support/server';

const confirm = (staff, {id}, instance) =>
  staff.call('confirmReferral', {referralId: id}, instance);
const reject = (staff, {id}) => staff.call('rejectReferral', {referralId: id});
const stateOf = async ({id}) => (await stored('referrals', id)).state;

/** The first step of deleting an account. */
const startLeaving = userId => server.db.doc(`allowances/${userId}`).delete();

describe('confirming', () => {
  test("gives the referrer 10% for 6 months from the club's today", async () => {
    setNow(instantAt('2027-03-10', '00:30', 'Europe/Paris'));
    const referral = await givenReferral();

    await confirm(await givenStaff(), referral);

    expect(await allStored('discounts')).toMatchObject([
      {
        userId: referral.referrerId,
        referralId: referral.id,
        pct: 10,
        state: 'available',
        expiresAt: '2027-09-10',
      },
    ]);
  });

  test.each([
    ['staff', () => givenStaff()],
    ['a coach', () => givenCoach()],
    [
      'an admin from elsewhere',
      async () => givenAdmin({club: await givenClub()}),
    ],
  ])('by %s makes the referral rewarded', async (_who, givenDecider) => {
    const referral = await givenReferral();

    await confirm(await givenDecider(), referral);

    expect(await stateOf(referral)).toBe('rewarded');
  });

  test('tells the referrer, once however often it is repeated', async () => {
    const referrer = await givenMember();
    const referral = await givenReferral({referrer});
    const staff = await givenStaff();

    await confirm(staff, referral);
    await confirm(staff, referral);

    expect(referrer.pushes()).toMatchObject([
      {title: 'You earned 10% off', link: {to: 'referral'}},
    ]);
  });

  test('by two staff at once gives one discount', async () => {
    const referral = await givenReferral();
    const [sam, noor] = await Promise.all([givenStaff(), givenCoach()]);

    await Promise.all([
      confirm(sam, referral),
      confirm(noor, referral, anotherInstance()),
    ]);

    expect(await allStored('discounts')).toHaveLength(1);
  });

  test('again does not bring back a used discount', async () => {
    const referral = await givenReferral();
    const staff = await givenStaff();
    await confirm(staff, referral);
    await server.db.doc(`discounts/${referral.id}`).update({state: 'used'});

    await confirm(staff, referral);

    expect(await allStored('discounts')).toMatchObject([{state: 'used'}]);
  });

  test('gives the discount even when the push fails', async () => {
    const referral = await givenReferral();

    await confirm(await givenStaff(), referral, withBrokenPush());

    expect(await allStored('discounts')).toHaveLength(1);
  });

  test('rewards nobody once the referrer has left', async () => {
    const referral = await givenReferral();
    await startLeaving(referral.referrerId);

    await confirm(await givenStaff(), referral);

    expect(await stateOf(referral)).toBe('confirmed');
    expect(await allStored('discounts')).toEqual([]);
  });

  test('is refused once the friend has left', async () => {
    const referral = await givenReferral();
    await startLeaving(referral.refereeId);

    await expect(confirm(await givenStaff(), referral)).rejects.toMatchObject({
      code: 'closed',
    });
  });

  test('is refused after a rejection', async () => {
    const referral = await givenReferral({state: 'rejected'});

    await expect(confirm(await givenStaff(), referral)).rejects.toThrow(
      'This referral was already rejected.',
    );
  });
});

describe('rejecting', () => {
  test('closes the referral with no discount', async () => {
    const referral = await givenReferral();

    await reject(await givenStaff(), referral);

    expect(await stateOf(referral)).toBe('rejected');
    expect(await allStored('discounts')).toEqual([]);
  });

  test('is safe to repeat', async () => {
    const referral = await givenReferral({state: 'rejected'});

    await expect(reject(await givenStaff(), referral)).resolves.toBeUndefined();
  });

  test('is refused after a confirmation', async () => {
    const referral = await givenReferral({state: 'rewarded'});

    await expect(reject(await givenStaff(), referral)).rejects.toThrow(
      'This referral was already confirmed.',
    );
  });
});

describe.each([
  ['confirm', confirm],
  ['reject', reject],
])('who cannot %s', (_verb, decide) => {
  test.each(OUTSIDERS)('%s', async (_who, givenOutsider) => {
    const referral = await givenReferral();

    await expect(decide(await givenOutsider(), referral)).rejects.toMatchObject(
      {code: 'not-allowed'},
    );
  });

  test.each(['referrer', 'friend'])('staff who are the %s', async part => {
    const staff = await givenStaff();
    const referral = await givenReferral({[part]: staff});

    await expect(decide(staff, referral)).rejects.toThrow(
      'a colleague has to decide it',
    );
  });

  test('an admin who is the referrer', async () => {
    const admin = await givenAdmin();
    const referral = await givenReferral({referrer: admin});

    await expect(decide(admin, referral)).rejects.toThrow(
      'a colleague has to decide it',
    );
  });

  test('anyone, before the friend has picked a club', async () => {
    const referral = await givenReferral({clubId: null});

    await expect(decide(await givenAdmin(), referral)).rejects.toThrow(
      'This friend has no home club yet.',
    );
  });

  test.each([
    ['unknown', 'not-found'],
    ['../users/lena', 'invalid'],
    [7, 'invalid'],
    [undefined, 'invalid'],
  ])('staff who name the referral %j', async (id, code) => {
    await expect(decide(await givenStaff(), {id})).rejects.toMatchObject({
      code,
    });
  });
});
