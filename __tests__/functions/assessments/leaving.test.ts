import {cancelFutureSlots} from '../../../functions/src/assessments/cancelFutureSlots';
import {forgetAssessments} from '../../../functions/src/assessments/forgetAssessments';
import {
  givenAssessed,
  givenSlot,
  storedResult,
  storedSlot,
} from '../../support/assessments';
import {givenClub} from '../../support/clubs';
import {givenCoach, givenMember} from '../../support/people';
import {allStored, server} from '../../support/server';
import {inDays} from '../../support/sessions';

let coach, member;

beforeEach(async () => {
  [coach, member] = await Promise.all([givenCoach(), givenMember()]);
});

const stateOf = async slot => (await storedSlot(slot)).state;

describe('cancelling future slots', () => {
  test("of a club leaves another club's alone", async () => {
    const own = await givenSlot({coach});
    const other = await givenSlot({
      coach: await givenCoach({club: await givenClub()}),
    });

    await cancelFutureSlots(server, {clubId: own.clubId});

    expect(await stateOf(own)).toBe('cancelled');
    expect(await stateOf(other)).toBe('open');
  });

  test("of a coach leaves a colleague's alone", async () => {
    const own = await givenSlot({coach});
    const other = await givenSlot({coach: await givenCoach()});

    await cancelFutureSlots(server, {coachId: coach.id});

    expect(await stateOf(own)).toBe('cancelled');
    expect(await stateOf(other)).toBe('open');
  });

  test('leaves a slot that awaits its result', async () => {
    const past = await givenSlot({coach, member, startsAt: inDays(-1)});

    await cancelFutureSlots(server, {coachId: coach.id});

    expect(await stateOf(past)).toBe('booked');
  });

  test('tells a booked member once, however often it runs', async () => {
    await givenSlot({coach, member});

    await cancelFutureSlots(server, {coachId: coach.id});
    await cancelFutureSlots(server, {coachId: coach.id});

    expect(member.pushes()).toMatchObject([
      {title: 'Your assessment is cancelled'},
    ]);
  });
});

describe('forgetting a member', () => {
  test("erases their results, and nobody else's", async () => {
    const other = await givenMember();
    await givenAssessed({coach, member});
    await givenAssessed({coach, member: other, daysAgo: 2});

    await forgetAssessments(server, member.id);

    expect(await allStored('assessmentResults')).toMatchObject([
      {memberId: other.id},
    ]);
  });

  test('takes their name off past slots', async () => {
    const slot = await givenAssessed({coach, member});

    await forgetAssessments(server, member.id);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'done',
      memberId: null,
      memberName: null,
    });
  });

  test('frees their booked slot', async () => {
    const slot = await givenSlot({coach, member});

    await forgetAssessments(server, member.id);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'open',
      memberId: null,
      memberName: null,
    });
  });

  test('closes a slot that awaited their result', async () => {
    const slot = await givenSlot({coach, member, startsAt: inDays(-1)});

    await forgetAssessments(server, member.id);

    expect(await stateOf(slot)).toBe('cancelled');
  });
});

describe('forgetting a coach', () => {
  test('cancels their slots and takes their name off', async () => {
    const slot = await givenSlot({coach, member});

    await forgetAssessments(server, coach.id);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'cancelled',
      coachName: null,
    });
  });

  test('leaves members the results that they recorded', async () => {
    const slot = await givenAssessed({coach, member});

    await forgetAssessments(server, coach.id);

    expect(await storedResult(slot)).toMatchObject({
      memberId: member.id,
      weightKg: 70,
    });
  });
});

describe('while an account is being deleted', () => {
  beforeEach(() => server.db.doc(`allowances/${member.id}`).delete());

  test('it can book nothing', async () => {
    const slot = await givenSlot({coach});

    await expect(
      member.call('bookAssessment', {slotId: slot.id}),
    ).rejects.toMatchObject({code: 'not-found'});
  });

  test('no result can be saved for it', async () => {
    await expect(givenAssessed({coach, member})).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});
