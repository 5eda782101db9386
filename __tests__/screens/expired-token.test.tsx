import {HOUR} from '../../src/domain/time';
import {control, openSession, press, see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {givenSession} from '../support/sessions';
import {givenWeakSignalTo} from '../support/weakSignal';

const realNow = Date.now;

afterEach(() => {
  Date.now = realNow;
});

test('a token that cannot be renewed reads as a bad connection', async () => {
  const session = await givenSession();
  const signal = await givenWeakSignalTo('auth');
  await launchApp(await givenMember(), {ports: signal.ports});
  await openSession(session);
  await control('Book');
  signal.lose();
  Date.now = () => realNow() + HOUR;

  await press('Book');

  expect(await see(/couldn't reach/)).toBeVisible();
});
