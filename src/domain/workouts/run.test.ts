import {anExercise, aWorkout} from '../../../__tests__/support/workoutModels';
import {adjustSet, logOfRun, startRun, tickSet, untickSet} from './run';

function givenRun(details) {
  const run = startRun(
    aWorkout({exercises: [anExercise(details)]}),
    'run',
    1000,
  );
  return {run, exercise: run.exercises[0]};
}

const column = (run, measure) => run.exercises[0].sets.map(set => set[measure]);

test('a new load holds for the later sets that are not done', () => {
  const {run, exercise} = givenRun({sets: 4, loadKg: 80});
  const lastDone = tickSet(run, exercise, 3, 2000);

  const adjusted = adjustSet(lastDone, exercise, 1, 'loadKg', '85');

  expect(column(adjusted, 'loadKg')).toEqual(['80', '85', '85', '80']);
});

test('new reps hold for their own set only', () => {
  const {run, exercise} = givenRun({sets: 2, reps: 10});

  expect(column(adjustSet(run, exercise, 0, 'reps', '8'), 'reps')).toEqual([
    '8',
    '10',
  ]);
});

test.each([
  ['the last set of the workout', {sets: 1}],
  ['a set that has no rest', {restSec: 0}],
])('no timer follows %s', (_, details) => {
  const {run, exercise} = givenRun(details);

  expect(tickSet(run, exercise, 0, 2000).rest).toBeNull();
});

test('unticking a set undoes the tick and its rest', () => {
  const {run, exercise} = givenRun();

  expect(untickSet(tickSet(run, exercise, 0, 2000), exercise, 0)).toEqual(run);
});

test('a timed exercise asks for its duration alone', () => {
  const {exercise} = givenRun({reps: null, loadKg: null, durationSec: 45});

  expect(exercise.measures).toEqual(['durationSec']);
});

test('the log is dated by the last set', () => {
  const {run, exercise} = givenRun();

  const log = logOfRun(tickSet(run, exercise, 0, 7000), 'owner');

  expect(log).toMatchObject({startedAt: 1000, doneAt: 7000});
});
