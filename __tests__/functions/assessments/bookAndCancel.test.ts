import {HOUR} from '../../../src/domain/time';
import {givenSlot, storedSlot} from '../../support/assessments';
import {givenClub} from '../../support/clubs';
import {givenCoach, givenMember, givenMembers} from '../../support/people';
import {
  allStored,
  anotherInstance,
  setNow,
  withBrokenPush,
} from '../../support/server';
import {inDays} from '../../support/sessions';

let coach, member, slot;

beforeEach(async () => {
  [coach, member] = await Promise.all([givenCoach(), givenMember()]);
  slot = await givenSlot({coach});
});

const book = (who, {id}, instance) =>
  who.call('bookAssessment', {slotId: id}, instance);
const cancel = (who, {id}) => who.call('cancelAssessment', {slotId: id});
const outcomeOf = request =>
  request.then(
    () => 'booked',
    refusal => refusal.code,
  );
const givenLaterSlot = () => givenSlot({coach, startsAt: inDays(3)});

describe('booking', () => {
  test("puts the member's name on the slot", async () => {
    await book(member, slot);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'booked',
      memberId: member.id,
      memberName: 'Lena Martin',
    });
  });

  test('tells the coach once, however often it is sent', async () => {
    await book(member, slot);
    await book(member, slot);

    expect(coach.pushes()).toMatchObject([
      {title: 'New assessment booking', link: {to: 'coachConsole'}},
    ]);
  });

  test('stands when the coach cannot be told', async () => {
    await book(member, slot, withBrokenPush());

    expect(await storedSlot(slot)).toMatchObject({state: 'booked'});
  });

  test('of two members racing for a slot, one gets it', async () => {
    const rivals = await givenMembers(2);

    const outcomes = await Promise.all(
      rivals.map(rival => outcomeOf(book(rival, slot, anotherInstance()))),
    );

    expect([...outcomes].sort()).toEqual(['booked', 'full']);
    expect(await storedSlot(slot)).toMatchObject({
      memberId: rivals[outcomes.indexOf('booked')].id,
    });
  });

  test('a member racing for two slots holds one', async () => {
    const slots = [slot, await givenLaterSlot()];

    const outcomes = await Promise.all(
      slots.map(each => outcomeOf(book(member, each, anotherInstance()))),
    );

    const states = (await allStored('assessmentSlots')).map(({state}) => state);
    expect(outcomes.sort()).toEqual(['booked', 'limit-reached']);
    expect(states.sort()).toEqual(['booked', 'open']);
  });

  test('a second future slot is refused', async () => {
    await book(member, slot);

    expect(await outcomeOf(book(member, await givenLaterSlot()))).toBe(
      'limit-reached',
    );
  });

  test('a slot that has started no longer counts as the one booking', async () => {
    const later = await givenLaterSlot();
    await book(member, slot);
    setNow(slot.startsAt);

    expect(await outcomeOf(book(member, later))).toBe('booked');
  });

  test('closes at the start', async () => {
    setNow(slot.startsAt);

    expect(await outcomeOf(book(member, slot))).toBe('closed');
  });

  test('is refused away from the home club', async () => {
    const visitor = await givenMember({club: await givenClub()});

    expect(await outcomeOf(book(visitor, slot))).toBe('not-allowed');
  });

  test("is refused to the slot's own coach", async () => {
    expect(await outcomeOf(book(coach, slot))).toBe('not-allowed');
  });

  test.each([
    ['unknown', 'not-found'],
    ['users/lena', 'invalid'],
    [42, 'invalid'],
    [undefined, 'invalid'],
  ])('the slot id %p is refused as %s', async (id, code) => {
    expect(await outcomeOf(book(member, {id}))).toBe(code);
  });
});

describe('cancelling', () => {
  beforeEach(() => book(member, slot));

  test('exactly 12 hours before reopens the slot, without the name', async () => {
    setNow(slot.startsAt - 12 * HOUR);

    await cancel(member, slot);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'open',
      memberId: null,
      memberName: null,
    });
  });

  test('a moment under 12 hours before cancels the slot', async () => {
    setNow(slot.startsAt - 12 * HOUR + 1);

    await cancel(member, slot);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'lateByMember',
    });
  });

  test('late still frees the member to book again', async () => {
    const later = await givenLaterSlot();
    setNow(slot.startsAt - HOUR);

    await cancel(member, slot);

    expect(await outcomeOf(book(member, later))).toBe('booked');
  });

  test('tells the coach once, however often it is sent', async () => {
    await cancel(member, slot);
    await cancel(member, slot);

    expect(coach.pushes()).toMatchObject([
      {title: 'New assessment booking'},
      {title: 'A member cancelled'},
    ]);
  });

  test('closes at the start', async () => {
    setNow(slot.startsAt);

    await expect(cancel(member, slot)).rejects.toMatchObject({code: 'closed'});
  });

  test("leaves another member's booking alone", async () => {
    await cancel(await givenMember(), slot);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'booked',
      memberId: member.id,
    });
  });
});
