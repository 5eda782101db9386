import {fireEvent, screen} from '@testing-library/react-native';
import {fill, openSection, press, see, seeNo} from '../support/actions';
import {store, stored} from '../support/server';
import {anExercise, manyExercises} from '../support/workoutModels';
import {
  fillExercise,
  givenNewWorkoutForm,
  givenOpenWorkout,
  openWorkout,
  saveWorkout,
  synced,
} from '../support/workouts';

async function storedNames(workout) {
  const {exercises} = await stored('workouts', workout.id);
  return exercises.map(({name}) => name);
}

test('a load typed with a comma is saved and shown as 82.5 kg', async () => {
  await givenNewWorkoutForm();
  await fillExercise(1, {Name: 'Squat', Reps: '10', 'Load (kg)': '82,5'});

  await saveWorkout();

  expect(await see('3 × 10 · 82.5 kg · rest 60 s')).toBeVisible();
});

test('exercises are saved in their new order', async () => {
  const {phone, workout} = await givenOpenWorkout({
    exercises: manyExercises(3),
  });
  await press('Edit workout');

  await press('Move Lift 3 up');
  await press('Move Lift 1 down');
  await saveWorkout();

  await synced(phone);
  expect(await storedNames(workout)).toEqual(['Lift 3', 'Lift 1', 'Lift 2']);
});

test('a removed exercise is left out', async () => {
  const {phone, workout} = await givenOpenWorkout({
    exercises: manyExercises(2),
  });
  await press('Edit workout');

  await press('Lift 1');
  await press('Remove Lift 1');
  await saveWorkout();

  await synced(phone);
  expect(await storedNames(workout)).toEqual(['Lift 2']);
});

test('at 30 exercises the limit takes the place of Add exercise', async () => {
  await givenOpenWorkout({exercises: manyExercises(30)});

  await press('Edit workout');

  expect(await see('A workout holds at most 30 exercises.')).toBeVisible();
  await seeNo('Add exercise');
});

test('a keystroke re-renders one exercise of 30', async () => {
  await givenOpenWorkout({exercises: manyExercises(30)});
  await press('Edit workout');
  await see('Save workout');
  fireEvent.press(await see('Lift 12'));
  const reps = await screen.findByLabelText('Reps, exercise 12');
  // React gives an element a new props object each time that it renders.
  const titleProps = () =>
    screen.getAllByText(/^Lift \d+$/).map(title => title.props);
  const before = titleProps();

  fireEvent.changeText(reps, '8');

  const rendered = titleProps().filter(props => !before.includes(props));
  expect(before).toHaveLength(30);
  expect(rendered.map(({children}) => children)).toEqual(['Lift 12']);
});

test('three exercises come back as a draft after the app is killed', async () => {
  const phone = await givenNewWorkoutForm();
  await fillExercise(1, {Name: 'Squat', Reps: '10'});
  await press('Add exercise');
  await fillExercise(2, {Name: 'Lunge', Reps: '12'});
  await press('Add exercise');
  await fillExercise(3, {Name: 'Plank', 'Duration (s)': '45'});

  await phone.restart();
  await openWorkout('Draft');

  expect(await see('3 × 10 · rest 60 s')).toBeVisible();
  expect(await see('3 × 12 · rest 60 s')).toBeVisible();
  expect(await see('3 × 45 s · rest 60 s')).toBeVisible();
});

test('the draft of an edit is saved over its own workout', async () => {
  const {phone, workout} = await givenOpenWorkout();
  await press('Edit workout');
  await fill('Workout name', 'Heavy legs');
  const restarted = await phone.restart();

  await openWorkout('Draft');
  await saveWorkout();

  await synced(restarted);
  expect(await stored('workouts', workout.id)).toMatchObject({
    name: 'Heavy legs',
  });
});

describe('a draft whose workout has changed since', () => {
  const squat = anExercise();

  /** The draft, which renames Leg day to Heavy legs, is open again. */
  async function givenDraftBehind(changes) {
    const {phone, workout} = await givenOpenWorkout({exercises: [squat]});
    await press('Edit workout');
    await fill('Workout name', 'Heavy legs');
    const restarted = await phone.restart();
    await openSection('Workouts');
    const updatedAt = Date.now();
    await store('workouts', {...workout, ...changes, updatedAt});
    await restarted.hasSaved(`"updatedAt":${updatedAt}`);
    await press('Draft');
    return {phone: restarted, workout};
  }

  test('is saved along with an exercise that was added', async () => {
    const {phone, workout} = await givenDraftBehind({
      exercises: [squat, anExercise({name: 'Leg press'})],
    });

    await saveWorkout();

    await synced(phone);
    expect(await stored('workouts', workout.id)).toMatchObject({
      name: 'Heavy legs',
      exercises: [{name: 'Squat'}, {name: 'Leg press'}],
    });
  });

  test('replaces any other change once the member agrees', async () => {
    const {phone, workout} = await givenDraftBehind({name: 'Light legs'});

    await press('Save workout');
    await press('Replace it');

    await see('Workout saved');
    await synced(phone);
    expect((await stored('workouts', workout.id)).name).toBe('Heavy legs');
  });

  test('loses neither version when the member declines', async () => {
    const {workout} = await givenDraftBehind({name: 'Light legs'});

    await press('Save workout');
    await press('Keep editing');

    expect(await screen.findByDisplayValue('Heavy legs')).toBeVisible();
    expect((await stored('workouts', workout.id)).name).toBe('Light legs');
  });
});

test('saving leaves no draft', async () => {
  await givenNewWorkoutForm();
  await fillExercise(1, {Name: 'Squat', Reps: '10'});

  await saveWorkout();
  await press('Back');

  expect(await see('New workout')).toBeVisible();
  await seeNo('Draft');
});

test('discarding leaves no draft', async () => {
  const phone = await givenNewWorkoutForm();

  await press('Back');
  await press('Discard');
  await seeNo('Save workout');
  await phone.restart();
  await openSection('Workouts');

  expect(await see('Create your first workout')).toBeVisible();
  await seeNo('Draft');
});
