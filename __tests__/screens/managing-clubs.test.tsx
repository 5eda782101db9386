import {screen} from '@testing-library/react-native';
import {makeFirstAdmin} from '../../functions/src/operator/makeFirstAdmin';
import {
  control,
  fill,
  openSection,
  pickDateTime,
  press,
  see,
} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub, givenHomeClub} from '../support/clubs';
import {givenAdmin, givenMember} from '../support/people';
import {server, stored} from '../support/server';

async function openClubs() {
  await launchApp(await givenAdmin());
  await openSection('Network admin');
  await press('Clubs');
}

async function saveNewClub(shortCode) {
  await fill('Name', 'Harbour');
  await fill('Contact e-mail', 'harbour@spotwell.test');
  await fill('Short code', shortCode);
  await fill('City', 'Marseille');
  await press('Save club');
}

async function deactivate(name) {
  await press(name);
  await press('Active');
  await press('Save club');
  await press('Yes, deactivate');
  await see('Club saved');
}

test('with no club yet, a member sees why and can sign out', async () => {
  await launchApp(await givenMember({club: null}));

  expect(await see('No club is open yet')).toBeVisible();
  expect(await control('Sign out')).toBeVisible();
});

test('the first admin is led to create a club, and goes on to Home', async () => {
  const owner = await givenMember({club: null});
  await launchApp(owner);
  await see('No club is open yet');

  await makeFirstAdmin(server, owner.email);
  await press('Create the first club');
  await saveNewClub('MRS');
  await press('Harbour');

  expect(await see('Next bookings')).toBeVisible();
});

test('a short code in use is a field error, and what was typed stays', async () => {
  await openClubs();

  await press('New club');
  await saveNewClub('lyo');

  await see('Riverside already uses this short code.');
  expect(screen.getByHintText(/already uses/)).toHaveDisplayValue('lyo');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour');
});

test("Monday's hours are copied to the open days after it", async () => {
  await openClubs();
  await press('Riverside');

  await press('Sun');
  await pickDateTime('Monday opens', '07:30');
  await press('Copy to the days below');
  await press('Save club');

  await see('Club saved');
  const {openingHours} = await stored('clubs', (await givenHomeClub()).id);
  expect(openingHours).toMatchObject({sat: {opens: '07:30'}, sun: null});
});

test('the time zone follows the country', async () => {
  await openClubs();
  await press('New club');

  await press('Country');
  await fill('Search', 'united k');
  await press('United Kingdom');

  expect(await see('London time')).toBeVisible();
});

test('a deactivated club is listed as inactive', async () => {
  await givenClub();
  await openClubs();

  await deactivate('Old Town');

  expect(await see('Inactive')).toBeVisible();
});

test('an admin who deactivates their home club picks another', async () => {
  await givenClub();
  await openClubs();

  await deactivate('Riverside');
  await see('Pick your club');
  await press('Old Town');

  expect(await see('Next bookings')).toBeVisible();
});

test('a member whose club is deactivated goes to the Club Picker, and is told why', async () => {
  const [admin] = await Promise.all([givenAdmin(), givenClub()]);
  await launchApp(await givenMember());
  await see('Next bookings');

  await admin.call('saveClub', {...(await givenHomeClub()), active: false});

  expect(await see(/Riverside has closed/)).toBeVisible();
  expect(await control('Old Town')).toBeVisible();
});
