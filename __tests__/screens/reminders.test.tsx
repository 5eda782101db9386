import {act, waitFor} from '@testing-library/react-native';
import {editSession} from '../../src/domain/booking/sessionChanges';
import {control, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {server} from '../support/server';
import {givenFullSession, givenSession, inDays} from '../support/sessions';

let member, session, reminders;

const expectScheduled = expected =>
  waitFor(() =>
    expect([...reminders.scheduled.values()]).toMatchObject(expected),
  );

beforeEach(async () => {
  member = await givenMember();
  session = await givenSession({startsAt: inDays(1, '18:00')});
  await member.book(session);
  reminders = (await launchApp(member)).device.reminders;
  await openSection('Profile');
});

test('a refused permission leaves reminders off and points to Settings', async () => {
  reminders.answerNextRequest(false);

  await press('Class reminders');

  expect(await control(/settings/i)).toBeVisible();
  expect(await control('Class reminders')).not.toBeChecked();
});

describe('after opting in', () => {
  beforeEach(async () => {
    await press('Class reminders');
    await expectScheduled([{sessionId: session.id}]);
  });

  test('a booking is announced an hour before cancelling turns late', async () => {
    await expectScheduled([
      {
        at: inDays(1, '15:00'),
        title: 'Cycle 45 today at 18:00',
        body: expect.stringContaining('Cancel by 16:00'),
      },
    ]);
  });

  test('a cancelled booking loses its reminder', async () => {
    await member.cancel(session);

    await expectScheduled([]);
  });

  test('a promotion gains one', async () => {
    const full = await givenFullSession({startsAt: inDays(2)});
    await member.book(full);

    await full.holder.cancel(full);

    await expectScheduled([{sessionId: session.id}, {sessionId: full.id}]);
  });

  test('a moved session moves its reminder', async () => {
    const later = {startsAt: inDays(1, '20:00'), endsAt: inDays(1, '21:00')};

    await server.rosters.change(session.id, {
      others: 'everyone',
      apply: (roster, now) => editSession(roster, later, now),
    });

    await expectScheduled([{at: inDays(1, '17:00')}]);
  });

  test('tapping a reminder opens its session', async () => {
    const [id] = reminders.scheduled.keys();

    act(() => reminders.tap(id));

    expect(await see('You have a spot in this class.')).toBeVisible();
  });

  test('opting out removes them', async () => {
    await press('Class reminders');

    await expectScheduled([]);
  });

  test('signing out removes them', async () => {
    await openSection('Sign out');
    await press('Yes, sign out');

    await expectScheduled([]);
  });
});
