import {screen} from '@testing-library/react-native';
import {press, see, seeNo} from '../support/actions';
import {givenClub} from '../support/clubs';
import {givenMachine} from '../support/machines';
import {openScanner, scan, typeCode} from '../support/scanning';

test('ten frames of one code open one Machine Detail', async () => {
  await givenMachine({number: 12});
  const phone = await openScanner();

  await scan(phone, 'M-LYO-12', {frames: 10});

  expect(
    await screen.findAllByText('Leg press', {includeHiddenElements: true}),
  ).toHaveLength(1);
});

test('the same code scans again after Back', async () => {
  await givenMachine({number: 12});
  const phone = await openScanner();
  await scan(phone, 'M-LYO-12');
  await see('Leg press');
  await press('Back');
  await seeNo('Leg press');

  await scan(phone, 'M-LYO-12');

  expect(await see('Leg press')).toBeVisible();
});

test('the camera stops behind Machine Detail', async () => {
  const machine = await givenMachine();
  const phone = await openScanner();

  await scan(phone, machine.qrCode);

  await see('Leg press');
  expect(phone.device.camera.isScanning()).toBe(false);
});

test('a QR code with a web address is not found, and opens nothing', async () => {
  const phone = await openScanner();

  await scan(phone, 'https://example.com/M-LYO-12');

  expect(await see(/Machine not found/)).toBeVisible();
  expect(phone.device.camera.isScanning()).toBe(true);
  expect(phone.device.links.opened).toEqual([]);
});

test('" m-lyo-12 " typed by hand opens the machine', async () => {
  await givenMachine({number: 12});
  await openScanner();

  await typeCode(' m-lyo-12 ');

  expect(await see('Leg press')).toBeVisible();
});

test('typed text that is no code is told what a code looks like', async () => {
  await openScanner('notAsked');

  await typeCode('leg press');

  expect(
    await see('Machine not found. Codes look like M-LYO-12.'),
  ).toBeVisible();
});

test('a code that the server does not know is not found', async () => {
  const phone = await openScanner();

  await scan(phone, 'M-LYO-99');

  expect(await see('Machine not found')).toBeVisible();
});

test("another club's machine opens", async () => {
  const machine = await givenMachine({club: await givenClub()});
  const phone = await openScanner();

  await scan(phone, machine.qrCode);

  expect(await see('Old Town · M-OLD-1')).toBeVisible();
});

test("after a cold start offline, a home club's machine opens for the first time", async () => {
  const machine = await givenMachine();
  const phone = await openScanner();
  await phone.hasSaved('Leg press');
  phone.setOnline(false);
  await phone.restart();
  await press('Scan machine');

  await scan(phone, machine.qrCode);

  expect(await see('Push through your heels.')).toBeVisible();
});

describe("another club's machine, scanned offline", () => {
  let phone;

  beforeEach(async () => {
    const machine = await givenMachine({club: await givenClub()});
    phone = await openScanner();
    phone.setOnline(false);
    await scan(phone, machine.qrCode);
  });

  test('is not called "not found"', async () => {
    expect(await see('Not saved on this phone')).toBeVisible();
    expect(screen.queryByText(/Machine not found/)).toBeNull();
  });

  test('opens when the signal returns', async () => {
    phone.setOnline(true);

    expect(await see('Leg press')).toBeVisible();
  });
});
