import {HOUR, MINUTE} from '../../../src/domain/time';
import {OUTSIDERS} from '../../support/outsiders';
import {
  givenCoach,
  givenMember,
  givenMembers,
  givenStaff,
} from '../../support/people';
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
