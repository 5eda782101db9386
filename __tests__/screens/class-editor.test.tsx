import {screen} from '@testing-library/react-native';
import {control, fill, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenStaff} from '../support/people';
import {givenClassType, givenSession} from '../support/sessions';

async function openClasses() {
  await launchApp(await givenStaff());
  await openSection('Staff console');
  await press('Classes');
}

test('a new class joins the list', async () => {
  await openClasses();

  await press('New class');
  await fill('Name', 'Mat Pilates');
  await fill('Duration (min)', '50');
  await press('Teal');
  await press('Save class');

  expect(await control('Mat Pilates')).toHaveTextContent(/50 min/);
});

test('the list shows an edit', async () => {
  await givenClassType({name: 'Cycle 45'});
  await openClasses();

  await press('Cycle 45');
  await fill('Name', 'Ride');
  await press('Save class');

  expect(await control('Ride')).toBeVisible();
});

test('a name in use is a field error that keeps the typing', async () => {
  await givenClassType({name: 'Cycle 45'});
  await openClasses();

  await press('New class');
  await fill('Name', 'cycle 45');
  await press('Save class');

  expect(await see(/already has a class with this name/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('cycle 45');
});

test('removing a class that has sessions moves it to Archived', async () => {
  await givenSession({name: 'Cycle 45'});
  await openClasses();

  await press('Remove Cycle 45');
  await press('Yes, remove');
  await see('Cycle 45 archived');
  await press('Archived');

  expect(await control('Restore Cycle 45')).toBeVisible();
});

test('a restored class is on offer again', async () => {
  await givenClassType({name: 'Cycle 45', archived: true});
  await openClasses();

  await press('Archived');
  await press('Restore Cycle 45');
  await see('Cycle 45 restored');
  await press('On offer');

  expect(await control('Cycle 45')).toBeVisible();
});
