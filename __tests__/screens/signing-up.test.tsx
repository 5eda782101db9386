import {waitFor} from '@testing-library/react-native';
import {PASSWORD} from '../../dev/seed/logins';
import {fill, press, see, seeNo} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub, givenHomeClub} from '../support/clubs';
import {emulatorPorts} from '../support/jest/emulatorPorts';
import {givenMember} from '../support/people';
import {allStored} from '../support/server';
import {givenSilentServer} from '../support/silentServer';

const ZOE = {
  'First name': 'Zoé',
  'Last name': 'Lambert',
  Phone: '06 12 34 56 78',
  'E-mail': 'zoe@spotwell.test',
  Password: PASSWORD,
};

async function signUp(changes = {}) {
  await press('Create an account');
  for (const [label, text] of Object.entries({...ZOE, ...changes})) {
    await fill(label, text);
  }
  await press('Create account');
}

test('a newcomer signs up, picks a club and arrives at Home', async () => {
  const club = await givenHomeClub();
  await launchApp();

  await signUp();
  await press('Riverside');

  expect(await see('No bookings yet')).toBeVisible();
  expect(await allStored('users')).toMatchObject([
    {phone: '+33612345678', homeClubId: club.id},
  ]);
});

test('an e-mail that is in use is a field error', async () => {
  await givenMember({email: 'zoe@spotwell.test'});
  await launchApp();

  await signUp();

  expect(
    await see('This e-mail already has an account. Sign in instead.'),
  ).toBeVisible();
});

test('a short password is a field error', async () => {
  await launchApp();

  await signUp({Password: 'short'});

  expect(await see('Use at least 8 characters.')).toBeVisible();
});

test('an unknown referral code can be cleared, with nothing typed again', async () => {
  await givenHomeClub();
  await launchApp();
  await signUp({'Referral code': 'AAAAAAAA'});
  await see(/We don't know this code/);

  await fill('Referral code', '');
  await press('Finish signing up');

  expect(await see('Pick your club')).toBeVisible();
});

test('a sign-up cut off before its profile finishes at the next launch', async () => {
  await givenHomeClub();
  const phone = await launchApp(null, {
    ports: {...emulatorPorts, functions: await givenSilentServer()},
  });
  await signUp();
  await see('Finish signing up');
  await phone.quit();

  await launchApp({email: 'zoe@spotwell.test'}, {device: phone.device});

  expect(await see('Pick your club')).toBeVisible();
});

test('signing out half-way leaves nothing that was typed on the phone', async () => {
  const {device} = await launchApp();
  await signUp({'Referral code': 'AAAAAAAA'});
  await see(/We don't know this code/);

  await press('Sign out');
  await press('Yes, sign out');

  await see('Welcome back');
  await waitFor(() => expect([...device.storage.items.keys()]).toEqual([]));
});

test('the club search ignores case and accents', async () => {
  await givenHomeClub();
  await givenClub({name: 'République', city: 'Paris'});
  await launchApp(await givenMember({club: null}));

  await fill('Name, city or postcode', ' REPUB');

  await seeNo('Riverside');
  expect(await see('République')).toBeVisible();
});

test('with no club yet, a member gets an explanation', async () => {
  await launchApp(await givenMember({club: null}));

  expect(await see('No club is open yet')).toBeVisible();
});
