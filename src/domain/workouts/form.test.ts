import {aWorkout} from '../../../__tests__/support/workoutModels';
import {fieldErrors} from '../fieldErrors';
import {
  blankExercise,
  blankWorkout,
  exerciseSchema,
  workoutSchema,
  workoutValues,
} from './form';

const typed = fields => ({
  ...blankExercise(),
  name: 'Squat',
  reps: '10',
  ...fields,
});

test.each(['82,5', '82.5', ' 82.50 '])(
  'a load typed as "%s" is 82.5 kg',
  loadKg => {
    expect(exerciseSchema.validateSync(typed({loadKg})).loadKg).toBe(82.5);
  },
);

test('a blank rest is no rest', () => {
  expect(exerciseSchema.validateSync(typed({restSec: ''})).restSec).toBe(0);
});

describe.each([
  ['sets', 1, 20],
  ['reps', 1, 100],
  ['loadKg', 0, 500],
  ['durationSec', 0, 7200],
  ['restSec', 0, 600],
])('%s', (field, min, max) => {
  const errorsFor = value =>
    fieldErrors(exerciseSchema, typed({[field]: String(value)}));

  test.each([min, max])('may be %s', value => {
    expect(errorsFor(value)).toEqual({});
  });

  test.each([min - 1, max + 1, 'ten'])(
    'of %s gets an error that names the range',
    value => {
      expect(errorsFor(value)).toEqual({
        [field]: expect.stringContaining(`from ${min} to ${max}`),
      });
    },
  );
});

test.each(['', '0'])(
  'without reps, a duration of "%s" is not enough',
  durationSec => {
    expect(fieldErrors(exerciseSchema, typed({reps: '', durationSec}))).toEqual(
      {
        reps: 'Enter reps or a duration.',
      },
    );
  },
);

test.each([
  ['name', 'Give the workout a name.', ' '],
  ['name', 'Use at most 60 characters.', 'x'.repeat(61)],
  ['notes', 'Use at most 500 characters.', 'x'.repeat(501)],
  [
    'exercises',
    'A workout holds at most 30 exercises.',
    Array(31).fill(typed()),
  ],
])('%s: %s', (field, message, value) => {
  const values = {
    ...blankWorkout(),
    name: 'Leg day',
    exercises: [],
    [field]: value,
  };

  expect(fieldErrors(workoutSchema, values)).toEqual({[field]: message});
});

test('a workout comes out of the form as it went in', () => {
  const workout = aWorkout();

  expect(workout).toMatchObject(workoutSchema.cast(workoutValues(workout)));
});
