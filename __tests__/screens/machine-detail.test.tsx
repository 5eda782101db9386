import {act, screen, waitFor} from '@testing-library/react-native';
import {press, see} from '../support/actions';
import {leaveApp, returnToApp} from '../support/appState';
import {givenMachine} from '../support/machines';
import {openScanner, scan} from '../support/scanning';

async function openMachine(details) {
  const machine = await givenMachine(details);
  const phone = await openScanner();
  await scan(phone, machine.qrCode);
  await see(machine.name);
  return phone;
}

test('the video shows a spinner until it has loaded', async () => {
  const phone = await openMachine();
  const spinner = screen.getByLabelText('Loading video');

  act(() => phone.device.video.load());

  expect(spinner).not.toBeOnTheScreen();
});

test('a video that failed can be tried again', async () => {
  const phone = await openMachine();
  act(() => phone.device.video.fail());
  await see('The video could not be played');

  await press('Try again');

  expect(phone.device.video.isPlaying()).toBe(true);
});

test('the video pauses when the app is left', async () => {
  const phone = await openMachine();

  leaveApp();

  expect(phone.device.video.isPlaying()).toBe(false);
});

test('the video pauses behind Add to workout', async () => {
  const phone = await openMachine();

  await press('Add to workout');

  expect(phone.device.video.isPlaying()).toBe(false);
});

test('a paused video is still paused on coming back', async () => {
  const {video} = (await openMachine()).device;
  video.pressPause();

  leaveApp();
  returnToApp();

  expect(video.isPlaying()).toBe(false);
});

test('a video that was played again pauses on leaving again', async () => {
  const {video} = (await openMachine()).device;
  leaveApp();
  returnToApp();
  act(() => video.pressPlay());

  await press('Add to workout');

  expect(video.isPlaying()).toBe(false);
});

test('offline, the video waits for a connection', async () => {
  const phone = await openMachine();

  phone.setOnline(false);

  expect(await see('The video needs a connection')).toBeVisible();
});

test.each([
  ['YouTube', 'https://youtu.be/leg-press'],
  ['Vimeo', 'https://vimeo.com/123456'],
])('a %s page opens outside the app', async (site, videoUrl) => {
  const phone = await openMachine({videoUrl});

  await press(`Watch on ${site}`);

  await waitFor(() => expect(phone.device.links.opened).toEqual([videoUrl]));
});

test('a machine without a video says so', async () => {
  await openMachine({videoUrl: ''});

  expect(await see('No video yet')).toBeVisible();
});

test('a retired machine cannot be added to a workout', async () => {
  await openMachine({retired: true});

  expect(await see('No longer in use')).toBeVisible();
  expect(screen.queryByText('Add to workout')).toBeNull();
});
