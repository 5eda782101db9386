import {HOUR, MINUTE} from '../../../src/domain/time';
import {OUTSIDERS} from '../../support/outsiders';
import {
  givenCoach,
  givenMember,
  givenMembers,
  givenStaff,
} from '../../support/people';
import {givenSeries, storedValues} from '../../support/series';
import {setNow, stored} from '../../support/server';
import {
  bookInTurn,
  givenFullSession,
  givenSession,
  inDays,
} from '../../support/sessions';

let staff;

beforeEach(async () => {
  staff = await givenStaff();
});

const edit = (session, changes, caller = staff) =>
  caller.call('editSessions', {
    sessionId: session.id,
    scope: 'one',
    ...changes,
  });

const titlesSentTo = member => member.pushes().map(({title}) => title);

describe('raising the capacity from 10 to 12 with three waiting', () => {
  let session, waiting;

  beforeEach(async () => {
    session = await givenSession({capacity: 10});
    const members = await givenMembers(13);
    await bookInTurn(members, session);
    waiting = members.slice(10);
    await edit(session, {capacity: 12});
  });

  test('promotes two, and the third is now first', async () => {
    expect(
      await Promise.all(waiting.map(member => member.bookingOf(session))),
    ).toMatchObject([
      {state: 'booked'},
      {state: 'booked'},
      {state: 'waitlisted', waitlistPos: 1},
    ]);
  });

  test('tells the two who got in', () => {
    expect(waiting.map(titlesSentTo)).toEqual([
      ["You're in"],
      ["You're in"],
      [],
    ]);
  });
});

describe('with 3 booked, a capacity of', () => {
  test('3 is saved', async () => {
    const session = await givenSession({bookedCount: 3});

    await edit(session, {capacity: 3});

    expect(await stored('sessions', session.id)).toMatchObject({capacity: 3});
  });

  test('2 is refused, naming the number booked', async () => {
    const session = await givenSession({bookedCount: 3});

    await expect(edit(session, {capacity: 2})).rejects.toMatchObject({
      field: 'capacity',
      message: expect.stringContaining('3 people are booked'),
    });
  });
});

describe('with one member booked and one waiting', () => {
  let session, waiter;

  beforeEach(async () => {
    session = await givenFullSession();
    waiter = await givenMember();
    await waiter.book(session);
  });

  test.each([
    ['time', '19:15'],
    ['room', 'Loft'],
  ])('both are told of a new %s', async (field, value) => {
    await edit(session, {[field]: value});

    const told = [{body: expect.stringContaining(value)}];
    expect([session.holder.pushes(), waiter.pushes()]).toMatchObject([
      told,
      told,
    ]);
  });

  test('the notice of a new coach names them', async () => {
    await edit(session, {coachId: (await givenCoach()).id});

    expect(waiter.pushes()).toMatchObject([
      {body: expect.stringContaining('with Noor')},
    ]);
  });

  test('a repeated edit tells them once', async () => {
    await edit(session, {room: 'Loft'});
    await edit(session, {room: 'Loft'});

    expect(waiter.pushes()).toHaveLength(1);
  });

  test('their bookings move with the session', async () => {
    await edit(session, {time: '07:00', durationMin: 30});

    expect(await waiter.bookingOf(session)).toMatchObject({
      startsAt: inDays(1, '07:00'),
      endsAt: inDays(1, '07:30'),
    });
  });

  test('a move frees the old time for another booking', async () => {
    await edit(session, {time: '07:00'});

    const booking = await session.holder.book(await givenSession());

    expect(booking).toMatchObject({state: 'booked'});
  });

  test('a new room moves nobody into a spot that was given up late', async () => {
    setNow(session.startsAt - HOUR);
    await session.holder.cancel(session);

    await edit(session, {room: 'Loft'});

    expect(await waiter.bookingOf(session)).toMatchObject({
      state: 'waitlisted',
    });
  });
});

test('the coach can be taken off', async () => {
  const session = await givenSession({coachId: 'noor', coachName: 'Noor'});

  await edit(session, {coachId: null});

  expect(await stored('sessions', session.id)).toMatchObject({
    coachId: null,
    coachName: null,
  });
});

test('"this one" leaves the rest of its series', async () => {
  const series = await givenSeries([1, 8, 15]);

  await edit(series[1], {capacity: 20});

  expect(await storedValues(series, 'capacity')).toEqual([10, 20, 10]);
});

