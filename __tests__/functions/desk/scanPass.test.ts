import {DAY, MINUTE} from '../../../src/domain/time';
import {givenDeskFor, markNoShows} from '../../support/desk';
import {givenMember} from '../../support/people';
import {setNow} from '../../support/server';
import {bookInTurn, givenSession} from '../../support/sessions';

let session, desk, member;

beforeEach(async () => {
  member = await givenMember();
  session = await givenSession({capacity: 1});
  desk = await givenDeskFor(session);
  setNow(session.startsAt - 10 * MINUTE);
});

test('a booked member is named and checked in', async () => {
  await member.book(session);

  const result = await desk.scanPassOf(member);

  expect(result).toEqual({
    userId: member.id,
    name: 'Lena Martin',
    outcome: 'checkedIn',
  });
  expect(await member.bookingOf(session)).toMatchObject({state: 'attended'});
});

test('a second scan says that they are already in', async () => {
  await member.book(session);
  await desk.scanPassOf(member);

  expect(await desk.scanPassOf(member)).toMatchObject({outcome: 'alreadyIn'});
});

test('a latecomer marked as a no-show is checked in', async () => {
  await member.book(session);
  await markNoShows(session);

  await desk.scanPassOf(member);

  expect(await member.bookingOf(session)).toMatchObject({state: 'attended'});
});

test('a pass books nobody, even with a spot free', async () => {
  expect(await desk.scanPassOf(member)).toMatchObject({outcome: 'notBooked'});
  expect(await member.bookingOf(session)).toBeUndefined();
});

test('a member who cancelled is not booked', async () => {
  await member.book(session);
  await member.cancel(session);

  expect(await desk.scanPassOf(member)).toMatchObject({outcome: 'notBooked'});
});

test('a member who is waiting stays on the waitlist', async () => {
  await bookInTurn([await givenMember(), member], session);

  expect(await desk.scanPassOf(member)).toMatchObject({outcome: 'waitlisted'});
  expect(await member.bookingOf(session)).toMatchObject({state: 'waitlisted'});
});

test('members cannot check themselves in with their own pass', async () => {
  await member.book(session);

  const attempt = member.call('scanPass', {
    sessionId: session.id,
    userId: member.id,
  });

  await expect(attempt).rejects.toMatchObject({code: 'not-allowed'});
});

test("a deleted account's pass is refused", async () => {
  await expect(desk.scanPassOf({id: 'gone'})).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('scanning is closed until check-in opens', async () => {
  setNow(session.startsAt - DAY);

  await expect(desk.scanPassOf(member)).rejects.toMatchObject({code: 'closed'});
});
