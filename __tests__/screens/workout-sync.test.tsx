import {waitFor} from '@testing-library/react-native';
import {openSection, press, see, seeNo} from '../support/actions';
import {launchApp} from '../support/app';
import {
  givenOfflineEdit,
  reopenOnline,
  storedName,
} from '../support/offlineWorkouts';
import {allStored, server, store} from '../support/server';
import {
  givenOpenWorkout,
  openWorkout,
  queueKeyOf,
  renameWorkout,
  synced,
} from '../support/workouts';

async function deleteWorkout() {
  await press('Delete workout');
  await press('Yes, delete');
  await see('Create your first workout');
}

describe('offline', () => {
  test('an edit still shows as waiting after a restart', async () => {
    const {phone} = await givenOfflineEdit();

    await phone.restart();
    await openSection('Workouts');

    expect(await see('Heavy legs')).toBeVisible();
    expect(await see('Waiting to sync')).toBeVisible();
  });

  test('after a restart and a reconnect, an edit and a log are synced once', async () => {
    const {phone} = await givenOfflineEdit();
    await press('Log session');
    const restarted = await phone.restart();
    await see('Offline');

    restarted.setOnline(true);

    await synced(restarted);
    expect(await allStored('workouts')).toMatchObject([{name: 'Heavy legs'}]);
    expect(await allStored('workoutLogs')).toHaveLength(1);
  });

  test('an edit that synced in the background is still there offline', async () => {
    const {member, phone} = await givenOfflineEdit();
    await phone.quit();
    const reopened = await reopenOnline(member, phone);

    reopened.setOnline(false);
    await openSection('Workouts');

    expect(await see('Heavy legs')).toBeVisible();
  });

  test('a connection that drops in mid-replay loses nothing', async () => {
    const {phone, workout} = await givenOfflineEdit();
    await press('Log session');
    phone.setOnline(true);
    phone.setOnline(false);
    await waitFor(async () =>
      expect(await storedName(workout)).toBe('Heavy legs'),
    );
    expect(await allStored('workoutLogs')).toEqual([]);

    phone.setOnline(true);

    await synced(phone);
    expect(await allStored('workoutLogs')).toHaveLength(1);
  });

  test('a log and a deletion succeed when they are replayed', async () => {
    const {member, phone} = await givenOpenWorkout();
    const {items} = phone.device.storage;
    phone.setOnline(false);
    await press('Log session');
    await deleteWorkout();
    await phone.quit();
    const queue = items.get(queueKeyOf(member));
    await (await reopenOnline(member, phone)).quit();

    items.set(queueKeyOf(member), queue);
    await reopenOnline(member, phone);

    expect(await allStored('workouts')).toMatchObject([
      {deleted: true, name: '', exercises: []},
    ]);
    expect(await allStored('workoutLogs')).toHaveLength(1);
  });
});

describe('two phones', () => {
  /** Both are closed and offline. The second has made the later change. */
  async function givenRivalEdits(laterChange) {
    const {member, workout, phone: earlier} = await givenOfflineEdit();
    await earlier.quit();
    const later = await launchApp(member);
    await openWorkout('Leg day');
    later.setOnline(false);
    await laterChange();
    await later.quit();
    return {member, workout, phones: {earlier, later}};
  }

  test.each([
    ['earlier', 'later'],
    ['later', 'earlier'],
  ])(
    'the later edit wins when the %s syncs before the %s',
    async (first, last) => {
      const {member, workout, phones} = await givenRivalEdits(() =>
        renameWorkout('Light legs'),
      );

      await (await reopenOnline(member, phones[first])).quit();
      await reopenOnline(member, phones[last]);
      await openSection('Workouts');

      expect(await storedName(workout)).toBe('Light legs');
      expect(await see('Light legs')).toBeVisible();
    },
  );

  test('an earlier edit does not bring back a deleted workout', async () => {
    const {member, phones} = await givenRivalEdits(deleteWorkout);

    await (await reopenOnline(member, phones.later)).quit();
    await reopenOnline(member, phones.earlier);
    await openSection('Workouts');

    expect(await see('Create your first workout')).toBeVisible();
  });
});

describe('a write that the rules refuse', () => {
  const REFUSAL = /Heavy legs couldn't be saved to your account/;

  async function givenRefusedEditThenALog() {
    const given = await givenOfflineEdit();
    await press('Log session');
    await server.db
      .doc(`workouts/${given.workout.id}`)
      .update({userId: 'another'});
    given.phone.setOnline(true);
    await see(REFUSAL);
    return given;
  }

  test("shows inline and keeps the member's text, also after a restart", async () => {
    const {phone} = await givenRefusedEditThenALog();

    await phone.restart();
    await openSection('Workouts');

    expect(await see(REFUSAL)).toBeVisible();
    expect(await see('Heavy legs')).toBeVisible();
  });

  test('does not block the queue', async () => {
    await givenRefusedEditThenALog();

    await waitFor(async () =>
      expect(await allStored('workoutLogs')).toHaveLength(1),
    );
  });

  test('can be tried again', async () => {
    const {phone, workout} = await givenRefusedEditThenALog();
    await store('workouts', workout);

    await press('Try again');

    await synced(phone);
    expect(await storedName(workout)).toBe('Heavy legs');
  });

  test('can be discarded', async () => {
    const {phone} = await givenRefusedEditThenALog();

    await press('Discard change');
    await press('Yes, discard');

    await synced(phone);
    await seeNo(REFUSAL);
  });
});
