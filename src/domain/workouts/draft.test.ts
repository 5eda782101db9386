import {anExercise, aWorkout} from '../../../__tests__/support/workoutModels';
import {hasChangedSince, withAddedExercises} from './draft';
import {workoutValues} from './form';

const [squat, lunge, legPress] = ['Squat', 'Lunge', 'Leg press'].map(name =>
  anExercise({name}),
);
const workoutOf = (...exercises) => aWorkout({id: 'legs', exercises});

/** Swaps the squat for a lunge. */
const draft = {
  id: 'legs',
  base: workoutValues(workoutOf(squat)),
  values: workoutValues(workoutOf(lunge)),
};

test('a draft gains what was added since, but not what it removed', () => {
  const {values} = withAddedExercises(draft, workoutOf(squat, legPress));

  expect(values.exercises).toMatchObject([
    {name: 'Lunge'},
    {name: 'Leg press'},
  ]);
});

test('an exercise that the draft took in is no longer a change', () => {
  const saved = workoutOf(squat, legPress);

  const {base} = withAddedExercises(draft, saved);

  expect(hasChangedSince(base, saved)).toBe(false);
});

test.each([
  ['a new name', {name: 'Heavy legs'}],
  ['new notes', {notes: 'Slowly'}],
  ['a new load', {exercises: [{...squat, loadKg: 90}]}],
  ['a removed exercise', {exercises: []}],
])('%s is a change', (_, changes) => {
  expect(hasChangedSince(draft.base, {...workoutOf(squat), ...changes})).toBe(
    true,
  );
});

test('fields in another order are no change', () => {
  const reordered = Object.fromEntries(Object.entries(squat).reverse());

  expect(hasChangedSince(draft.base, workoutOf(reordered))).toBe(false);
});
