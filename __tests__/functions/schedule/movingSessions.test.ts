import {dateAt, DAY, MINUTE} from '../../../src/domain/time';
import {givenDeskFor} from '../../support/desk';
import {givenMember, givenStaff} from '../../support/people';
import {setNow, stored} from '../../support/server';
import {givenSession, inDays} from '../../support/sessions';

let staff, member, session;

beforeEach(async () => {
  [staff, member, session] = await Promise.all([
    givenStaff(),
    givenMember(),
    givenSession({startsAt: inDays(1, '18:00')}),
  ]);
  await member.book(session);
});

const move = changes =>
  staff.call('editSessions', {sessionId: session.id, scope: 'one', ...changes});

describe('after a check-in at 17:30 for 18:00', () => {
  const moveToNextDay = () =>
    move({date: dateAt(session.startsAt + DAY, 'Europe/Paris')});

  beforeEach(async () => {
    const desk = await givenDeskFor(session);
    setNow(session.startsAt - 30 * MINUTE);
    await desk.checkIn(member);
  });

  test('a move to the next day makes the member booked again', async () => {
    await moveToNextDay();

    expect(await member.bookingOf(session)).toMatchObject({state: 'booked'});
  });

  test('a move to the next day counts nobody as attended', async () => {
    await moveToNextDay();

    expect(await stored('sessions', session.id)).toMatchObject({
      bookedCount: 1,
      attendedCount: 0,
    });
  });

  test('a delay of a quarter of an hour keeps the check-in', async () => {
    await move({time: '18:15'});

    expect(await member.bookingOf(session)).toMatchObject({state: 'attended'});
  });
});

describe('for a member who also has Yoga at 20:00', () => {
  const warning = {
    body: expect.stringContaining('It overlaps your booking for Yoga.'),
  };
  const noWarning = {body: expect.not.stringContaining('overlaps')};
  let yoga;

  beforeEach(async () => {
    yoga = await givenSession({
      name: 'Yoga',
      room: 'Loft',
      startsAt: inDays(1, '20:00'),
    });
    await member.book(yoga);
  });

  test('a move to 19:30 keeps both bookings', async () => {
    await move({time: '19:30'});

    expect(
      await Promise.all([session, yoga].map(member.bookingOf)),
    ).toMatchObject([{state: 'booked'}, {state: 'booked'}]);
  });

  test('the notice of a move to 19:30 names Yoga', async () => {
    await move({time: '19:30'});

    expect(member.pushes()).toMatchObject([warning]);
  });

  test('the notice of a class that now runs past 20:00 names Yoga', async () => {
    await move({durationMin: 150});

    expect(member.pushes()).toMatchObject([warning]);
  });

  test('a move to 19:00, back to back, warns of nothing', async () => {
    await move({time: '19:00'});

    expect(member.pushes()).toMatchObject([noWarning]);
  });

  test('the rest of the class are not warned', async () => {
    const classmate = await givenMember();
    await classmate.book(session);

    await move({time: '19:30'});

    expect(classmate.pushes()).toMatchObject([noWarning]);
  });
});
