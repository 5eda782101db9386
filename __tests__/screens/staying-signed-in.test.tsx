import {waitFor} from '@testing-library/react-native';
import {EMULATOR_OPTIONS} from '../../dev/emulators/client';
import {createTestDevice} from '../../dev/standIns/testDevice';
import {createPhoneBackend} from '../../src/services/firebase/phoneBackend';
import {see} from '../support/actions';
import {launchApp} from '../support/app';
import {emulatorPorts} from '../support/jest/emulatorPorts';
import {givenMember} from '../support/people';
import {givenSession, inDays} from '../support/sessions';
import {givenSilentServer} from '../support/silentServer';

let member, device;

/** As on a phone, Auth keeps its sign-in in the device's storage. */
function launch({signInAs = null, ports} = {}) {
  const backend = createPhoneBackend(EMULATOR_OPTIONS, device.storage);
  return launchApp(signInAs, {device, backend, ports});
}

beforeEach(async () => {
  member = await givenMember();
  await member.book(await givenSession({name: 'Cycle 45'}));
  device = createTestDevice();
  const phone = await launch({signInAs: member});
  await phone.hasSaved('Cycle 45');
  await phone.quit();
});

test('after a restart the server still knows the member, with no new sign-in', async () => {
  await member.book(await givenSession({name: 'Yoga', startsAt: inDays(2)}));

  await launch();

  expect(await see('Yoga')).toBeVisible();
});

test('while Auth is slow, the app opens on the remembered account', async () => {
  await launch({ports: {...emulatorPorts, auth: await givenSilentServer()}});

  expect(await see('Cycle 45')).toBeVisible();
});

test('an account deleted while the app was closed takes its bookings off the phone', async () => {
  await member.call('deleteAccount');

  await launch();

  await see('Welcome back');
  await waitFor(() =>
    expect([...device.storage.items.values()].join()).not.toContain('Cycle 45'),
  );
});
