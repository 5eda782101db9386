import {givenSlot, storedResult, storedSlot} from '../../support/assessments';
import {givenCoach, givenMember} from '../../support/people';
import {allStored, setNow} from '../../support/server';

let coach, member, slot;

beforeEach(async () => {
  [coach, member] = await Promise.all([givenCoach(), givenMember()]);
  slot = await givenSlot({coach, member});
  setNow(slot.startsAt);
});

const save = entry =>
  coach.call('saveAssessmentResult', {
    slotId: slot.id,
    weightKg: 72.5,
    ...entry,
  });
const markMissed = () => coach.call('markSlotMissed', {slotId: slot.id});

test('a result is stored clean, for the member who booked', async () => {
  await save({
    memberId: 'someone-else',
    weightKg: '72,5',
    bodyFatPct: '',
    restingHr: '61',
    scores: [{name: ' Plank ', value: '90', unit: 's', extra: true}],
    coachNotes: 'Well done. ',
  });

  expect(await storedResult(slot)).toEqual({
    id: slot.id,
    slotId: slot.id,
    clubId: slot.clubId,
    memberId: member.id,
    assessedAt: slot.startsAt,
    weightKg: 72.5,
    bodyFatPct: null,
    restingHr: 61,
    scores: [{name: 'Plank', value: 90, unit: 's'}],
    coachNotes: 'Well done.',
  });
});

test('a result makes its slot done', async () => {
  await save();

  expect(await storedSlot(slot)).toMatchObject({state: 'done'});
});

test('a correction replaces the result', async () => {
  await save({weightKg: 27.5});
  await save({weightKg: 72.5});

  expect(await allStored('assessmentResults')).toMatchObject([
    {weightKg: 72.5},
  ]);
});

test('the member is told of a result and a correction, but not of a repeat', async () => {
  await save();
  await save();
  await save({weightKg: 73});

  expect(member.pushes()).toMatchObject([
    {title: 'Your results are ready'},
    {title: 'Your results were corrected'},
  ]);
});

test('the notice holds no measurement', async () => {
  await save({weightKg: 72.5});

  expect(JSON.stringify(member.pushes())).not.toContain('72.5');
});

test('a result cannot be entered before the start', async () => {
  setNow(slot.startsAt - 1);

  await expect(save()).rejects.toMatchObject({code: 'closed'});
});

test('a slot that the member cancelled takes no result', async () => {
  slot = await givenSlot({
    coach,
    member,
    startsAt: slot.startsAt,
    state: 'cancelled',
    cancelReason: 'lateByMember',
  });

  await expect(save()).rejects.toMatchObject({code: 'closed'});
});

test.each([
  [{weightKg: 725}, 'weightKg'],
  [{scores: 'Plank'}, 'scores'],
  [{scores: [null]}, 'scores[0]'],
  [{scores: [{name: 'Plank'}]}, 'scores[0].value'],
  [{coachNotes: {text: 'Well done.'}}, 'coachNotes'],
])('%j is refused under %s', async (entry, field) => {
  await expect(save(entry)).rejects.toMatchObject({code: 'invalid', field});
});

test('a member who did not come is marked as a no-show', async () => {
  await markMissed();

  expect(await storedSlot(slot)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'noShow',
  });
});

test('a result puts a wrong no-show right', async () => {
  await markMissed();

  await save();

  expect(await storedSlot(slot)).toMatchObject({
    state: 'done',
    cancelReason: null,
  });
});

test('a slot with a result cannot be a no-show', async () => {
  await save();

  await expect(markMissed()).rejects.toMatchObject({code: 'closed'});
});
