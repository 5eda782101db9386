import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

/** The seed's first slots are tomorrow, or today if midnight has passed since. */
async function openFirstSlots(phone: Phone): Promise<void> {
  const areToday = await phone.page
    .getByRole('button', {name: /09:00/})
    .isVisible();
  await phone.openDay(areToday ? 0 : 1);
}

async function publishSlots(phone: Phone): Promise<void> {
  await phone.press('Publish slots');
  await phone.pickDateTime('First slot at', '11:00');
  await phone.press('Publish');
  await phone.see(/overlaps your/);
  await phone.shot('coach-publish-overlap');
  await phone.pickDateTime('First slot at', '16:00');
  await phone.press('Publish');
  await phone.see(/4 slots published/);
}

async function enterResult(phone: Phone): Promise<void> {
  await phone.press(/Result due/);
  await phone.shot('coach-slot-due');
  await phone.press('Enter result');
  await phone.press('Add a score');
  await phone.shot('coach-result-tests');
  await phone.press('Plank');
  await phone.fill('Weight (kg)', '825');
  await phone.press('Save result');
  await phone.see('Enter the value.');
  await phone.shot('coach-result-errors');
  await phone.fill('Weight (kg)', '82,5');
  await phone.fill('Resting heart rate (bpm)', '64');
  await phone.fill('Value of test 1', '95');
  await phone.fill('Notes', 'Strong core. Work on hip mobility next.');
  await phone.press('Save result');
  await phone.see('Result saved');
  await phone.shot('coach-slot-done');
  await phone.press('Back');
}

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.coach.email);
  await phone.openSection('Coach console');
  await phone.shot('coach-empty-day');
  await openFirstSlots(phone);
  await phone.shot('coach-console');

  await publishSlots(phone);
  await enterResult(phone);

  await phone.press(/09:00/);
  await phone.press('Cancel slot');
  await phone.shot('coach-cancel-question');
  await phone.press('Keep the slot');
  await phone.setOffline(true);
  await phone.shot('coach-slot-offline');
}
