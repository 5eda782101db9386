import {slotChoiceSchema} from '../../../src/domain/assessments/calls';
import {
  giveUpSlot,
  takeSlot,
} from '../../../src/domain/assessments/memberRules';
import {requireUser} from '../core/access';
import {requireOpenAccount} from '../core/accounts';
import {collectionOf, dataOf} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {changeSlot} from './changeSlot';
import {tellCoach} from './tell';

export const bookAssessment: Handler<'bookAssessment'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const member = await requireUser(context, caller);
  const {slotId} = parseInput(slotChoiceSchema, data);

  const booked = await changeSlot(
    context,
    slotId,
    async (slot, transaction) => {
      await requireOpenAccount(db, transaction, member.id);
      const now = clock();
      const held = await transaction.get(
        collectionOf(db, 'assessmentSlots')
          .where('memberId', '==', member.id)
          .where('state', '==', 'booked')
          .where('startsAt', '>', now)
          .limit(1),
      );
      return takeSlot(slot, member, dataOf(held), now);
    },
  );
  if (booked) {
    await tellCoach(context, 'booked', booked);
  }
};

export const cancelAssessment: Handler<'cancelAssessment'> = async (
  context,
  caller,
  data,
) => {
  const member = await requireUser(context, caller);
  const {slotId} = parseInput(slotChoiceSchema, data);

  const freed = await changeSlot(context, slotId, slot =>
    giveUpSlot(slot, member.id, context.clock()),
  );
  if (freed) {
    const notice = freed.state === 'open' ? 'reopened' : 'cancelledLate';
    await tellCoach(context, notice, freed);
  }
};
