import {givenClub} from '../../support/clubs';
import {OUTSIDERS} from '../../support/outsiders';
import {givenCoach, givenMember, givenStaff} from '../../support/people';
import {allStored, setNow} from '../../support/server';
import {givenClassType, givenSession, inDays} from '../../support/sessions';

const MONDAY_NOON_IN_PARIS = Date.parse('2027-03-01T11:00Z');

let staff;

beforeEach(async () => {
  setNow(MONDAY_NOON_IN_PARIS);
  staff = await givenStaff();
  await givenClassType({id: 'cycle', durationMin: 60});
});

const create = (details = {}, caller = staff) =>
  caller.call('createSessions', {
    id: 'plan',
    clubId: staff.staffClubId,
    classTypeId: 'cycle',
    date: '2027-03-02',
    time: '18:00',
    room: 'Studio 1',
    coachId: null,
    capacity: 12,
    ...details,
  });

async function startsInUtc() {
  return (await allStored('sessions'))
    .map(({startsAt}) => new Date(startsAt).toISOString().slice(0, 16))
    .sort();
}

test("a session carries its class's and its coach's details", async () => {
  const coach = await givenCoach();

  await create({coachId: coach.id});

  expect(await allStored('sessions')).toMatchObject([
    {
      className: 'Cycle 45',
      coachName: 'Noor',
      seriesId: null,
      startsAt: Date.parse('2027-03-02T17:00Z'),
      endsAt: Date.parse('2027-03-02T18:00Z'),
    },
  ]);
});

describe('a weekly repeat', () => {
  test('falls on each chosen weekday, the last day included', async () => {
    await create({weekdays: ['mon', 'thu'], until: '2027-03-11'});

    expect(await startsInUtc()).toEqual([
      '2027-03-04T17:00',
      '2027-03-08T17:00',
      '2027-03-11T17:00',
    ]);
  });

  test('stays at 18:00 in Paris when the clocks go forward', async () => {
    await create({date: '2027-03-21', weekdays: ['sun'], until: '2027-03-28'});

    expect(await startsInUtc()).toEqual([
      '2027-03-21T17:00',
      '2027-03-28T16:00',
    ]);
  });

  test('can fill every day of the next 26 weeks', async () => {
    const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

    await create({weekdays, until: '2027-08-30'});

    expect(await allStored('sessions')).toHaveLength(26 * 7);
  });

  test.each([
    ['a day past 26 weeks', '2027-08-31'],
    ['a day before its first session', '2027-03-03'],
    ['no last day', null],
  ])('until %s is refused', async (_when, until) => {
    await expect(create({weekdays: ['thu'], until})).rejects.toMatchObject({
      code: 'invalid',
      field: 'until',
    });
  });
});

describe('a repeated request', () => {
  test('keeps the bookings made in between', async () => {
    const {sessionIds} = await create();
    await (await givenMember()).book({id: sessionIds[0]});

    await create();

    expect(await allStored('sessions')).toMatchObject([{bookedCount: 1}]);
  });

  test('with other details is refused, not silently dropped', async () => {
    await create();

    await expect(create({room: 'Loft'})).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('a clash', () => {
  const weekly = {weekdays: ['tue'], until: '2027-03-16'};
  let yoga;

  beforeEach(async () => {
    yoga = await givenSession({name: 'Yoga', startsAt: inDays(8, '17:30')});
  });

  test('in any week is reported', async () => {
    const {clashes} = await create(weekly);

    expect(clashes).toEqual([
      {
        className: 'Yoga',
        startsAt: yoga.startsAt,
        room: 'Studio 1',
        coachName: null,
      },
    ]);
  });

  test('saves none of the sessions', async () => {
    await create(weekly);

    expect(await allStored('sessions')).toEqual([yoga]);
  });

  test('can be allowed', async () => {
    await create({...weekly, allowClashes: true});

    expect(await allStored('sessions')).toHaveLength(4);
  });
});

test("another club's room of the same name is no clash", async () => {
  await givenSession({club: await givenClub()});

  expect(await create()).toMatchObject({clashes: []});
});

test.each([
  ['capacity', 0],
  ['capacity', 201],
  ['capacity', 1.5],
  ['date', '2027-02-28'],
  ['date', '2027-04-31'],
  ['time', '24:00'],
  ['room', ' '],
  ['weekdays', 'mon'],
  ['classTypeId', 'unknown'],
  ['coachId', 'users/noor'],
])('%s %j is refused', async (field, value) => {
  await expect(
    create({until: '2027-03-16', [field]: value}),
  ).rejects.toMatchObject({
    code: 'invalid',
    field,
  });
});

test('a start earlier today is refused', async () => {
  await expect(
    create({date: '2027-03-01', time: '11:59'}),
  ).rejects.toMatchObject({field: 'time', message: 'That time has passed.'});
});

test('no input at all is refused', async () => {
  await expect(staff.call('createSessions', null)).rejects.toMatchObject({
    code: 'invalid',
  });
});

test('an archived class is refused', async () => {
  await givenClassType({id: 'cycle', archived: true});

  await expect(create()).rejects.toMatchObject({field: 'classTypeId'});
});

test("another club's class is refused", async () => {
  await givenClassType({id: 'cycle', club: await givenClub()});

  await expect(create()).rejects.toMatchObject({field: 'classTypeId'});
});

test("another club's coach is refused", async () => {
  const coach = await givenCoach({club: await givenClub()});

  await expect(create({coachId: coach.id})).rejects.toMatchObject({
    field: 'coachId',
  });
});

test('an inactive club is refused', async () => {
  await givenClub({id: staff.staffClubId, active: false});

  await expect(create()).rejects.toMatchObject({code: 'closed'});
});

test.each(OUTSIDERS)('%s is refused', async (_who, givenOutsider) => {
  await expect(create({}, await givenOutsider())).rejects.toMatchObject({
    code: 'not-allowed',
  });
});
