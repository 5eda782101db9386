import {slotChoiceSchema} from '../../../src/domain/assessments/calls';
import {
  giveUpSlot,
  takeSlot,
} from '../../../src/domain/assessments/memberRules';
import {requireUser} from '../core/access';
import {collectionOf, dataOf, docOf, requireFound} from '../core/documents';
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
      const now = clock();
      const [allowance, held] = await Promise.all([
        transaction.get(docOf(db, 'allowances', member.id)),
        transaction.get(
          collectionOf(db, 'assessmentSlots')
            .where('memberId', '==', member.id)
            .where('state', '==', 'booked')
            .where('startsAt', '>', now)
            .limit(1),
        ),
      ]);
      // Without an allowance the account is being deleted.
      requireFound(allowance, 'account');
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
