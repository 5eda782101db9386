import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

export default async function (phone: Phone): Promise<void> {
  await phone.fill('E-mail', logins.member.email);
  await phone.shot('sign-in');

  await phone.press('Forgot password?');
  await phone.shot('reset-password');
  await phone.press('Send reset link');
  await phone.see('Check your inbox');
  await phone.shot('reset-password-sent');
  await phone.press('Back to sign in');

  await phone.press('Create an account');
  await phone.fill('First name', 'Zoé');
  await phone.fill('Last name', 'Lambert');
  await phone.fill('Phone', '06 12');
  await phone.press('Create account');
  await phone.shot('sign-up-errors');
  await phone.fill('Phone', '06 12 34 56 78');
  await phone.fill('E-mail', 'zoe@spotwell.test');
  await phone.fill('Password', 'a long password');
  await phone.fill('Referral code', 'AAAAAAAA');
  await phone.press('Create account');

  await phone.see("We don't know this code. Correct it or leave it empty.");
  await phone.shot('finish-sign-up');
  await phone.fill('Referral code', '');
  await phone.press('Finish signing up');

  await phone.see('Where do you train most?');
  await phone.shot('club-picker');
  await phone.press(/^Riverside/);
  await phone.see('No bookings yet');
  await phone.shot('home-new-member');
  await phone.openSection('My bookings');
  await phone.shot('bookings-empty');
}
