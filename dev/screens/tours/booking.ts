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

async function hearOfTheSpot(phone: Phone): Promise<void> {
  await phone.see('Next bookings');
  await phone.shot('home');
  await phone.press(/^Notifications/);
  await phone.see("You're in");
  await phone.shot('notifications');
}

async function filterTheTimetable(phone: Phone): Promise<void> {
  await phone.press('Open menu');
  await phone.shot('menu');
  await phone.press('Timetable');
  await phone.openDay(1);
  await phone.shot('timetable');

  await phone.press('Filter');
  await phone.press('Evening');
  await phone.press('Marco');
  await phone.shot('timetable-filter');
  await phone.press('Done');
  await phone.shot('timetable-filtered');

  await phone.press('Filter (2)');
  await phone.press('Lunch HIIT');
  await phone.press('Done');
  await phone.shot('timetable-no-match');
  await phone.press('Clear filters');
}

async function waitForAFullClass(phone: Phone): Promise<void> {
  // Full on the next day too, in case midnight has passed since the seed.
  await phone.openDay(4);
  await phone.press(/Barbell Basics.*Full/);
  await phone.see('Old Town');
  await phone.shot('session-full');
  await phone.press(/Old Town.*spot/);
  await phone.shot('session-other-time');
  await phone.press('Back');
  await phone.press('Join waitlist');
  await phone.see('Leave waitlist');
  await phone.shot('session-waitlisted');
  await phone.press('Back');
}

async function lookAbroadOnABadLine(phone: Phone): Promise<void> {
  await phone.press('Club: Riverside');
  await phone.shot('club-sheet');
  await phone.press('Shoreditch');

  await phone.loseDatabase();
  await phone.press('Next week');
  await phone.shotWhileLoading('timetable-loading');
  await phone.see(/We couldn't reach Spotwell/);
  await phone.shot('timetable-error');
  await phone.press('Try again');
  await phone.regainDatabase();
  await phone.see('Priya');
  await phone.shot('timetable-other-zone');
}

async function reviewBookings(phone: Phone): Promise<void> {
  await phone.openSection('My bookings');
  await phone.shot('bookings');
  await phone.press('Past');
  await phone.shot('bookings-past');
  await phone.press('Upcoming');
  await phone.setOffline(true);
  await phone.press(/Cycle 45/);
  await phone.shot('session-offline');
}

export default async function (phone: Phone): Promise<void> {
  await giveUpASpot(phone);

  await phone.signIn(logins.member.email);
  await hearOfTheSpot(phone);
  await filterTheTimetable(phone);
  await waitForAFullClass(phone);
  await lookAbroadOnABadLine(phone);
  await reviewBookings(phone);
}
