import {aWorkout} from '../../../__tests__/support/workoutModels';
import {nextVersion} from './workout';

const fifty = Array.from({length: 50}, () => aWorkout());

test('an edit on a slow clock still beats the version that it was made on', () => {
  const workout = aWorkout({updatedAt: 5000});

  expect(nextVersion(workout, [workout], 'owner', 4000).updatedAt).toBe(5001);
});

test('a 51st workout is refused', () => {
  expect(() => nextVersion(aWorkout(), fifty, 'owner', 2000)).toThrow(
    'You can keep 50 workouts.',
  );
});

test('one of 50 workouts can still be edited', () => {
  expect(nextVersion(fifty[0], fifty, 'owner', 2000).updatedAt).toBe(2000);
});
