import {screen, waitFor} from '@testing-library/react-native';
import {PASSWORD} from '../../dev/seed/logins';
import {fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {emulatorPorts} from '../support/jest/emulatorPorts';
import {givenMember} from '../support/people';
import {givenSilentServer} from '../support/silentServer';

async function signIn(email, password) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

test('an e-mail with capitals and spaces signs in', async () => {
  await givenMember({email: 'lena@spotwell.test'});
  await launchApp();

  await signIn('  Lena@Spotwell.TEST ', PASSWORD);

  expect(await see('Next bookings')).toBeVisible();
});

test.each([
  ['a wrong password', 'lena@spotwell.test'],
  ['an unknown e-mail', 'nobody@spotwell.test'],
])('%s is refused inline', async (_, email) => {
  await givenMember({email: 'lena@spotwell.test'});
  await launchApp();

  await signIn(email, 'not the password');

  expect(await see("That e-mail and password don't match.")).toBeVisible();
});

test('when Auth does not answer, a spinner gives way to a retry', async () => {
  await launchApp(null, {
    ports: {...emulatorPorts, auth: await givenSilentServer()},
  });

  await signIn('lena@spotwell.test', PASSWORD);

  expect(
    await screen.findByRole('button', {name: 'Sign in', busy: true}),
  ).toBeVisible();
  expect(await see('Try again')).toBeVisible();
});

test('a forgotten password sends a reset link', async () => {
  await givenMember({email: 'forgetful@spotwell.test'});
  await launchApp();
  await fill('E-mail', 'forgetful@spotwell.test');

  await press('Forgot password?');
  await press('Send reset link');

  await see('Check your inbox');
  const sent = await fetch(
    `http://127.0.0.1:${emulatorPorts.auth}/emulator/v1/projects/demo-spotwell/oobCodes`,
  );
  expect((await sent.json()).oobCodes).toContainEqual(
    expect.objectContaining({
      email: 'forgetful@spotwell.test',
      requestType: 'PASSWORD_RESET',
    }),
  );
});

test('signing out leaves nothing on the phone', async () => {
  const phone = await launchApp(await givenMember());
  await phone.hasSaved('Martin');

  await openSection('Sign out');
  await press('Yes, sign out');

  await see('Welcome back');
  await waitFor(() =>
    expect([...phone.device.storage.items.keys()]).toEqual([]),
  );
});
