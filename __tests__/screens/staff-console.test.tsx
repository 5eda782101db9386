import {screen} from '@testing-library/react-native';
import {HOUR, MINUTE} from '../../src/domain/time';
import {choose, openSection, press, see, seeNo} from '../support/actions';
import {launchApp} from '../support/app';
import {givenClub} from '../support/clubs';
import {givenDeskFor} from '../support/desk';
import {givenAdmin, givenMember, givenStaff} from '../support/people';
import {now} from '../support/server';
import {givenFullSession, givenSession} from '../support/sessions';

async function openConsoleAs(person) {
  await launchApp(person);
  await openSection('Staff console');
}

test("a member's menu has no Staff console", async () => {
  await launchApp(await givenMember());

  await press('Open menu');

  expect(
    screen.queryByText('Staff console', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a club without sessions is told what to do first', async () => {
  await openConsoleAs(await givenStaff());

  expect(await see('Add a class, then plan its sessions.')).toBeVisible();
});

test('the console lists the class under way and the next two', async () => {
  await Promise.all([
    givenSession({name: 'Class over', startsAt: now() - 61 * MINUTE}),
    givenSession({name: 'Class under way', startsAt: now() - 10 * MINUTE}),
    givenSession({
      name: 'Class called off',
      startsAt: now() + HOUR,
      state: 'cancelled',
    }),
    givenSession({name: 'Class next', startsAt: now() + 2 * HOUR}),
    givenSession({name: 'Class after', startsAt: now() + 3 * HOUR}),
    givenSession({name: 'Class much later', startsAt: now() + 4 * HOUR}),
  ]);

  await openConsoleAs(await givenStaff());

  const names = await screen.findAllByText(/^Class /);
  expect(names.map(name => name.props.children)).toEqual([
    'Class under way',
    'Class next',
    'Class after',
  ]);
});

test("the count follows a colleague's check-in", async () => {
  const session = await givenFullSession({startsAt: now() + HOUR});
  const colleague = await givenDeskFor(session);
  await openConsoleAs(await givenStaff());
  await see(/0 of 1 checked in/);

  await colleague.checkIn(session.holder);

  expect(await see(/1 of 1 checked in/)).toBeVisible();
});

test('staff cannot choose another club', async () => {
  await givenClub();

  await openConsoleAs(await givenStaff());

  await see('Run the club');
  expect(screen.queryByRole('button', {name: 'Club: Riverside'})).toBeNull();
});

test('an admin picks any club and checks its members in', async () => {
  const club = await givenClub({name: 'Old Town'});
  const session = await givenFullSession({club, startsAt: now() + HOUR});
  await openConsoleAs(await givenAdmin());
  await see('No classes coming up');

  await choose('Club: Riverside', /Old Town/);
  await press(/Cycle 45/);
  await press('Check in: Hugo Petit');

  await seeNo('Expected');
  expect(await session.holder.bookingOf(session)).toMatchObject({
    state: 'attended',
  });
});
