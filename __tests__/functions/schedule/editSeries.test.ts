import {givenMembers, givenStaff} from '../../support/people';
import {givenSeries, storedValues} from '../../support/series';
import {setNow} from '../../support/server';
import {bookInTurn, inDays} from '../../support/sessions';

let staff;

beforeEach(async () => {
  staff = await givenStaff();
});

const edit = (session, changes) =>
  staff.call('editSessions', {
    sessionId: session.id,
    scope: 'one',
    ...changes,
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
