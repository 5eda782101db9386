import {clockAt, instantAt} from '../../../src/domain/time';
import {givenSlot, slotRun} from '../../support/assessments';
import {givenClub} from '../../support/clubs';
import {givenCoach} from '../../support/people';
import {allStored, setNow} from '../../support/server';
import {givenSession, inDays} from '../../support/sessions';

let coach;

beforeEach(async () => {
  setNow(instantAt('2027-01-07', '12:00', 'Europe/Paris'));
  coach = await givenCoach();
});

const publish = details => coach.call('publishSlots', slotRun(details));

async function storedTimes() {
  const slots = await allStored('assessmentSlots');
  return slots.map(({startsAt}) => clockAt(startsAt, 'Europe/Paris')).sort();
}

test("a run is spaced by its length and its break, on the club's clock", async () => {
  await publish({time: '09:00', durationMin: 30, breakMin: 10, count: 3});

  expect(await storedTimes()).toEqual(['09:00', '09:40', '10:20']);
});

test("slots open at the coach's own club, whichever club is sent", async () => {
  await publish({count: 1, clubId: (await givenClub()).id});

  expect(await allStored('assessmentSlots')).toMatchObject([
    {
      state: 'open',
      clubId: coach.staffClubId,
      coachId: coach.id,
      coachName: 'Noor',
    },
  ]);
});

test('a run sent twice is published once', async () => {
  await publish({runId: 'run'});
  await publish({runId: 'run'});

  expect(await storedTimes()).toHaveLength(3);
});

test.each([{time: '14:00'}, {count: 2}, {count: 4}])(
  'a run sent again with %j says that the first one stands',
  async change => {
    await publish({runId: 'run'});

    await expect(publish({runId: 'run', ...change})).rejects.toMatchObject({
      code: 'conflict',
    });
  },
);

test('one overlap refuses the whole run, and names the clash', async () => {
  await givenSlot({coach, startsAt: inDays(2, '10:15')});

  await expect(publish()).rejects.toMatchObject({
    code: 'overlap',
    message: 'The 10:00 slot overlaps your slot from 10:15 to 10:45.',
  });
  expect(await storedTimes()).toEqual(['10:15']);
});

test('a run cannot overlap a class that the coach gives', async () => {
  await givenSession({coachId: coach.id, startsAt: inDays(2, '08:15')});

  await expect(publish()).rejects.toThrow('overlaps your Cycle 45 class');
});

test('a run can end just as another slot starts', async () => {
  await givenSlot({coach, startsAt: inDays(2, '10:30')});

  await publish();

  expect(await storedTimes()).toEqual(['09:00', '09:30', '10:00', '10:30']);
});

test('a cancelled slot is not in the way', async () => {
  await givenSlot({coach, state: 'cancelled', cancelReason: 'byClub'});

  await publish({time: '10:00', count: 1});

  expect(await storedTimes()).toEqual(['10:00', '10:00']);
});

test("a colleague's slot is not in the way", async () => {
  await givenSlot({coach: await givenCoach()});

  await publish({time: '10:00', count: 1});

  expect(await storedTimes()).toEqual(['10:00', '10:00']);
});

test('of two overlapping runs sent at once, one is published', async () => {
  await Promise.allSettled([
    publish({time: '09:00'}),
    publish({time: '09:15'}),
  ]);

  expect(await storedTimes()).toHaveLength(3);
});

test.each([
  ['a past day', {date: '2027-01-06'}, 'date'],
  ['a day beyond 8 weeks', {date: '2027-03-05'}, 'date'],
  ['a day that does not exist', {date: '2027-02-30'}, 'date'],
  ['a time that has passed', {date: '2027-01-07', time: '11:00'}, 'time'],
  ['a run past midnight', {time: '23:00'}, 'count'],
  ['17 slots', {count: 17}, 'count'],
  ['slots of 5 minutes', {durationMin: 5}, 'durationMin'],
  ['a negative break', {breakMin: -10}, 'breakMin'],
  ['a path as its id', {runId: 'a/b'}, 'runId'],
])('%s is refused under its field', async (_, details, field) => {
  await expect(publish(details)).rejects.toMatchObject({
    code: 'invalid',
    field,
  });
});

test('a deactivated club takes no slots', async () => {
  coach = await givenCoach({club: await givenClub({active: false})});

  await expect(publish()).rejects.toMatchObject({code: 'closed'});
});
