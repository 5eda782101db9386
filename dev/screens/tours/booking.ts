import {logins} from '../../seed/logins';
import type {Phone} from '../phone';

async function giveUpASpot(phone: Phone): Promise<void> {
  await phone.signIn(logins.friend.email);
  await phone.openSection('My bookings');
  await phone.press('Cancel Barbell Basics');
  await phone.shot('cancel-question');
  await phone.press('Yes, cancel');
  await phone.see('Booking cancelled');
  await phone.signOut();
}

export default async function (phone: Phone): Promise<void> {
  await giveUpASpot(phone);

  await phone.signIn(logins.member.email);
  await phone.see('Next bookings');
  await phone.shot('home');
  await phone.press(/^Notifications/);
  await phone.see("You're in");
  await phone.shot('notifications');
  await phone.press('Open menu');
  await phone.shot('menu');
  await phone.press('Timetable');

  await phone.openDay(1);
  await phone.shot('timetable');
  await phone.press(/Barbell Basics/);
  await phone.shot('session-full');
  await phone.press('Join waitlist');
  await phone.see('Leave waitlist');
  await phone.shot('session-waitlisted');
  await phone.press('Back');

  await phone.press('Club: Riverside');
  await phone.shot('club-sheet');
  await phone.press('Shoreditch');
  await phone.press('Next week');
  await phone.shot('timetable-other-zone');

  await phone.openSection('My bookings');
  await phone.shot('bookings');
  await phone.press('Past');
  await phone.shot('bookings-past');
  await phone.press('Upcoming');
  await phone.setOffline(true);
  await phone.press(/Cycle 45/);
  await phone.shot('session-offline');
}
