import {formatInstant} from '../../src/domain/time';
import {
  choose,
  control,
  fill,
  openSection,
  pickDateTime,
  press,
  see,
  seeNo,
} from '../support/actions';
import {launchApp} from '../support/app';
import {
  givenAssessed,
  givenSlot,
  storedResult,
  storedSlot,
} from '../support/assessments';
import {givenCoach, givenMember} from '../support/people';
import {allStored} from '../support/server';
import {givenSession, inDays} from '../support/sessions';

let coach, member;

beforeEach(async () => {
  [coach, member] = await Promise.all([givenCoach(), givenMember()]);
});

async function openConsole() {
  await launchApp(coach);
  await openSection('Coach console');
}

const pressDayOf = instant =>
  press(formatInstant(instant, 'Europe/Paris', 'dddd D MMMM'));

async function publishFrom(time) {
  await openConsole();
  await pressDayOf(inDays(2));
  await press('Publish slots');
  await pickDateTime('First slot at', time);
  await fill('Number of slots', '2');
  await press('Publish');
}

async function openSlotAwaitingResult() {
  const slot = await givenSlot({coach, member, startsAt: inDays(-1)});
  await openConsole();
  await press(/Lena Martin/);
  return slot;
}

test('a coach publishes a run, and its slots show on that day', async () => {
  await publishFrom('14:00');

  await see(/2 slots published/);
  expect(await see('14:00')).toBeVisible();
  expect(await see('14:30')).toBeVisible();
});

test("a coach's day lists only the classes that they teach", async () => {
  await givenSession({name: 'Lunch HIIT', coachId: coach.id});
  await givenSession({name: 'Stretch'});
  await openConsole();

  await pressDayOf(inDays(1));

  expect(await see('Lunch HIIT')).toBeVisible();
  await seeNo('Stretch');
});

test('a class that they teach leads to its booking list', async () => {
  await givenSession({name: 'Lunch HIIT', coachId: coach.id});
  await openConsole();
  await pressDayOf(inDays(1));

  await press(/Lunch HIIT/);

  expect(await see('Nobody is booked')).toBeVisible();
});

test('a run that overlaps a slot is refused in the form', async () => {
  await givenSlot({coach, startsAt: inDays(2, '14:45')});

  await publishFrom('14:00');

  expect(await see(/The 14:30 slot overlaps your slot/)).toBeVisible();
});

test('a coach cancels a booked slot, and the member is told', async () => {
  const slot = await givenSlot({coach, member});
  await openConsole();
  await pressDayOf(slot.startsAt);

  await press(/Lena Martin/);
  await press('Cancel slot');
  await press('Yes, cancel');

  await see('Slot cancelled');
  await control('Reopen slot');
  expect(await allStored('notifications')).toMatchObject([
    {userId: member.id, title: 'Your assessment is cancelled'},
  ]);
});

test('a coach reopens a slot that was cancelled late', async () => {
  const slot = await givenSlot({
    coach,
    member,
    state: 'cancelled',
    cancelReason: 'lateByMember',
  });
  await openConsole();
  await pressDayOf(slot.startsAt);

  await press(/Cancelled late/);
  await press('Reopen slot');

  await see('Slot reopened');
  expect(await see('Not booked')).toBeVisible();
});

test("colleagues' slots show only on request", async () => {
  const slot = await givenSlot({coach: await givenCoach({firstName: 'Marco'})});
  await openConsole();
  await pressDayOf(slot.startsAt);
  await see('You have no slots on this day');

  await press('All coaches');

  expect(await see('Marco')).toBeVisible();
});

test('a coach enters a result, with commas or points', async () => {
  const slot = await openSlotAwaitingResult();

  await press('Enter result');
  await fill('Weight (kg)', '72,5');
  await fill('Body fat (%)', '24.1');
  await choose('Add a score', 'Sit and reach');
  await fill('Value of test 1', '-2,5');
  await press('Save result');

  expect(await see('72.5 kg')).toBeVisible();
  expect(await storedResult(slot)).toMatchObject({
    weightKg: 72.5,
    bodyFatPct: 24.1,
    scores: [{name: 'Sit and reach', value: -2.5, unit: 'cm'}],
  });
});

test('a result with slips is blocked, with an error under each field', async () => {
  const slot = await openSlotAwaitingResult();

  await press('Enter result');
  await fill('Weight (kg)', '725');
  await choose('Add a score', 'Another test');
  await press('Save result');

  expect(await see(/Enter a number from 25 to 350/)).toBeVisible();
  expect(await see('Name the test.')).toBeVisible();
  expect(await see('Enter the value.')).toBeVisible();
  expect(await storedResult(slot)).toBeUndefined();
});

test('a correction keeps what the coach did not change', async () => {
  const plank = {name: 'Plank', value: 90, unit: 's'};
  const scores = [{name: 'Push-ups', value: 20, unit: 'reps'}, plank];
  const slot = await givenAssessed({coach, member, restingHr: 61, scores});
  await openConsole();
  await press('Previous week');
  await pressDayOf(slot.startsAt);
  await press(/Lena Martin/);

  await press('Correct result');
  await fill('Weight (kg)', '68');
  await press('Remove test 1');
  await press('Save result');

  await see('68 kg');
  expect(await storedResult(slot)).toMatchObject({
    weightKg: 68,
    restingHr: 61,
    scores: [plank],
  });
});

test('a coach marks a member who did not come', async () => {
  const slot = await openSlotAwaitingResult();

  await press('Mark no-show');
  await press('Yes, mark it');

  await see('Marked as a no-show');
  await see('No-show');
  expect(await storedSlot(slot)).toMatchObject({cancelReason: 'noShow'});
});
