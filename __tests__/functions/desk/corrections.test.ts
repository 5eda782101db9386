import {HOUR, MINUTE} from '../../../src/domain/time';
import {givenDeskFor} from '../../support/desk';
import {givenMember} from '../../support/people';
import {now, setNow} from '../../support/server';
import {bookInTurn, givenSession} from '../../support/sessions';

let session, desk, member;

beforeEach(async () => {
  session = await givenSession({capacity: 1});
  desk = await givenDeskFor(session);
  member = await givenMember();
  setNow(session.startsAt - HOUR);
});

test.each([
  ['a booking', 'book'],
  ['a walk-in', 'addWalkIn'],
])('taking back %s within 10 minutes is not late', async (_, action) => {
  await desk[action](member);
  setNow(now() + 10 * MINUTE);

  expect(await desk.cancel(member)).toMatchObject({
    state: 'cancelled',
    late: false,
  });
});

test('taking a booking back any later is late', async () => {
  await desk.book(member);
  setNow(now() + 10 * MINUTE + 1);

  expect(await desk.cancel(member)).toMatchObject({late: true});
});

test.each([
  ['booked', 'book'],
  ['checked in', 'addWalkIn'],
])(
  'for someone %s from the waitlist, the minutes count from then',
  async (_, action) => {
    const holder = await givenMember();
    await bookInTurn([holder, member], session);
    setNow(now() + 30 * MINUTE);
    await holder.cancel(session);
    await desk[action](member);

    expect(await desk.cancel(member)).toMatchObject({late: false});
  },
);

test("a member's own cancellation is late however fresh the booking", async () => {
  await member.book(session);

  expect(await member.cancel(session)).toMatchObject({late: true});
});
