import {act, screen} from '@testing-library/react-native';
import {control, press, see} from '../support/actions';
import {leaveApp, returnToApp} from '../support/appState';
import {openScanner} from '../support/scanning';

const VIEWFINDER = 'Hold the QR code in the frame';

test('the first visit explains the camera before the system asks', async () => {
  const phone = await openScanner('notAsked');

  expect(await see('Scan with your camera')).toBeVisible();
  expect(phone.device.camera.getPermission()).toBe('notAsked');
});

test('allowing the camera opens the viewfinder', async () => {
  await openScanner('notAsked');

  await press('Continue');

  expect(await see(VIEWFINDER)).toBeVisible();
});

test("after Android's first refusal, the camera can be asked for again", async () => {
  const phone = await openScanner('notAsked');
  phone.device.camera.answerNextRequest('notAsked');
  await press('Continue');

  await press('Allow camera');

  expect(await see(VIEWFINDER)).toBeVisible();
});

test('after a final refusal, only the settings are offered', async () => {
  const phone = await openScanner('notAsked');
  phone.device.camera.answerNextRequest('blocked');

  await press('Continue');

  expect(await control('Open settings')).toBeVisible();
  expect(screen.queryByText('Allow camera')).toBeNull();
});

test('permission granted in the settings is noticed on return', async () => {
  const phone = await openScanner('blocked');
  await press('Open settings');
  leaveApp();

  phone.device.camera.setPermission('granted');
  returnToApp();

  expect(await see(VIEWFINDER)).toBeVisible();
});

test('without a camera, the screen says so and keeps manual entry', async () => {
  const phone = await openScanner();
  await see(VIEWFINDER);

  act(() => phone.device.camera.setUnavailable());

  expect(await see('No camera available')).toBeVisible();
  expect(screen.getByLabelText('Machine code')).toBeVisible();
});

test('the camera stops in the background', async () => {
  const phone = await openScanner();
  await see(VIEWFINDER);

  leaveApp();

  expect(phone.device.camera.isScanning()).toBe(false);
});

test('the torch turns on', async () => {
  const phone = await openScanner();

  await press('Turn torch on');

  expect(phone.device.camera.isTorchOn()).toBe(true);
});

test('the torch does not come back on by itself', async () => {
  const phone = await openScanner();
  await press('Turn torch on');

  leaveApp();
  returnToApp();

  expect(phone.device.camera.isTorchOn()).toBe(false);
});
