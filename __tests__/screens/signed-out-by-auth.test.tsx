import {waitFor} from '@testing-library/react-native';
import {openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {givenSession} from '../support/sessions';
import {queueKeyOf} from '../support/workouts';

let member, phone, device;

beforeEach(async () => {
  member = await givenMember();
  phone = await launchApp(member);
  device = phone.device;
  await phone.hasSaved('Martin');
});

async function reopenSignedOut() {
  await phone.quit();
  await launchApp(null, {device});
  await see('Welcome back');
  await waitFor(() =>
    expect(device.storage.items.has('last-account')).toBe(false),
  );
}

describe('a sign-in that ended while the app was closed', () => {
  test('leaves no saved data', async () => {
    await reopenSignedOut();

    expect([...device.storage.items.values()].join()).not.toContain('Martin');
  });

  test('leaves no reminder', async () => {
    await member.book(await givenSession());
    await openSection('Profile');
    await press('Class reminders');
    await waitFor(() => expect(device.reminders.scheduled.size).not.toBe(0));

    await reopenSignedOut();

    expect(device.reminders.scheduled.size).toBe(0);
  });

  test('keeps unsynced workout edits', async () => {
    device.storage.items.set(queueKeyOf(member), 'Heavy legs');

    await reopenSignedOut();

    expect(device.storage.items.get(queueKeyOf(member))).toBe('Heavy legs');
  });
});
