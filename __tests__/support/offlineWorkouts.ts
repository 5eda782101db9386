import {launchApp} from './app';
import {stored} from './server';
import {givenOpenWorkout, renameWorkout, synced} from './workouts';

export const storedName = async ({id}) => (await stored('workouts', id)).name;

/** Leg day has been renamed Heavy legs, with no signal. */
export async function givenOfflineEdit() {
  const given = await givenOpenWorkout();
  given.phone.setOnline(false);
  await renameWorkout('Heavy legs');
  return given;
}

export async function reopenOnline(member, {device}) {
  device.network.setOnline(true);
  const phone = await launchApp(member, {device});
  await synced(phone);
  return phone;
}
