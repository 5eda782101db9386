import {editSession} from '../../src/domain/booking/sessionChanges';
import {openSession, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {server} from '../support/server';
import {givenSession, inDays} from '../support/sessions';

let member, session;

beforeEach(async () => {
  member = await givenMember();
  session = await givenSession({startsAt: inDays(1, '18:00')});
});

/** Leaves Session Detail, so that only the list under it hears of the move. */
async function moveTo2000AndGoOffline(phone) {
  await phone.hasSaved(`["session","${session.id}"]`);
  await press('Back');
  const later = {startsAt: inDays(1, '20:00'), endsAt: inDays(1, '21:00')};
  await server.rosters.change(session.id, {
    others: 'everyone',
    apply: (roster, now) => editSession(roster, later, now),
  });
  await phone.hasSaved(String(later.startsAt));
  phone.setOnline(false);
}

test('offline, a class opens on the time that the timetable last showed', async () => {
  const phone = await launchApp(member);
  await openSession(session);
  await moveTo2000AndGoOffline(phone);

  await press('Cycle 45');

  await see('About this class');
  expect(await see('20:00')).toBeVisible();
});

test('offline, a class opens on the time that its booking last showed', async () => {
  await member.book(session);
  const phone = await launchApp(member);
  await press('Cycle 45');
  await moveTo2000AndGoOffline(phone);

  await press('Cycle 45');

  await see('About this class');
  expect(await see('20:00')).toBeVisible();
});
