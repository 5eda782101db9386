import {givenSlot, storedSlot} from '../../support/assessments';
import {givenCoach, givenMember} from '../../support/people';
import {setNow} from '../../support/server';

let coach, member, slot;

beforeEach(async () => {
  [coach, member] = await Promise.all([givenCoach(), givenMember()]);
  slot = await givenSlot({coach, member});
});

const cancelAs = who => who.call('cancelSlot', {slotId: slot.id});
const reopenAs = who => who.call('reopenSlot', {slotId: slot.id});

test('a coach cancels a booked slot', async () => {
  await cancelAs(coach);

  expect(await storedSlot(slot)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'byClub',
  });
});

test('the member is told once, however often the cancellation is sent', async () => {
  await cancelAs(coach);
  await cancelAs(coach);

  expect(member.pushes()).toMatchObject([
    {title: 'Your assessment is cancelled'},
  ]);
});

test('a coach is told when a colleague cancels their slot', async () => {
  await cancelAs(await givenCoach());

  expect(coach.pushes()).toMatchObject([{title: 'Your slot was cancelled'}]);
});

test('a slot that has started cannot be cancelled', async () => {
  setNow(slot.startsAt);

  await expect(cancelAs(coach)).rejects.toMatchObject({code: 'closed'});
});

test('reopening never takes a booking away', async () => {
  await reopenAs(coach);

  expect(await storedSlot(slot)).toEqual(slot);
});

describe('a cancelled slot', () => {
  beforeEach(() => cancelAs(coach));

  test('reopens without its former member', async () => {
    await reopenAs(coach);

    expect(await storedSlot(slot)).toMatchObject({
      state: 'open',
      cancelReason: null,
      memberId: null,
      memberName: null,
    });
  });

  test('cannot reopen over a slot published since', async () => {
    await givenSlot({coach, startsAt: slot.startsAt});

    await expect(reopenAs(coach)).rejects.toMatchObject({code: 'overlap'});
  });

  test('cannot reopen after its start', async () => {
    setNow(slot.startsAt);

    await expect(reopenAs(coach)).rejects.toMatchObject({code: 'closed'});
  });

  test('cannot be reopened by a colleague', async () => {
    await expect(reopenAs(await givenCoach())).rejects.toMatchObject({
      code: 'not-allowed',
    });
  });
});
