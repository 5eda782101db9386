import {screen} from '@testing-library/react-native';
import {control, openSection, openSession, press} from '../support/actions';
import {launchApp} from '../support/app';
import {givenMember} from '../support/people';
import {givenSession} from '../support/sessions';

async function bookTheLastSpot() {
  const session = await givenSession({name: 'Cycle 45', capacity: 1});
  const member = await givenMember({club: null});
  await launchApp(member);
  await press('Riverside');
  await openSession(session);
  await press('Book');
  await control('Cancel booking');
  return {session, member};
}

test('booking the last spot books the member and leaves 0 spots', async () => {
  const {session, member} = await bookTheLastSpot();

  expect(await member.bookingOf(session)).toMatchObject({state: 'booked'});
  expect(await screen.findByLabelText('0 spots left')).toBeVisible();
});

test('the booking appears in My bookings', async () => {
  await bookTheLastSpot();

  await press('Back');
  await openSection('My bookings');

  expect(await control('Cycle 45')).toHaveTextContent(/18:00.*Booked/);
});
