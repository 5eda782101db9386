import {DAY} from '../../src/domain/time';
import {choose, fill, press, see, tick} from '../support/actions';
import {givenMachine} from '../support/machines';
import {allStored, store, stored} from '../support/server';
import {aLog, anExercise, manyExercises} from '../support/workoutModels';
import {
  fillExercise,
  givenNewWorkoutForm,
  givenOpenWorkout,
  saveWorkout,
  synced,
} from '../support/workouts';

/** Leg day is open, and starts on the leg press. */
async function givenLegPressWorkout(otherExercises = []) {
  const machine = await givenMachine();
  const legPress = anExercise({name: machine.name, machineId: machine.id});
  const given = await givenOpenWorkout({
    exercises: [legPress, ...otherExercises],
  });
  return {...given, machine, legPress};
}

const openLegPress = () => press('Watch how to do Leg press');

async function startAddingLegPress() {
  await openLegPress();
  await press('Add to workout');
  await fill('Reps, Leg press', '15');
}

test('a machine picked from the list names and links the exercise', async () => {
  const machine = await givenMachine();
  const phone = await givenNewWorkoutForm();

  await choose('Pick from the machines, exercise 1', 'Leg press');
  await fillExercise(1, {Reps: '10'});
  await saveWorkout();

  await synced(phone);
  expect(await allStored('workouts')).toMatchObject([
    {exercises: [{name: 'Leg press', machineId: machine.id}]},
  ]);
});

test('Add to workout puts the machine at the end of an existing workout', async () => {
  const {phone, workout, machine} = await givenLegPressWorkout();
  await startAddingLegPress();

  await press('Add exercise');

  await synced(phone);
  expect((await stored('workouts', workout.id)).exercises).toMatchObject([
    {reps: 10},
    {reps: 15, machineId: machine.id},
  ]);
});

test('Add to workout can start a new workout', async () => {
  const {phone} = await givenLegPressWorkout();
  await startAddingLegPress();

  await choose('Workout', 'A new workout');
  await fill('Workout name', 'Machines only');
  await press('Add exercise');

  await synced(phone);
  const names = (await allStored('workouts')).map(({name}) => name);
  expect(names.sort()).toEqual(['Leg day', 'Machines only']);
});

test('Add to workout refuses a 31st exercise', async () => {
  await givenLegPressWorkout(manyExercises(29));
  await startAddingLegPress();

  await press('Add exercise');

  expect(await see('A workout holds at most 30 exercises.')).toBeVisible();
});

test('a machine shows the latest session that used it', async () => {
  const {workout, legPress} = await givenLegPressWorkout();
  const log = (daysAgo, exercise) =>
    store(
      'workoutLogs',
      aLog({...workout, exercises: [exercise]}, Date.now() - daysAgo * DAY),
    );
  await log(9, {...legPress, loadKg: 70});
  await log(5, {...legPress, loadKg: 75});
  await log(1, anExercise());

  await openLegPress();

  expect(await see('2 × 10 · 75 kg')).toBeVisible();
});

test('offline, a machine shows what was just lifted on it', async () => {
  const {phone, machine} = await givenLegPressWorkout();
  await phone.hasSaved(machine.safety);
  phone.setOnline(false);
  await press('Start');
  await tick('Leg press, set 1');
  await fill('Load (kg), Leg press, set 2', '85');
  await tick('Leg press, set 2');
  await press('Finish workout');
  await see('Latest sessions');

  await openLegPress();

  expect(await see('1 × 10 · 80 kg, then 1 × 10 · 85 kg')).toBeVisible();
});
