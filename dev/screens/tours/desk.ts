import {fullName} from '../../../src/domain/account/user';
import {passCodeOf} from '../../../src/domain/desk/pass';
import {logins} from '../../seed/logins';
import {everyone} from '../../seed/people';
import type {Phone} from '../phone';

// They hold no booking, so no class overlaps one of theirs at any hour.
const WALK_IN = 'Camille Faure';
const NOT_BOOKED = 'Idris Sow';
const CALLER = 'Jade Perrin';

function passOf(name: string): string {
  const holder = everyone.find(user => fullName(user) === name);
  if (!holder) {
    throw new Error(`The seed has nobody called ${name}.`);
  }
  return passCodeOf(holder.id);
}

async function firstExpected({page}: Phone): Promise<string> {
  const prefix = /^Check in: /;
  const button = page.getByRole('button', {name: prefix}).first();
  return String(await button.getAttribute('aria-label')).replace(prefix, '');
}

async function letToastPass(phone: Phone, name: string): Promise<void> {
  await phone.see(name);
  await phone.page.getByRole('button', {name}).waitFor({state: 'hidden'});
}

async function showThePass(phone: Phone): Promise<void> {
  await phone.signIn(logins.member.email);
  await phone.press('My pass');
  await phone.shot('pass');
  await phone.setOffline(true);
  await phone.see('Your pass still works.');
  await phone.shot('pass-offline');
  await phone.setOffline(false);
  await phone.press('Back');
  await phone.signOut();
}

async function checkPeopleIn(phone: Phone): Promise<void> {
  await phone.see('Expected');
  await phone.shot('booking-list');
  await phone.press('Check in all');
  await phone.shot('booking-list-check-in-all');
  await phone.press('Not now');
  await phone.press(/^Cancelled late/);
  await phone.shot('booking-list-late');
  await phone.press(/^Waiting/);
  await phone.shot('booking-list-empty');
  await phone.press(/^Booked/);

  await phone.press('Add walk-in');
  await phone.fill('Name, phone or e-mail', WALK_IN);
  await phone.see('Old Town');
  await phone.shot('walk-in');
  await phone.press(new RegExp(WALK_IN));
  await letToastPass(phone, `${WALK_IN} is checked in`);
}

async function scanPasses(phone: Phone): Promise<void> {
  const expected = await firstExpected(phone);
  await phone.press('Scan passes');
  await phone.shot('scan-passes');
  await phone.scan(passOf(WALK_IN));
  await phone.see('Already in');
  await phone.scan('https://example.com');
  await phone.see('not a member pass');
  await phone.shot('scan-passes-error');
  await phone.scan(passOf(expected));
  await phone.see(expected);
  await phone.scan(passOf(NOT_BOOKED));
  await phone.see('Not booked');
  await phone.shot('scan-passes-results');
  await phone.press('Back');
}

async function bookForACaller(phone: Phone): Promise<void> {
  await phone.fill('Name, phone or e-mail', CALLER);
  await phone.press(new RegExp(CALLER));
  await phone.see('No upcoming bookings here');
  await phone.shot('member-empty');
  await phone.press('Book a class');
  await phone.openDay(2);
  await phone.see('Lunch HIIT');
  await phone.shot('book-for-member');
  await phone.press(/Lunch HIIT/);
  await phone.shot('book-for-member-question');
  await phone.press('Yes, book');
  await letToastPass(phone, `${CALLER} is booked`);
  await phone.press('Back');
}

export default async function (phone: Phone): Promise<void> {
  await showThePass(phone);

  await phone.signIn(logins.staff.email);
  await phone.openSection('Staff console');
  await phone.see('Express Core');
  await phone.shot('staff-console');

  await phone.press(/Express Core/);
  await checkPeopleIn(phone);
  await scanPasses(phone);
  await phone.press('Back');

  await phone.press('Members');
  await phone.shot('members');
  await bookForACaller(phone);
  await phone.fill('Name, phone or e-mail', 'le');
  await phone.see('Lefèvre');
  await phone.shot('members-found');
  await phone.fill('Name, phone or e-mail', logins.member.email);
  await phone.press(/Lena Martin/);
  await phone.see('Barbell Basics');
  await phone.shot('member');
  await phone.press(/Barbell Basics.*Waitlist/);
  await phone.press(/^Waiting/);
  await phone.shot('booking-list-waitlist');
  await phone.press(/^Booked/);
  await phone.setOffline(true);
  await phone.see('Reconnect to check people in.');
  await phone.shot('booking-list-offline');
}
