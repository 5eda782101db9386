import {press, see, tick} from '../support/actions';
import {givenMachine} from '../support/machines';
import {anExercise} from '../support/workoutModels';
import {givenOpenWorkout} from '../support/workouts';

test('the screen stays awake during a workout', async () => {
  const {phone} = await givenOpenWorkout();

  await press('Start');

  await see('Tick each set as you do it.');
  expect(phone.device.keptAwake).toBe(true);
});

test('the screen may sleep once the workout is finished', async () => {
  const {phone} = await givenOpenWorkout({exercises: [anExercise({sets: 1})]});
  await press('Start');
  await tick('Squat, set 1');

  await press('Finish workout');

  await see('Session logged');
  expect(phone.device.keptAwake).toBe(false);
});

test('the screen may sleep while another screen covers the workout', async () => {
  const machine = await givenMachine();
  const {phone} = await givenOpenWorkout({
    exercises: [anExercise({name: machine.name, machineId: machine.id})],
  });
  await press('Start');

  await press('Watch how to do Leg press');

  await see('Add to workout');
  expect(phone.device.keptAwake).toBe(false);
});
