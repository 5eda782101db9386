import {screen} from '@testing-library/react-native';
import {formatInstant} from '../../src/domain/time';
import {control, fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub} from '../support/clubs';
import {givenMember, givenStaff} from '../support/people';
import {givenDiscount} from '../support/referrals';
import {givenSession} from '../support/sessions';

let helene, session;

beforeEach(async () => {
  helene = await givenMember({
    firstName: 'Hélène',
    lastName: 'Lefèvre',
    phone: '+33612345678',
  });
  session = await givenSession();
});

async function lookUp(search) {
  const phone = await launchApp(await givenStaff());
  await openSection('Staff console');
  await press('Members');
  await fill('Name, phone or e-mail', search);
  return phone;
}

async function openHelene() {
  const phone = await lookUp('helene');
  await press(/Hélène Lefèvre/);
  return phone;
}

async function pickTheSession() {
  await press('Book a class');
  await press(
    new RegExp(formatInstant(session.startsAt, 'Europe/Paris', 'dddd D MMMM')),
  );
  await press(/Cycle 45/);
}

test('a phone number, as a caller says it, finds the member', async () => {
  await lookUp('06 12 34 56 78');

  expect(await see('Hélène Lefèvre')).toBeVisible();
});

test('a search without a match says what else to try', async () => {
  await lookUp('nobody here');

  expect(await see(/Check the spelling/)).toBeVisible();
});

test("a member's discounts open without a second search", async () => {
  await givenDiscount({owner: helene});
  await openHelene();

  await press('See discounts');

  expect(await see('10% off')).toBeVisible();
});

test('staff book a class for the member', async () => {
  await openHelene();

  await pickTheSession();
  await press('Yes, book');

  await control('Cancel Cycle 45');
  expect(await helene.bookingOf(session)).toMatchObject({state: 'booked'});
});

test('picking a class that they already hold opens its booking list', async () => {
  await helene.book(session);
  await openHelene();
  await control('Cancel Cycle 45');

  await pickTheSession();

  expect(await control('Cancel for Hélène Lefèvre')).toBeVisible();
});

test('staff cancel for the member, after a question', async () => {
  await helene.book(session);
  await openHelene();

  await press('Cancel Cycle 45');
  await press('Yes, cancel');

  await see('No upcoming bookings here');
  expect(await helene.bookingOf(session)).toMatchObject({
    cancelReason: 'staff',
  });
});

describe("the member's booking at another club", () => {
  beforeEach(async () => {
    await helene.book(
      await givenSession({name: 'Stretch', club: await givenClub()}),
    );
    await openHelene();
  });

  test('is not listed', async () => {
    expect(await see('No upcoming bookings here')).toBeVisible();
  });

  test('still stops an overlapping booking, inline', async () => {
    await pickTheSession();
    await press('Yes, book');

    expect(await see(/overlaps a booking for Stretch/)).toBeVisible();
  });
});

test('offline, booking for the member is disabled', async () => {
  const phone = await openHelene();

  phone.setOnline(false);

  expect(await control('Book a class')).toBeDisabled();
});

test('the search box takes focus', async () => {
  await lookUp('');

  expect(screen.getByLabelText('Name, phone or e-mail')).toHaveProp(
    'autoFocus',
    true,
  );
});
