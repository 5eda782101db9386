import {HOUR} from '../../../src/domain/time';
import {markNoShows} from '../../support/desk';
import {givenMember, givenMembers, givenStaff} from '../../support/people';
import {now, setNow, stored, withBrokenPush} from '../../support/server';
import {bookInTurn, givenFullSession, inDays} from '../../support/sessions';

let session, holder, first, second;

beforeEach(async () => {
  session = await givenFullSession({startsAt: inDays(1, '19:00')});
  holder = session.holder;
  [first, second] = await givenMembers(2);
  await bookInTurn([first, second], session);
});

describe('cancelling exactly 2 hours before the start', () => {
  beforeEach(async () => {
    setNow(session.startsAt - 2 * HOUR);
    await holder.cancel(session);
  });

  test('is on time', async () => {
    expect(await holder.bookingOf(session)).toMatchObject({
      state: 'cancelled',
      late: false,
    });
  });

  test('books the first in line', async () => {
    expect(await first.bookingOf(session)).toMatchObject({
      state: 'booked',
      waitlistPos: null,
    });
  });

  test('dates their spot from now, which decides its reminder', async () => {
    expect(await first.bookingOf(session)).toMatchObject({createdAt: now()});
  });

  test('moves the second in line up', async () => {
    expect(await second.bookingOf(session)).toMatchObject({waitlistPos: 1});
  });

  test("tells only the promoted member, in the club's time", () => {
    expect(first.pushes()).toMatchObject([
      {title: "You're in", body: expect.stringContaining('19:00')},
    ]);
    expect(second.pushes()).toEqual([]);
  });

  test('promotes nobody else when it is repeated', async () => {
    await holder.cancel(session);

    expect(await stored('sessions', session.id)).toMatchObject({
      bookedCount: 1,
      waitlistCount: 1,
    });
  });
});

describe('cancelling just under 2 hours before the start', () => {
  beforeEach(async () => {
    setNow(session.startsAt - 2 * HOUR + 1);
    await holder.cancel(session);
  });

  test('is flagged late', async () => {
    expect(await holder.bookingOf(session)).toMatchObject({
      state: 'cancelled',
      late: true,
    });
  });

  test('frees the spot and moves nobody in', async () => {
    expect(await stored('sessions', session.id)).toMatchObject({
      bookedCount: 0,
      waitlistCount: 2,
    });
  });

  test('tells the whole waitlist that a spot opened', () => {
    expect(first.pushes()).toMatchObject([{title: 'A spot just opened'}]);
    expect(second.pushes()).toMatchObject([{title: 'A spot just opened'}]);
  });

  test('gives the spot to the first who taps Book', async () => {
    await bookInTurn([second, first], session);

    expect(await second.bookingOf(session)).toMatchObject({state: 'booked'});
    expect(await first.bookingOf(session)).toMatchObject({state: 'waitlisted'});
  });

  test('closes the gap that the taker leaves in the waitlist', async () => {
    await first.book(session);

    expect(await second.bookingOf(session)).toMatchObject({waitlistPos: 1});
  });
});

describe('the late mark of a member who then joins the waitlist', () => {
  const lateMark = async () => ({
    late: (await holder.bookingOf(session)).late,
    count: (await stored('sessions', session.id)).lateCancelCount,
  });

  beforeEach(async () => {
    setNow(session.startsAt - HOUR);
    await holder.cancel(session);
    await bookInTurn([first, holder], session);
  });

  test('stays while they wait', async () => {
    expect(await lateMark()).toEqual({late: true, count: 1});
  });

  test('stays when they leave it', async () => {
    await holder.cancel(session);

    expect(await lateMark()).toEqual({late: true, count: 1});
  });

  test('stays when their place lapses', async () => {
    await markNoShows(session);

    expect(await lateMark()).toEqual({late: true, count: 1});
  });

  test('goes when they claim a free spot', async () => {
    await first.cancel(session);

    expect(await holder.book(session)).toMatchObject({
      state: 'booked',
      late: false,
    });
  });

  test('goes when they are promoted', async () => {
    const staff = await givenStaff();

    await staff.call('editSessions', {
      sessionId: session.id,
      scope: 'one',
      capacity: 3,
    });

    expect(await lateMark()).toEqual({late: false, count: 0});
  });
});

test('leaving a waitlist is never late', async () => {
  setNow(session.startsAt - 1);

  expect(await first.cancel(session)).toMatchObject({
    state: 'cancelled',
    late: false,
  });
});

test('leaving a waitlist moves those behind up', async () => {
  await first.cancel(session);

  expect(await second.bookingOf(session)).toMatchObject({waitlistPos: 1});
});

test('a member cannot cancel from the start on', async () => {
  setNow(session.startsAt);

  await expect(holder.cancel(session)).rejects.toMatchObject({code: 'closed'});
});

test("nobody can cancel another member's booking", async () => {
  const stranger = await givenMember();

  const attempt = stranger.call('cancelBooking', {
    sessionId: session.id,
    userId: holder.id,
  });

  await expect(attempt).rejects.toMatchObject({code: 'not-found'});
});

test('a push that fails does not fail the promotion', async () => {
  await holder.call('cancelBooking', {sessionId: session.id}, withBrokenPush());

  expect(await first.bookingOf(session)).toMatchObject({state: 'booked'});
});
