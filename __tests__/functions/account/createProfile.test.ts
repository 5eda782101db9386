import {actingAs, givenMember} from '../../support/people';
import {allStored, server, stored} from '../../support/server';

const DETAILS = {
  firstName: ' Zoé ',
  lastName: 'Lambert',
  country: 'FR',
  phone: '06 12 34 56 78',
  referralCode: '',
};

let newcomer;
const signUp = (changes = {}) =>
  newcomer.call('createProfile', {...DETAILS, ...changes});

beforeEach(async () => {
  const {uid} = await server.auth.createUser({email: 'zoe@spotwell.test'});
  newcomer = actingAs({id: uid, role: 'member'});
});

test('the profile holds the tidied details and the e-mail from Auth', async () => {
  await signUp();

  expect(await stored('users', newcomer.id)).toMatchObject({
    firstName: 'Zoé',
    phone: '+33612345678',
    email: 'zoe@spotwell.test',
  });
});

test('a newcomer cannot ask for a role', async () => {
  await signUp({role: 'admin'});

  expect(await stored('users', newcomer.id)).toMatchObject({role: 'member'});
});

test('news push starts off', async () => {
  await signUp();

  expect(await stored('users', newcomer.id)).toMatchObject({pushOptIn: false});
});

test('the referral code has 8 characters and no look-alikes', async () => {
  await signUp();

  expect((await stored('users', newcomer.id)).referralCode).toMatch(
    /^[^0O1IL]{8}$/,
  );
});

test('a repeat changes nothing', async () => {
  await signUp();
  const first = await stored('users', newcomer.id);

  await signUp({firstName: 'Other'});

  expect(await stored('users', newcomer.id)).toEqual(first);
});

test("a friend's code, however it is typed, makes a pending referral", async () => {
  const friend = await givenMember({referralCode: 'GYM4PKAA'});

  await signUp({referralCode: ' gym4 pkaa '});

  expect(await allStored('referrals')).toMatchObject([
    {referrerId: friend.id, refereeName: 'Zoé L.', state: 'pending'},
  ]);
});

test('an unknown code is a field error', async () => {
  await expect(signUp({referralCode: 'AAAAAAAA'})).rejects.toMatchObject({
    field: 'referralCode',
  });
});

test('nobody can refer themselves', async () => {
  await signUp();

  await signUp({
    referralCode: (await stored('users', newcomer.id)).referralCode,
  });

  expect(await allStored('referrals')).toEqual([]);
});

test("a deleted account's token cannot make a profile", async () => {
  await server.auth.deleteUser(newcomer.id);

  await expect(signUp()).rejects.toMatchObject({code: 'not-allowed'});
});
