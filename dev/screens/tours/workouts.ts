import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function buildAFirstWorkout(phone: Phone): Promise<void> {
  await phone.signIn(logins.friend.email);
  await phone.openSection('Workouts');
  await phone.shot('workouts-empty');
  await phone.press('New workout');
  await phone.press('Save workout');
  await phone.shot('workout-editor-errors');
  await phone.fill('Workout name', 'Full body');
  await phone.press('Pick from the machines, exercise 1');
  await phone.shot('workout-machine-sheet');
  await phone.press('Chest press');
  await phone.fill('Reps, exercise 1', '10');
  await phone.fill('Load (kg), exercise 1', '32,5');
  await phone.page.reload();
  await phone.openSection('Workouts');
  await phone.press(/Draft/);
  await phone.shot('workout-draft');
  await phone.setOffline(true);
  await phone.press('Save workout');
  await phone.see('Waiting to sync');
  await phone.shot('workout-offline');
  await phone.press('Back');
  await phone.openSection('Sign out');
  await phone.shot('workout-sign-out-warning');
  await phone.press('Sign out anyway');
  await phone.see('Welcome back');
  await phone.setOffline(false);
}

async function doAWorkout(phone: Phone): Promise<void> {
  await phone.press('Start');
  await phone.press('Leg press, set 1');
  await phone.fill('Load (kg), Leg press, set 2', '85');
  await phone.shot('workout-player');
  await phone.press('Back');
  await phone.press('Back');
  await phone.shot('workouts');
  await phone.press(/In progress/);
  await phone.press('Leg press, set 2');
  await phone.press('Finish workout');
  await phone.press('Yes, finish');
}

export default async function (phone: Phone): Promise<void> {
  await buildAFirstWorkout(phone);

  await phone.signIn(logins.member.email);
  await phone.openSection('Workouts');
  await phone.press(/Upper body/);
  await phone.press('Edit workout');
  await phone.shot('workout-editor');
  await phone.press('Back');
  await phone.press('Watch how to do Seated row');
  await phone.press('Add to workout');
  await phone.shot('workout-add-machine');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('Back');

  await phone.press(/Leg day/);
  await phone.shot('workout');
  await doAWorkout(phone);
  await phone.press('History');
  await phone.shot('workout-history');
  await phone.press(/Leg day/);
  await phone.shot('workout-log');
}
