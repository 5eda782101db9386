import {slotOffer} from './slotOffer';

const START = 1000;
const booked = {
  coachId: 'noor',
  memberId: 'lena',
  startsAt: START,
  state: 'booked',
  cancelReason: null,
};
const cancelled = {...booked, state: 'cancelled', cancelReason: 'lateByMember'};

test.each([
  ['a booked slot before its start', booked, 'noor', START - 1, 'cancelSlot'],
  ['a booked slot from its start', booked, 'noor', START, 'markSlotMissed'],
  ["one's own cancelled slot", cancelled, 'noor', START - 1, 'reopenSlot'],
  ["a colleague's cancelled slot", cancelled, 'ines', START - 1, undefined],
  ['a cancelled slot that has passed', cancelled, 'noor', START, undefined],
])('%s offers only what the server allows', (_, slot, coachId, now, name) => {
  expect(slotOffer(slot, coachId, now).action?.name).toBe(name);
});
