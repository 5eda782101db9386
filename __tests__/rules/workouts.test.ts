import {tombstoneOf} from '../../src/domain/workouts/workout';
import {testAccess} from '../support/accessMatrix';
import {
  as,
  expectAllowed,
  expectDenied,
  givenDocuments,
} from '../support/rules';
import {
  aLog,
  anExercise,
  aWorkout,
  manyExercises,
} from '../support/workoutModels';

const workout = aWorkout({id: 'legs', updatedAt: 1000});
const log = {...aLog(workout), id: 'monday'};
const largest = {
  name: 'x'.repeat(60),
  notes: 'x'.repeat(500),
  exercises: Array(30).fill(
    anExercise({
      machineId: 'M-LYO-1',
      sets: 20,
      reps: 100,
      loadKg: 499.5,
      durationSec: 7200,
      restSec: 600,
    }),
  ),
};

const saveWorkout = (changes, who = 'owner') =>
  as(who)
    .doc('workouts/legs')
    .set({...workout, ...changes});
const saveLog = (changes, who = 'owner') =>
  as(who)
    .doc('workoutLogs/monday')
    .set({...log, ...changes});
const withExercise = changes => ({exercises: [anExercise(changes)]});
const withSecond = changes => ({
  exercises: [anExercise(), anExercise(changes)],
});
const withSets = sets => ({exercises: [{...log.exercises[0], sets}]});
const [set] = log.exercises[0].sets;

testAccess('workouts', {
  document: workout,
  listBy: 'userId',
  change: {name: 'Heavy legs', updatedAt: 2000},
  may: {get: ['owner'], list: ['owner'], create: ['owner'], update: ['owner']},
});

testAccess('workoutLogs', {
  document: log,
  listBy: 'userId',
  // The owner's "update" is a replay, which changes nothing.
  may: {
    get: ['owner'],
    list: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
});

test.each([
  ['every limit reached', largest],
  ['no exercises yet', {exercises: []}],
  [
    'a timed exercise',
    withExercise({reps: null, loadKg: null, durationSec: 45}),
  ],
  ['nothing left after its deletion', tombstoneOf(workout)],
])('a workout may have %s', async (_, changes) => {
  await expectAllowed(saveWorkout(changes));
});

test.each([
  ['an unknown field', {premium: true}],
  ['another id', {id: 'arms'}],
  ['a blank name', {name: ' '}],
  ['a name of 61 characters', {name: 'x'.repeat(61)}],
  ['notes of 501 characters', {notes: 'x'.repeat(501)}],
  ['a time that is text', {updatedAt: 'today'}],
  ['exercises that are text', {exercises: 'Squat'}],
  ['31 exercises', {exercises: manyExercises(31)}],
  ['an exercise with an unknown field', withExercise({tempo: 3})],
  ['an exercise with no name', withExercise({name: ''})],
  ['21 sets', withExercise({sets: 21})],
  ['101 reps', withExercise({reps: 101})],
  ['a load of 501 kg', withExercise({loadKg: 501})],
  ['a duration of 7201 s', withExercise({durationSec: 7201})],
  ['a rest of 601 s', withExercise({restSec: 601})],
  ['neither reps nor a duration', withExercise({reps: null})],
  ['a long field name in a later exercise', withSecond({['x'.repeat(500)]: 1})],
  ['a list inside a later exercise', withSecond({sets: [1]})],
  ['a map inside a later exercise', withSecond({sets: {count: 1}})],
  ['a later exercise that is text', {exercises: [anExercise(), 'Squat']}],
])('a workout may not have %s', async (_, changes) => {
  await expectDenied(saveWorkout(changes));
});

test('an oversized exercise is refused in each of the 30 places', async () => {
  const oversized = anExercise({name: 'x'.repeat(500)});

  for (const place of largest.exercises.keys()) {
    await expectDenied(
      saveWorkout({exercises: largest.exercises.with(place, oversized)}),
    );
  }
});

// An update is the costliest write, and so the nearest to the limit on expressions.
test('the largest workout may replace an earlier one', async () => {
  await givenDocuments({'workouts/legs': workout});

  await expectAllowed(saveWorkout({...largest, updatedAt: 2000}));
});

test('an earlier edit may not replace a later one', async () => {
  await givenDocuments({'workouts/legs': workout});

  await expectDenied(saveWorkout({updatedAt: 999}));
});

test("a member may not take over another's workout", async () => {
  await givenDocuments({'workouts/legs': workout});

  await expectDenied(
    saveWorkout({userId: 'otherMember', updatedAt: 2000}, 'otherMember'),
  );
});

test('a member may not hand a workout to another', async () => {
  await givenDocuments({'workouts/legs': workout});

  await expectDenied(saveWorkout({userId: 'otherMember', updatedAt: 2000}));
});

test.each([
  ['a workout', saveWorkout],
  ['a log', saveLog],
])('a deleted account may not write %s', async (_, save) => {
  await expectDenied(save({userId: 'deleted'}, 'deleted'));
});

test('a log may hold the largest workout', async () => {
  await expectAllowed(saveLog({...aLog(aWorkout(largest)), id: log.id}));
});

test.each([
  ['an unknown field', {points: 10}],
  ['a name of 61 characters', {workoutName: 'x'.repeat(61)}],
  ['a time that is text', {doneAt: 'today'}],
  ['31 exercises', {exercises: Array(31).fill(log.exercises[0])}],
  ['31 machines', {machineIds: Array(31).fill('M-LYO-1')}],
  ['21 sets', withSets(Array(21).fill(set))],
  ['a load of 501 kg', withSets([{...set, loadKg: 501}])],
])('a log may not have %s', async (_, changes) => {
  await expectDenied(saveLog(changes));
});

test('a log may not be changed', async () => {
  await givenDocuments({'workoutLogs/monday': log});

  await expectDenied(saveLog({doneAt: 1}));
});

test('deleting a log that is already gone succeeds', async () => {
  await expectAllowed(as('owner').doc('workoutLogs/gone').delete());
});
