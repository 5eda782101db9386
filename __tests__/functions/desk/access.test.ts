import {givenClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenAdmin, givenCoach, givenStaff} from '../../support/people';
import {setNow} from '../../support/server';
import {givenFullSession} from '../../support/sessions';

const ABOUT_A_MEMBER = [
  'bookForMember',
  'cancelForMember',
  'checkIn',
  'undoCheckIn',
  'addWalkIn',
  'scanPass',
];

let session, input;

beforeEach(async () => {
  session = await givenFullSession();
  input = {sessionId: session.id, userId: session.holder.id};
  setNow(session.startsAt - 1);
});

describe.each([...ABOUT_A_MEMBER, 'checkInAll'])('%s', name => {
  test.each(OUTSIDERS)('refuses %s', async (_, givenOutsider) => {
    const outsider = await givenOutsider();

    await expect(outsider.call(name, input)).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });

  test.each([
    ['no session', undefined, 'invalid'],
    ['a path for a session', '../users/lena', 'invalid'],
    ['an unknown session', 'gone', 'not-found'],
  ])('refuses %s', async (_, sessionId, code) => {
    const staff = await givenStaff();

    await expect(staff.call(name, {...input, sessionId})).rejects.toMatchObject(
      {code},
    );
  });
});

test.each(ABOUT_A_MEMBER)(
  '%s refuses a member id that is not text',
  async name => {
    const staff = await givenStaff();

    await expect(staff.call(name, {...input, userId: 7})).rejects.toMatchObject(
      {code: 'invalid'},
    );
  },
);

test.each([
  ["the club's coach", () => givenCoach()],
  [
    'an admin from another club',
    async () => givenAdmin({club: await givenClub()}),
  ],
])('%s can work the desk', async (_, givenColleague) => {
  const colleague = await givenColleague();

  await colleague.call('checkIn', input);

  expect(await session.holder.bookingOf(session)).toMatchObject({
    state: 'attended',
  });
});
