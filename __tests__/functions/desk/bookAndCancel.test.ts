import {HOUR} from '../../../src/domain/time';
import {givenClub} from '../../support/clubs';
import {givenDeskFor} from '../../support/desk';
import {givenMember} from '../../support/people';
import {setNow} from '../../support/server';
import {givenBookings, givenSession} from '../../support/sessions';

let session, desk, member;

beforeEach(async () => {
  session = await givenSession({capacity: 1});
  desk = await givenDeskFor(session);
  member = await givenMember();
});

describe('booking for a member', () => {
  test('gives them the spot, whatever their home club', async () => {
    const visitor = await givenMember({club: await givenClub()});

    await desk.book(visitor);

    expect(await visitor.bookingOf(session)).toMatchObject({state: 'booked'});
  });

  test('tells them once, also when it is repeated', async () => {
    await desk.book(member);
    await desk.book(member);

    expect(member.pushes()).toMatchObject([{title: "You're booked"}]);
  });

  test('puts them on the waitlist of a full class', async () => {
    await desk.book(await givenMember());

    expect(await desk.book(member)).toMatchObject({
      state: 'waitlisted',
      waitlistPos: 1,
    });
  });

  test('keeps to their limit of 6', async () => {
    await givenBookings(member, 6);

    await expect(desk.book(member)).rejects.toMatchObject({
      code: 'limit-reached',
    });
  });

  test('is refused when the account is gone', async () => {
    await expect(desk.book({id: 'gone'})).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('cancelling for a member', () => {
  beforeEach(() => member.book(session));

  test('tells them once, also when it is repeated', async () => {
    await desk.cancel(member);
    await desk.cancel(member);

    expect(member.pushes()).toMatchObject([{title: 'Booking cancelled'}]);
  });

  test('on time, promotes the first in line', async () => {
    const waiting = await givenMember();
    await waiting.book(session);

    await desk.cancel(member);

    expect(await waiting.bookingOf(session)).toMatchObject({state: 'booked'});
  });

  test('under 2 hours before the start, is flagged late', async () => {
    setNow(session.startsAt - HOUR);

    expect(await desk.cancel(member)).toMatchObject({
      late: true,
      cancelReason: 'staff',
    });
  });

  test('is refused once the class has ended', async () => {
    setNow(session.endsAt);

    await expect(desk.cancel(member)).rejects.toMatchObject({code: 'closed'});
  });
});
