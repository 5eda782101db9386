import {screen, waitFor} from '@testing-library/react-native';
import {createInboxSender} from '../../functions/src/push/inboxSender';
import {control, openSection, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenCoach, givenMember} from '../support/people';
import {allStored, now, server} from '../support/server';
import {givenSession} from '../support/sessions';

let member;
const notify = (title, options) =>
  createInboxSender(server.db, now).send(
    [member.id],
    title,
    'Details',
    options,
  );

beforeEach(async () => {
  member = await givenMember();
});

test('a notification that arrives while the app runs is shown', async () => {
  await notify('Earlier');
  await launchApp(member);
  await control('Notifications, 1 new');

  await notify('A spot just opened');

  expect(await see('A spot just opened')).toBeOnTheScreen();
});

test('one from before the launch only counts on the badge', async () => {
  await notify('Earlier');

  await launchApp(member);

  await control('Notifications, 1 new');
  expect(screen.queryByText('Earlier')).toBeNull();
});

test('tapping a notification opens its session', async () => {
  const session = await givenSession();
  await notify("You're in", {link: {to: 'session', id: session.id}});
  await launchApp(member);
  await openSection('Notifications');

  await press("You're in");

  expect(await see('About this class')).toBeVisible();
});

test("tapping a coach's notification opens the coach console", async () => {
  member = await givenCoach();
  await notify('New assessment booking', {link: {to: 'coachConsole'}});
  await launchApp(member);
  await openSection('Notifications');

  await press('New assessment booking');

  expect(await control('Publish slots')).toBeVisible();
});

test('someone who no longer coaches stays on their notifications', async () => {
  await notify('New assessment booking', {link: {to: 'coachConsole'}});
  await launchApp(member);
  await openSection('Notifications');

  await press('New assessment booking');

  expect(await see('New assessment booking')).toBeVisible();
});

test('Mark all read reaches those that the list has not loaded', async () => {
  await Promise.all(
    Array.from({length: 105}, (_, index) => notify(`Notice ${index}`)),
  );
  await launchApp(member);
  await openSection('Notifications');

  await press('Mark all read');

  await waitFor(async () => {
    const all = await allStored('notifications');
    expect(all.filter(({read}) => read)).toHaveLength(105);
  });
});

test('the phone registers a device token for its member', async () => {
  await launchApp(member);

  await waitFor(async () =>
    expect(await allStored('deviceTokens')).toMatchObject([
      {userId: member.id, platform: 'ios'},
    ]),
  );
});
