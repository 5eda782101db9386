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
