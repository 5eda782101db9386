import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function referAFriend(phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await phone.openSection('Refer a friend');
  await phone.shot('referral');
  await phone.setOffline(true);
  await phone.page.getByText('No reward').scrollIntoViewIfNeeded();
  await phone.shot('referral-friends-offline');
  await phone.setOffline(false);
}

async function confirmAReferral(phone: Phone): Promise<void> {
  await phone.press(/^Referrals/);
  await phone.see(/Invited by Lena/);
  await phone.shot('referrals-pending');

  await phone.page.route('**/api', route => route.abort());
  await phone.press('Confirm');
  await phone.shot('referrals-question');
  await phone.press('Yes, confirm');
  await phone.see(/We couldn't reach Spotwell/);
  await phone.shot('referrals-error');
  await phone.page.unrouteAll();
  await phone.press('Try again');
  await phone.see('Referral confirmed');
  await phone.press('Back');
}

async function takeADiscount(phone: Phone): Promise<void> {
  await phone.press('Discounts');
  await phone.fill('Name, phone or e-mail', logins.member.email);
  await phone.press(/Lena Martin.*@/);
  await phone.see('Available');
  await phone.shot('discounts-desk');
  await phone.press('Mark as used');
  await phone.shot('discounts-question');
  await phone.press('Yes, mark as used');
  await phone.see('Discount marked as used');
  await phone.shot('discounts-used');
}

export default async function (phone: Phone): Promise<void> {
  await referAFriend(phone);
  await phone.signOut();

  await phone.signIn(logins.friend.email);
  await phone.openSection('Refer a friend');
  await phone.see('No discounts yet');
  await phone.shot('referral-empty');
  await phone.signOut();

  await phone.signIn(logins.staff.email);
  await phone.openSection('Staff console');
  await confirmAReferral(phone);
  await takeADiscount(phone);
}
