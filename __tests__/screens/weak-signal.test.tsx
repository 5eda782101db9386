import {screen} from '@testing-library/react-native';
import {see} from '../support/actions';
import {launchApp} from '../support/app';
import {givenAdmin, givenMember} from '../support/people';
import {givenWeakSignalTo} from '../support/weakSignal';

test('a screen that gave up waiting fills by itself once Firestore is back', async () => {
  const signal = await givenWeakSignalTo('firestore');
  signal.stall();
  await launchApp(await givenMember(), {ports: signal.ports});
  await see(/couldn't reach/);

  signal.regain();

  expect(await see('Next bookings')).toBeVisible();
});

test('new staff get their console although the first token refresh fails', async () => {
  const [admin, member] = [await givenAdmin(), await givenMember()];
  const signal = await givenWeakSignalTo('auth');
  await launchApp(member, {ports: signal.ports});
  await see('Next bookings');
  signal.lose();
  signal.nextAttempt().then(signal.regain);

  await admin.call('setRole', {
    userId: member.id,
    role: 'staff',
    staffClubId: member.homeClubId,
  });

  expect(
    await screen.findByText(/^Staff console$/i, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
