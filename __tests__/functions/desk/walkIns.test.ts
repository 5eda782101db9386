import {MINUTE} from '../../../src/domain/time';
import {givenDeskFor, markNoShows} from '../../support/desk';
import {givenMember, givenMembers} from '../../support/people';
import {setNow, stored} from '../../support/server';
import {
  bookInTurn,
  givenBookings,
  givenFullSession,
  givenSession,
  inDays,
} from '../../support/sessions';

test('with 13 of 15 booked and two walk-ins added, all 15 can be checked in', async () => {
  const session = await givenSession({capacity: 15});
  const desk = await givenDeskFor(session);
  const members = await givenMembers(15);
  await bookInTurn(members.slice(0, 13), session);
  setNow(session.startsAt - 5 * MINUTE);
  await Promise.all(members.slice(13).map(desk.addWalkIn));

  await Promise.all(members.map(desk.checkIn));

  expect(await stored('sessions', session.id)).toMatchObject({
    bookedCount: 15,
    attendedCount: 15,
  });
});

describe('with one spot free', () => {
  let session, desk, member;

  beforeEach(async () => {
    session = await givenSession({capacity: 1, startsAt: inDays(1, '00:30')});
    desk = await givenDeskFor(session);
    member = await givenMember();
    setNow(session.startsAt - 5 * MINUTE);
  });

  test('a walk-in is checked in at once', async () => {
    await desk.addWalkIn(member);

    expect(await member.bookingOf(session)).toMatchObject({
      state: 'attended',
      memberName: 'Lena Martin',
    });
  });

  test('adding the same walk-in twice takes one spot', async () => {
    await desk.addWalkIn(member);
    await desk.addWalkIn(member);

    expect(await stored('sessions', session.id)).toMatchObject({
      bookedCount: 1,
    });
  });

  test('of two walk-ins at once, one gets in', async () => {
    const other = await givenMember();

    const results = await Promise.allSettled(
      [member, other].map(desk.addWalkIn),
    );

    expect(results.map(({status}) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('a walk-in is taken until the last moment of the class', async () => {
    await markNoShows(session);
    setNow(session.endsAt - 1);

    await desk.addWalkIn(member);

    expect(await member.bookingOf(session)).toMatchObject({state: 'attended'});
  });

  test('a walk-in is refused once the class has ended', async () => {
    setNow(session.endsAt);

    await expect(desk.addWalkIn(member)).rejects.toMatchObject({
      code: 'closed',
    });
  });

  test('someone who cancelled late and comes after all is no late cancellation', async () => {
    await member.book(session);
    await member.cancel(session);

    await desk.addWalkIn(member);

    expect(await stored('sessions', session.id)).toMatchObject({
      attendedCount: 1,
      lateCancelCount: 0,
    });
  });

  test('someone booked elsewhere at that time is refused, naming the class', async () => {
    await member.book(
      await givenSession({name: 'Stretch', startsAt: session.startsAt}),
    );
    setNow(session.startsAt);

    await expect(desk.addWalkIn(member)).rejects.toMatchObject({
      code: 'overlap',
      message: expect.stringContaining('Stretch'),
    });
  });

  test('before the start, the limit of 6 holds for a walk-in', async () => {
    await givenBookings(member, 6);

    await expect(desk.addWalkIn(member)).rejects.toMatchObject({
      code: 'limit-reached',
    });
  });

  test('a class under way does not count toward the limit', async () => {
    await givenBookings(member, 6);
    setNow(session.startsAt);

    await desk.addWalkIn(member);

    expect(await member.bookingOf(session)).toMatchObject({state: 'attended'});
  });
});

describe('in a full class under way', () => {
  let session, desk, first, second;

  beforeEach(async () => {
    session = await givenFullSession();
    desk = await givenDeskFor(session);
    [first, second] = await givenMembers(2);
    await bookInTurn([first, second], session);
    setNow(session.startsAt + 5 * MINUTE);
  });

  test('a walk-in is refused', async () => {
    await expect(desk.addWalkIn(first)).rejects.toMatchObject({code: 'full'});
  });

  test("an absent member's spot can go to someone who is there", async () => {
    await desk.cancel(session.holder);

    await desk.addWalkIn(second);

    expect(await second.bookingOf(session)).toMatchObject({
      state: 'attended',
      waitlistPos: null,
    });
  });

  test('the waitlist closes up behind someone who is let in', async () => {
    await desk.cancel(session.holder);

    await desk.addWalkIn(first);

    expect(await second.bookingOf(session)).toMatchObject({waitlistPos: 1});
  });
});
