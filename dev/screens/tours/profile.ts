import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

export default async function (phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await phone.openSection('Profile');
  await phone.shot('profile');

  await phone.press('Edit profile');
  await phone.shot('profile-edit');
  await phone.fill('Phone', '06 12');
  await phone.press('Save profile');
  await phone.see('Check the fields marked in red.');
  await phone.shot('profile-edit-error');
  await phone.press('Back');
  await phone.press('Discard');

  await phone.press(/^Home club/);
  await phone.shot('profile-home-club');
  await phone.press('Back');

  await phone.press('Class reminders');
  await phone.page
    .getByRole('switch', {name: 'Class reminders', checked: true})
    .waitFor();
  await phone.shot('profile-reminders');

  await phone.press('Change password');
  await phone.shot('change-password');
  await phone.press('Back');

  await phone.press('Delete account');
  await phone.shot('delete-account');
  await phone.press('Back');
  await phone.shot('profile-account');

  await phone.setOffline(true);
  await phone.see('Reconnect to change your profile.');
  await phone.shot('profile-offline');
}
