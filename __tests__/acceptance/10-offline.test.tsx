import {control, openTimetableOn, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {givenSession} from '../support/sessions';

async function reopenTheTimetableOffline() {
  const session = await givenSession({name: 'Cycle 45'});
  const phone = await launchApp(await givenMember());
  await openTimetableOn(session);
  await phone.hasSaved('Cycle 45');
  phone.setOnline(false);
  await phone.restart();
  await openTimetableOn(session);
}

test('after a cold start offline, the saved timetable shows under the Offline banner', async () => {
  await reopenTheTimetableOffline();

  expect(await see('Cycle 45')).toBeVisible();
  expect(await see('Offline')).toBeVisible();
});

test('offline, Book is disabled', async () => {
  await reopenTheTimetableOffline();

  await press('Cycle 45');

  expect(await control('Book')).toBeDisabled();
});