describe('"this and later ones"', () => {
  const SUNDAY_14_MARCH = Date.parse('2027-03-14T11:00Z');
  const editFrom = (session, changes) =>
    edit(session, {scope: 'andLater', ...changes});

  beforeEach(() => setNow(SUNDAY_14_MARCH));

  test('leaves the earlier ones', async () => {
    const series = await givenSeries([1, 8, 15]);

    await editFrom(series[1], {capacity: 20});

    expect(await storedValues(series, 'capacity')).toEqual([10, 20, 20]);
  });

  test('leaves other series', async () => {
    const [session] = await givenSeries([1]);
    const others = await givenSeries([8]);

    await editFrom(session, {capacity: 20});

    expect(await storedValues(others, 'capacity')).toEqual([10]);
  });

  test('skips a cancelled one', async () => {
    const series = await givenSeries([1, 8, 15]);
    await staff.call('cancelSessions', {sessionId: series[1].id, scope: 'one'});

    await editFrom(series[0], {capacity: 20});

    expect(await storedValues(series, 'capacity')).toEqual([20, 10, 20]);
  });

  test("keeps a later one's own room when only the time changes", async () => {
    const series = await givenSeries([1, 8]);
    await edit(series[1], {room: 'Loft'});

    await editFrom(series[0], {time: '19:00'});

    expect(await storedValues(series, 'room')).toEqual(['Studio 1', 'Loft']);
  });

  test("sets the club's time on both sides of a clock change", async () => {
    const series = await givenSeries([8, 15]);

    await editFrom(series[0], {time: '19:00'});

    expect(await storedValues(series, 'startsAt')).toEqual([
      Date.parse('2027-03-22T18:00Z'),
      Date.parse('2027-03-29T17:00Z'),
    ]);
  });

  test('moves the Mondays to Tuesday, and leaves the Thursdays', async () => {
    const series = await givenSeries([1, 4, 8, 11]);

    await editFrom(series[0], {date: '2027-03-16'});

    expect(await storedValues(series, 'startsAt')).toEqual(
      [2, 4, 9, 11].map(day => inDays(day)),
    );
  });

  test('moves them once when the request is repeated', async () => {
    const series = await givenSeries([1, 8]);

    await editFrom(series[0], {date: '2027-03-16'});
    await editFrom(series[0], {date: '2027-03-16'});

    expect(await storedValues(series, 'startsAt')).toEqual([
      inDays(2),
      inDays(9),
    ]);
  });

  test('refuses a move of a whole week', async () => {
    const series = await givenSeries([1, 8]);

    await expect(
      editFrom(series[0], {date: '2027-03-22'}),
    ).rejects.toMatchObject({field: 'date'});
  });

  test('changes none when one has too many booked', async () => {
    const series = await givenSeries([1, 2, 3]);
    await bookInTurn(await givenMembers(2), series[0]);

    await expect(editFrom(series[0], {capacity: 1})).rejects.toThrow(
      'Mon 15 Mar at 18:00',
    );

    expect(await storedValues(series, 'capacity')).toEqual([10, 10, 10]);
  });
});

describe('moving into a room that is taken', () => {
  let session;

  beforeEach(async () => {
    session = await givenSession();
    await givenSession({name: 'Yoga', room: 'Loft'});
  });

  test('reports the clash instead of saving', async () => {
    const {clashes} = await edit(session, {room: 'Loft'});

    expect(clashes).toMatchObject([{className: 'Yoga', room: 'Loft'}]);
    expect(await stored('sessions', session.id)).toEqual(session);
  });

  test('is saved once the clash is allowed', async () => {
    await edit(session, {room: 'Loft', allowClashes: true});

    expect(await stored('sessions', session.id)).toMatchObject({room: 'Loft'});
  });

  test('is not brought up again for a new capacity', async () => {
    await edit(session, {room: 'Loft', allowClashes: true});

    expect(await edit(session, {capacity: 20})).toMatchObject({clashes: []});
  });
});

test.each([
  ['capacity', 0],
  ['capacity', 201],
  ['capacity', null],
  ['date', '2020-01-01'],
  ['time', ''],
  ['room', ''],
  ['scope', 'all'],
  ['sessionId', 'a/b'],
])('%s %j is refused', async (field, value) => {
  await expect(
    edit(await givenSession(), {[field]: value}),
  ).rejects.toMatchObject({code: 'invalid', field});
});

describe('a session that has started', () => {
  let session;

  beforeEach(async () => {
    session = await givenSession();
    setNow(session.startsAt + 5 * MINUTE);
  });

  test('can take more people', async () => {
    await edit(session, {capacity: 11});

    expect(await stored('sessions', session.id)).toMatchObject({capacity: 11});
  });

  test('cannot be moved', async () => {
    await expect(edit(session, {time: '20:00'})).rejects.toMatchObject({
      code: 'closed',
    });
  });
});

test.each([
  ['an ended', () => givenSession({startsAt: inDays(-1)})],
  ['a cancelled', () => givenSession({state: 'cancelled'})],
])('%s session cannot be edited', async (_which, givenClosed) => {
  await expect(edit(await givenClosed(), {room: 'Loft'})).rejects.toMatchObject(
    {
      code: 'closed',
    },
  );
});

test.each(OUTSIDERS)('%s is refused', async (_who, givenOutsider) => {
  await expect(
    edit(await givenSession(), {room: 'Loft'}, await givenOutsider()),
  ).rejects.toMatchObject({code: 'not-allowed'});
});

test('an edit of one weekday leaves earlier sessions and the other weekday', async () => {
  const series = await givenSeries([1, 8, 10, 15]);

  await edit(series[1], {scope: 'sameWeekday', time: '19:00'});

  expect(await storedValues(series, 'startsAt')).toEqual([
    inDays(1),
    inDays(8, '19:00'),
    inDays(10),
    inDays(15, '19:00'),
  ]);
});
