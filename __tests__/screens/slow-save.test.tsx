import {screen} from '@testing-library/react-native';
import {
  control,
  fill,
  openSection,
  press,
  see,
  seeNo,
} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {server} from '../support/server';
import {givenSession} from '../support/sessions';
import {givenWeakSignalTo} from '../support/weakSignal';

let member, signal;

beforeEach(async () => {
  member = await givenMember();
  signal = await givenWeakSignalTo('functions');
  signal.stall();
  await launchApp(member, {
    ports: signal.ports,
    push: server.push.gatewayFor(member.id),
  });
  await openSection('Contact a club');
  await press('Write a message');
  await fill('Subject', 'Lockers');
  await fill('Message', 'Do I need a padlock?');
  await Promise.all([signal.nextAttempt(), press('Send')]);
});

test('Back asks first, so a save that then fails loses nothing', async () => {
  await press('Back');
  await press('Keep waiting');

  signal.lose();

  await see(/couldn't reach/);
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Lockers');
});

test('a success takes the question away with the form', async () => {
  await press('Back');
  await control('Keep waiting');

  signal.regain();

  await seeNo('Keep waiting');
  expect(await control('Write a message')).toBeVisible();
});

test('a success after leaving closes no other screen', async () => {
  await press('Back');
  await press('Leave anyway');
  await press('Write a message');

  signal.regain();

  await see('Message sent');
  expect(await control('Send')).toBeVisible();
});

describe('a success under a screen that a notification opened', () => {
  beforeEach(async () => {
    const link = {to: 'session', id: (await givenSession()).id};
    await server.push.send([member.id], "You're in", 'Details', {link});
    await press(/You're in/);
    await see('About this class');

    signal.regain();
    await see('Message sent');
  });

  test('leaves that screen open', async () => {
    expect(await see('About this class')).toBeVisible();
  });

  test('closes the form on the way back', async () => {
    await press('Back');

    expect(await control('Write a message')).toBeVisible();
  });
});
