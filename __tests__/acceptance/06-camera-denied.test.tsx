import {screen} from '@testing-library/react-native';
import {press, see} from '../support/actions';
import {givenMachine} from '../support/machines';
import {openScanner, typeCode} from '../support/scanning';

test('with the camera denied, Scan explains why and offers manual entry', async () => {
  await openScanner('blocked');

  expect(await see('Camera access is off')).toBeVisible();
  expect(screen.getByLabelText('Machine code')).toBeVisible();
});

test("the explanation links to the phone's settings", async () => {
  const phone = await openScanner('blocked');

  await press('Open settings');

  expect(phone.device.links.settingsOpened).toBe(true);
});

test('entering the code opens the machine', async () => {
  const machine = await givenMachine();
  await openScanner('blocked');

  await typeCode(machine.qrCode);

  expect(await see('Leg press')).toBeVisible();
});
