import {screen} from '@testing-library/react-native';
import {press, see} from '../support/actions';
import {allStored} from '../support/server';
import {
  fillExercise,
  givenNewWorkoutForm,
  saveWorkout,
  synced,
} from '../support/workouts';

test('an exercise with neither reps nor duration blocks saving with a field error', async () => {
  await givenNewWorkoutForm();
  await fillExercise(1, {Name: 'Plank'});

  await press('Save workout');

  expect(await see('Enter reps or a duration.')).toBeVisible();
  expect(
    screen.getByHintText('Enter reps or a duration.'),
  ).toHaveAccessibleName('Reps, exercise 1');
  expect(await allStored('workouts')).toEqual([]);
});

test('the blocked workout saves once the exercise has a duration', async () => {
  const phone = await givenNewWorkoutForm();
  await fillExercise(1, {Name: 'Plank'});
  await press('Save workout');
  await see('Enter reps or a duration.');

  await fillExercise(1, {'Duration (s)': '45'});
  await saveWorkout();

  await synced(phone);
  expect(await allStored('workouts')).toMatchObject([
    {
      name: 'Leg day',
      exercises: [{name: 'Plank', reps: null, durationSec: 45}],
    },
  ]);
});
