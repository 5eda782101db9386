import {screen} from '@testing-library/react-native';
import {see} from '../support/actions';
import {givenMachine} from '../support/machines';
import {openScanner, scan} from '../support/scanning';

test("scanning a machine's QR code opens its details", async () => {
  const machine = await givenMachine();
  const phone = await openScanner('granted');

  await scan(phone, machine.qrCode);

  expect(await see('Leg press')).toBeVisible();
  expect(await see('Strength')).toBeVisible();
  expect(await see('Push through your heels.')).toBeVisible();
  expect(await see('Never lock your knees.')).toBeVisible();
});

test('the scanned machine plays its video', async () => {
  const machine = await givenMachine();
  const phone = await openScanner('granted');

  await scan(phone, machine.qrCode);

  expect(await screen.findByLabelText('Video player')).toHaveAccessibilityValue(
    {text: machine.videoUrl},
  );
  expect(phone.device.video.isPlaying()).toBe(true);
});
