import {screen} from '@testing-library/react-native';
import {SECOND} from '../../src/domain/time';
import {control, fill, press, see, seeNo, tick} from '../support/actions';
import {allStored} from '../support/server';
import {anExercise} from '../support/workoutModels';
import {givenOpenWorkout, openWorkout, synced} from '../support/workouts';

/** Leg day under way, with no signal. */
async function givenStartedWorkout(details) {
  const {phone} = await givenOpenWorkout(details);
  phone.setOnline(false);
  await press('Start');
  return phone;
}

async function loggedSets(phone) {
  await see('Session logged');
  phone.setOnline(true);
  await synced(phone);
  const logs = await allStored('workoutLogs');
  return logs.flatMap(log => log.exercises).flatMap(({sets}) => sets);
}

test('finishing logs what was lifted', async () => {
  const phone = await givenStartedWorkout();
  await tick('Squat, set 1');
  await fill('Reps, Squat, set 2', '8');
  await fill('Load (kg), Squat, set 2', '82,5');
  await tick('Squat, set 2');

  await press('Finish workout');

  expect(await loggedSets(phone)).toEqual([
    {reps: 10, loadKg: 80, durationSec: null},
    {reps: 8, loadKg: 82.5, durationSec: null},
  ]);
});

test('finishing early logs only the ticked sets', async () => {
  const phone = await givenStartedWorkout();
  await tick('Squat, set 1');

  await press('Finish workout');
  await press('Yes, finish');

  expect(await loggedSets(phone)).toHaveLength(1);
});

test('a set with a load out of range cannot be ticked', async () => {
  await givenStartedWorkout({exercises: [anExercise({sets: 1})]});

  await fill('Load (kg), Squat, set 1', '800');

  expect(await see(/Enter a number from 0 to 500/)).toBeVisible();
  expect(await control('Squat, set 1')).toBeDisabled();
});

test('the next exercise opens when one is done', async () => {
  await givenStartedWorkout({
    exercises: [anExercise({sets: 1}), anExercise({name: 'Lunge'})],
  });

  await tick('Squat, set 1');

  expect(await control('Lunge, set 1')).toBeVisible();
});

test('ticks and loads survive a restart', async () => {
  const phone = await givenStartedWorkout();
  await tick('Squat, set 1');
  await fill('Load (kg), Squat, set 2', '85');

  await phone.restart();
  await openWorkout('In progress');

  expect(await control('Squat, set 1')).toBeChecked();
  expect(screen.getByLabelText('Load (kg), Squat, set 2')).toHaveDisplayValue(
    '85',
  );
});

test('a discarded session logs nothing', async () => {
  await givenStartedWorkout();
  await tick('Squat, set 1');

  await press('Discard session');
  await press('Yes, discard');

  expect(await control('Start')).toBeVisible();
  expect(await see('No sessions logged yet')).toBeVisible();
});

describe('the rest timer', () => {
  let clock;
  afterEach(() => clock.mockRestore());

  /** Time passes while no timer runs, as on a locked phone. */
  const lockFor = seconds =>
    clock.mockReturnValue(Date.now() + seconds * SECOND);

  async function givenRestOf90Seconds() {
    const phone = await givenStartedWorkout();
    const now = Date.now();
    clock = jest.spyOn(Date, 'now').mockReturnValue(now);
    await tick('Squat, set 1');
    await see('1:30');
    return phone;
  }

  test('has 30 s left after the phone was locked for 60 s', async () => {
    await givenRestOf90Seconds();

    lockFor(60);

    expect(await see('0:30')).toBeVisible();
  });

  test('is over after a longer lock', async () => {
    await givenRestOf90Seconds();

    lockFor(300);

    expect(await see(/^Rest is over/)).toBeVisible();
  });

  test('keeps running through a restart', async () => {
    const phone = await givenRestOf90Seconds();

    lockFor(45);
    await phone.restart();
    await openWorkout('In progress');

    expect(await see('0:45')).toBeVisible();
  });

  test('can be made longer', async () => {
    await givenRestOf90Seconds();

    await press('Rest 15 seconds longer');

    expect(await see('1:45')).toBeVisible();
  });

  test('can be skipped', async () => {
    await givenRestOf90Seconds();

    await press('Skip the rest');

    await seeNo('Rest left');
  });
});
