import {screen} from '@testing-library/react-native';
import {HOUR} from '../../src/domain/time';
import {control, openSection, press, see, seeNo} from '../support/actions';
import {launchApp} from '../support/app';
import {givenAssessed, givenSlot, storedSlot} from '../support/assessments';
import {givenClub} from '../support/clubs';
import {givenCoach, givenMember} from '../support/people';
import {now} from '../support/server';
import {inDays} from '../support/sessions';

let coach, member;

beforeEach(async () => {
  [coach, member] = await Promise.all([givenCoach(), givenMember()]);
});

async function openAssessments() {
  const phone = await launchApp(member);
  await openSection('Assessments');
  return phone;
}

test('a member books an open slot, and it becomes their next assessment', async () => {
  const slot = await givenSlot({coach, startsAt: inDays(1, '10:00')});
  await openAssessments();

  await press('Book an assessment');
  await press('Tomorrow at 10:00 with Noor');
  await press('Book');

  expect(await see('Your next assessment')).toBeVisible();
  expect(await storedSlot(slot)).toMatchObject({memberId: member.id});
});

test("taken slots, past slots and other clubs' slots are not offered", async () => {
  await givenSlot({coach, member: await givenMember()});
  await givenSlot({coach, startsAt: inDays(-1)});
  await givenSlot({coach: await givenCoach({club: await givenClub()})});
  await openAssessments();

  await press('Book an assessment');

  expect(await see('No open slots')).toBeVisible();
});

test('a member who holds a slot can look at others but not book one', async () => {
  await givenSlot({coach, member});
  await givenSlot({coach, startsAt: inDays(1, '10:00')});
  await openAssessments();

  await press('See open slots');
  await press('Tomorrow at 10:00 with Noor');

  expect(await see(/You already have an assessment booked/)).toBeVisible();
  expect(await control('Book')).toBeDisabled();
});

test('a member cancels their assessment, after a question', async () => {
  const slot = await givenSlot({coach, member});
  await openAssessments();

  await press('Cancel assessment');
  await press('Yes, cancel');

  await see('Assessment cancelled');
  await seeNo('Your next assessment');
  expect(await storedSlot(slot)).toMatchObject({state: 'open'});
});

test('under 12 hours before the start, the question says that it is late', async () => {
  await givenSlot({coach, member, startsAt: now() + 11 * HOUR});
  await openAssessments();

  await press('Cancel assessment');

  expect(await see('Cancel late?')).toBeVisible();
});

test('a result shows its measurements, scores and notes', async () => {
  await givenAssessed({
    coach,
    member,
    weightKg: 72.5,
    bodyFatPct: 24.1,
    restingHr: 61,
    scores: [{name: 'Plank', value: 90, unit: 's'}],
    coachNotes: 'Strong core.',
  });
  await openAssessments();

  await press('Details of the latest result');

  for (const text of ['Strong core.', '90 s', '72.5 kg', '24.1%', '61 bpm']) {
    expect(await see(text)).toBeVisible();
  }
});

test('one result has no trend line', async () => {
  await givenAssessed({coach, member});
  await openAssessments();

  await see('Weight over time');

  expect(screen.queryByText('Weight trend')).toBeNull();
});

test('two results give a trend line and the change since last time', async () => {
  await givenAssessed({coach, member, daysAgo: 60, weightKg: 72.5});
  await givenAssessed({coach, member, daysAgo: 1, weightKg: 71.2});

  await openAssessments();

  expect(await see('Down 1.3 kg')).toBeVisible();
  expect(
    screen.getByLabelText('From 72.5 kg to 71.2 kg over 2 assessments'),
  ).toBeVisible();
});

test('after a cold start offline, the booking shows and cannot be cancelled', async () => {
  const slot = await givenSlot({coach, member});
  const phone = await openAssessments();
  await phone.hasSaved(slot.id);
  phone.setOnline(false);

  await phone.restart();
  await openSection('Assessments');

  expect(await control('Cancel assessment')).toBeDisabled();
});

test('results are not saved on the phone', async () => {
  await givenAssessed({coach, member});
  const phone = await openAssessments();
  await see('Latest result');

  const bookedSince = await givenSlot({coach, member});
  await phone.hasSaved(bookedSince.id);

  expect([...phone.device.storage.items.values()].join()).not.toContain(
    'weightKg',
  );
});
