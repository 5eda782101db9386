import {waitFor} from '@testing-library/react-native';
import {openSection, press, see, seeNo} from '../support/actions';
import {launchApp} from '../support/app';
import {leaveApp, returnToApp} from '../support/appState';
import {
  givenOfflineEdit,
  reopenOnline,
  storedName,
} from '../support/offlineWorkouts';
import {givenMember} from '../support/people';
import {givenOpenWorkout, queueKeyOf, renameWorkout} from '../support/workouts';

describe("the phone's storage", () => {
  test('when a write fails, the member is warned and the edit still syncs', async () => {
    const {phone, workout} = await givenOpenWorkout();
    phone.setOnline(false);
    phone.device.storage.failWrites();
    await renameWorkout('Heavy legs');
    await see(/couldn't store your latest changes/);

    phone.setOnline(true);

    await seeNo(/couldn't store your latest changes/);
    expect(await storedName(workout)).toBe('Heavy legs');
  });

  test('a failed write is made good on return to the app', async () => {
    const {member, phone} = await givenOpenWorkout();
    const {storage} = phone.device;
    phone.setOnline(false);
    storage.failWrites();
    await renameWorkout('Heavy legs');
    leaveApp();

    storage.failWrites(false);
    returnToApp();

    await waitFor(() =>
      expect(storage.items.get(queueKeyOf(member))).toContain('Heavy legs'),
    );
  });

  test('when it is damaged, the app opens and syncs what can be read', async () => {
    const {member, phone, workout} = await givenOfflineEdit();
    const {items} = phone.device.storage;
    await press('Log session');
    await phone.quit();
    items.set(queueKeyOf(member), items.get(queueKeyOf(member)).slice(0, -20));
    items.set(
      `account/${member.id}/workout-drafts`,
      '{"version":1,"entry":{"id":"new"}}',
    );
    items.set(`account/${member.id}/workout-runs`, '{"version":1}');

    await reopenOnline(member, phone);
    await openSection('Workouts');

    expect(await see('Heavy legs')).toBeVisible();
    expect(await storedName(workout)).toBe('Heavy legs');
  });
});

describe('accounts', () => {
  async function askToSignOut() {
    await press('Back');
    await openSection('Sign out');
  }

  test('signing out warns of what has not synced', async () => {
    await givenOfflineEdit();

    await askToSignOut();

    expect(
      await see(/^1 unsynced workout change will be removed/),
    ).toBeVisible();
  });

  test('signing out anyway takes the queue off the phone', async () => {
    const {member, phone} = await givenOfflineEdit();
    await askToSignOut();

    await press('Sign out anyway');

    await waitFor(() =>
      expect(phone.device.storage.items.has(queueKeyOf(member))).toBe(false),
    );
  });

  test("another account on the phone does not get the first one's edits", async () => {
    const {phone, workout} = await givenOfflineEdit();
    await phone.quit();
    phone.device.network.setOnline(true);

    await launchApp(await givenMember(), {device: phone.device});
    await openSection('Workouts');

    expect(await see('Create your first workout')).toBeVisible();
    expect(await storedName(workout)).toBe('Leg day');
  });
});
