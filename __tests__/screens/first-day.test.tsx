import {waitForPendingWrites} from 'firebase/firestore';
import {PASSWORD} from '../../dev/seed/logins';
import {makeFirstAdmin} from '../../functions/src/operator/makeFirstAdmin';
import {DAY, formatInstant, HOUR} from '../../src/domain/time';
import {
  choose,
  fill,
  openSection,
  openSession,
  pickDateTime,
  press,
  see,
} from '../support/actions';
import {launchApp} from '../support/app';
import {allStored, now, server} from '../support/server';

const emailOf = name => `${name.toLowerCase()}@spotwell.test`;

async function signUp(name) {
  const phone = await launchApp();
  await press('Create an account');
  await fill('First name', name);
  await fill('Last name', 'Roux');
  await fill('Phone', '06 39 98 00 01');
  await fill('E-mail', emailOf(name));
  await fill('Password', PASSWORD);
  await press('Create account');
  return phone;
}

async function pickHarbourAndQuit(phone) {
  await press('Harbour');
  await see('Next bookings');
  await waitForPendingWrites(phone.backend.db);
  await phone.quit();
}

async function alexOpensTheFirstClub() {
  const phone = await signUp('Alex');
  await see('No club is open yet');
  await makeFirstAdmin(server, emailOf('Alex'));
  await press('Create the first club');
  await fill('Name', 'Harbour');
  await fill('Contact e-mail', 'harbour@spotwell.test');
  await fill('Short code', 'MRS');
  await fill('City', 'Marseille');
  await press('Save club');
  await pickHarbourAndQuit(phone);
}

async function joinTheClub(name) {
  const phone = await signUp(name);
  await pickHarbourAndQuit(phone);
}

async function alexMakesSamStaff() {
  const phone = await launchApp({email: emailOf('Alex')});
  await openSection('Network admin');
  await press('People');
  await fill('Name, phone or e-mail', 'sam');
  await press('Sam Roux');
  await choose('Role', 'Staff');
  await press('Save role');
  await see('Role saved');
  await phone.quit();
}

async function samPlansAWeeklyClass(startsAt) {
  const at = (instant, pattern) =>
    formatInstant(instant, 'Europe/Paris', pattern);
  const phone = await launchApp({email: emailOf('Sam')});
  await openSection('Staff console');
  await press('Classes');
  await press('New class');
  await fill('Name', 'Yoga');
  await press('Save class');
  await see('Class saved');
  await press('Back');
  await press('Sessions');
  await press('New session');
  await choose('Class', 'Yoga');
  await pickDateTime('Date', at(startsAt, 'YYYY-MM-DD'));
  await pickDateTime('Start time', at(startsAt, 'HH:mm'));
  await press(at(startsAt, 'ddd'));
  await pickDateTime('Until', at(startsAt + 15 * DAY, 'YYYY-MM-DD'));
  await fill('Room', 'Loft');
  await fill('Capacity', '12');
  await press('Add 3 sessions');
  await see('3 sessions added');
  await phone.quit();
}

async function lenaBooks(startsAt) {
  const phone = await launchApp({email: emailOf('Lena')});
  await openSession({className: 'Yoga', startsAt});
  await press('Book');
  await see('Cancel booking');
  await phone.quit();
}

test('an empty project gets an admin, a club, staff, a weekly class, a booking and a check-in', async () => {
  const startsAt = now() + HOUR;
  await alexOpensTheFirstClub();
  await joinTheClub('Sam');
  await alexMakesSamStaff();
  await samPlansAWeeklyClass(startsAt);
  await joinTheClub('Lena');
  await lenaBooks(startsAt);

  await launchApp({email: emailOf('Sam')});
  await openSection('Staff console');
  await press(/0 of 1 checked in/);
  await press('Check in: Lena Roux');

  await see('Checked in');
  expect(await allStored('bookings')).toMatchObject([{state: 'attended'}]);
}, 240_000);
