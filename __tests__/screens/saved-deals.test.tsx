import {instantAt} from '../../src/domain/time';
import {useNow} from '../../src/hooks/useNow';
import {openSection, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenDeal} from '../support/deals';
import {givenMember} from '../support/people';

// Only the screens' clock is set: Firebase's deadlines need the real one.
jest.mock('../../src/hooks/useNow', () => ({useNow: jest.fn()}));

function setPhoneClock(date, time) {
  useNow.mockReturnValue(instantAt(date, time, 'Europe/Paris'));
}

/** In May, the phone saves a deal for June. It then starts offline at that time. */
async function reopenOffline(date, time) {
  const deal = await givenDeal({startsAt: '2027-06-01', endsAt: '2027-06-30'});
  setPhoneClock('2027-05-15', '12:00');
  const phone = await launchApp(await givenMember());
  await openSection('Deals');
  await phone.hasSaved(deal.title);

  phone.setOnline(false);
  setPhoneClock(date, time);
  await phone.restart();
  await openSection('Deals');
}

test('a saved deal for June is hidden on 31 May', async () => {
  await reopenOffline('2027-05-31', '23:59');

  expect(await see('No deals right now')).toBeVisible();
});

test('a saved deal for June shows under the Offline banner until the end of 30 June', async () => {
  await reopenOffline('2027-06-30', '23:59');

  expect(await see('Ends today')).toBeVisible();
  expect(await see('Offline')).toBeVisible();
});

test('a saved deal for June is gone on 1 July', async () => {
  await reopenOffline('2027-07-01', '00:00');

  expect(await see('No deals right now')).toBeVisible();
});
