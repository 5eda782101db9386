import {screen, waitFor} from '@testing-library/react-native';
import {
  choose,
  control,
  fill,
  openSection,
  press,
  see,
} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMachine} from '../support/machines';
import {givenStaff} from '../support/people';
import {stored} from '../support/server';

async function openMachines() {
  const phone = await launchApp(await givenStaff());
  await openSection('Staff console');
  await press('Machines');
  return phone;
}

async function codesOnSharedSheet({device: {share}}) {
  await waitFor(() => expect(share.files).toHaveLength(1));
  return share.files[0].content.match(/M-LYO-\d+/g);
}

test('staff add a machine and are told its code', async () => {
  await openMachines();
  await press('New machine');
  await fill('Name', 'Rower');
  await choose('Category', 'Cardio');
  await fill('Steps (optional)', 'Strap in.\nPush with your legs.');

  await press('Add machine');

  expect(await see('Added as M-LYO-1')).toBeOnTheScreen();
  expect(await stored('machines', 'M-LYO-1')).toMatchObject({
    name: 'Rower',
    category: 'cardio',
    tips: ['Strap in.', 'Push with your legs.'],
  });
});

test('an edit shows in the list', async () => {
  await givenMachine();
  await openMachines();
  await press(/Leg press/);
  await fill('Name', 'Seated leg press');

  await press('Save machine');

  expect(await control(/Seated leg press/)).toBeVisible();
});

test('a video is previewed before it is saved', async () => {
  await openMachines();
  await press('New machine');
  await fill('Video link (optional)', ' Https://videos.spotwell.test/a.mp4 ');

  await press('Preview video');

  expect(await screen.findByLabelText('Video player')).toHaveAccessibilityValue(
    {text: 'https://videos.spotwell.test/a.mp4'},
  );
});

test('text that is no link gives a field error in place of a preview', async () => {
  await openMachines();
  await press('New machine');
  await fill('Video link (optional)', 'leg-press.mp4');

  await press('Preview video');

  expect(await see(/Paste a whole link/)).toBeVisible();
  expect(screen.queryByLabelText('Video player')).toBeNull();
});

test('a retired machine leaves the list', async () => {
  await givenMachine();
  await openMachines();
  await press(/Leg press/);

  await press('Retire machine');
  await press('Yes, retire');
  await see('This machine is retired');
  await press('Back');

  expect(await see('No machines yet')).toBeVisible();
});

test('a retired machine can be brought back', async () => {
  await givenMachine({retired: true});
  await openMachines();
  await press('Retired');
  await press(/Leg press/);

  await press('Bring back');

  expect(await see('Machine back in use')).toBeOnTheScreen();
});

test('offline, New machine is disabled', async () => {
  const phone = await openMachines();

  phone.setOnline(false);

  expect(await control('New machine')).toBeDisabled();
});

describe('a shared label sheet', () => {
  let phone;

  beforeEach(async () => {
    await givenMachine({name: 'Leg press'});
    await givenMachine({name: 'Rower'});
    await givenMachine({name: 'Stepper', retired: true});
    phone = await openMachines();
  });

  test('of the club holds every machine in use', async () => {
    await press('Share labels');

    expect(await codesOnSharedSheet(phone)).toEqual(['M-LYO-1', 'M-LYO-2']);
  });

  test('of one machine holds only that one', async () => {
    await press(/Rower/);

    await press('Share label');

    expect(await codesOnSharedSheet(phone)).toEqual(['M-LYO-2']);
  });
});
