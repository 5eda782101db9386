import {cancelSession} from '../../../src/domain/booking/sessionChanges';
import {DAY, HOUR, MINUTE} from '../../../src/domain/time';
import {givenDeskFor, markNoShows} from '../../support/desk';
import {givenMembers} from '../../support/people';
import {server, setNow, stored} from '../../support/server';
import {bookInTurn, givenSession} from '../../support/sessions';

let session, desk, first, second, waiting;

beforeEach(async () => {
  session = await givenSession({capacity: 2});
  desk = await givenDeskFor(session);
  [first, second, waiting] = await givenMembers(3);
  await bookInTurn([first, second, waiting], session);
  setNow(session.startsAt - 10 * MINUTE);
});

const counters = () => stored('sessions', session.id);
const stateOf = async member => (await member.bookingOf(session)).state;

describe('checking in', () => {
  test('marks that member alone as attended', async () => {
    await desk.checkIn(first);

    expect(await stateOf(first)).toBe('attended');
    expect(await stateOf(second)).toBe('booked');
  });

  test('counts once when it is repeated', async () => {
    await Promise.all([desk.checkIn(first), desk.checkIn(first)]);

    expect(await counters()).toMatchObject({attendedCount: 1, bookedCount: 2});
  });

  test('keeps the member from becoming a no-show', async () => {
    await desk.checkIn(first);

    await markNoShows(session);

    expect(await stateOf(first)).toBe('attended');
  });

  test('corrects a no-show, even the day after', async () => {
    await markNoShows(session);
    setNow(session.startsAt + DAY);

    await desk.checkIn(first);

    expect(await counters()).toMatchObject({attendedCount: 1, noShowCount: 1});
  });

  test('opens 2 hours before the start', async () => {
    setNow(session.startsAt - 2 * HOUR);

    await desk.checkIn(first);

    expect(await stateOf(first)).toBe('attended');
  });

  test('is closed any earlier', async () => {
    setNow(session.startsAt - 2 * HOUR - 1);

    await expect(desk.checkIn(first)).rejects.toMatchObject({code: 'closed'});
  });

  test('is closed for a cancelled session', async () => {
    await server.rosters.change(session.id, {
      others: 'everyone',
      apply: cancelSession,
    });

    await expect(desk.checkIn(first)).rejects.toMatchObject({code: 'closed'});
  });

  test('is refused for someone who is only waiting', async () => {
    await expect(desk.checkIn(waiting)).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('undoing a check-in', () => {
  beforeEach(() => desk.checkIn(first));

  test('leaves the member booked', async () => {
    await desk.undoCheckIn(first);

    expect(await stateOf(first)).toBe('booked');
  });

  test('counts once when it is repeated', async () => {
    await desk.undoCheckIn(first);
    await desk.undoCheckIn(first);

    expect(await counters()).toMatchObject({attendedCount: 0, bookedCount: 2});
  });

  test('gives a no-show once the sweep has passed', async () => {
    await markNoShows(session);

    await desk.undoCheckIn(first);

    expect(await stateOf(first)).toBe('noShow');
  });

  test('gives no spot to someone who is waiting', async () => {
    await desk.undoCheckIn(waiting);

    expect(await stateOf(waiting)).toBe('waitlisted');
  });
});

describe('checking in all', () => {
  test('takes everyone with a spot, and leaves the waitlist', async () => {
    await desk.checkInAll();

    expect(await counters()).toMatchObject({
      attendedCount: 2,
      waitlistCount: 1,
    });
  });

  test('leaves out a member who cancelled', async () => {
    await first.cancel(session);

    await desk.checkInAll();

    expect(await stateOf(first)).toBe('cancelled');
  });

  test('corrects the no-shows of a register done late', async () => {
    await markNoShows(session);

    await desk.checkInAll();

    expect(await counters()).toMatchObject({attendedCount: 2, noShowCount: 0});
  });

  test('is closed the day before', async () => {
    setNow(session.startsAt - DAY);

    await expect(desk.checkInAll()).rejects.toMatchObject({code: 'closed'});
  });
});
