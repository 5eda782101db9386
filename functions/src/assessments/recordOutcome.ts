import {isDeepStrictEqual} from 'node:util';
import {
  resultEntrySchema,
  slotChoiceSchema,
} from '../../../src/domain/assessments/calls';
import {
  markMissed,
  resultFor,
} from '../../../src/domain/assessments/coachRules';
import {requireCoach, requireWorksAt} from '../core/access';
import {requireOpenAccount} from '../core/accounts';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {changeSlot} from './changeSlot';
import {tellMember} from './tell';

export const saveAssessmentResult: Handler<'saveAssessmentResult'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock} = context;
  const coach = await requireCoach(context, caller);
  const entry = parseInput(resultEntrySchema, data);
  const slotRef = docOf(db, 'assessmentSlots', entry.slotId);
  const resultRef = docOf(db, 'assessmentResults', entry.slotId);

  const saved = await db.runTransaction(async transaction => {
    const slot = requireFound(await transaction.get(slotRef), 'slot');
    requireWorksAt(coach, slot.clubId);
    const result = resultFor(slot, entry, clock());
    await requireOpenAccount(db, transaction, result.memberId);
    const earlier = await transaction.get(resultRef);

    transaction.set(resultRef, result);
    transaction.update(slotRef, {state: 'done', cancelReason: null});
    return {slot, result, earlier: earlier.data()};
  });

  if (!isDeepStrictEqual(saved.earlier, saved.result)) {
    const notice = saved.earlier ? 'resultCorrected' : 'resultReady';
    await tellMember(context, notice, saved.slot);
  }
};

export const markSlotMissed: Handler<'markSlotMissed'> = async (
  context,
  caller,
  data,
) => {
  const coach = await requireCoach(context, caller);
  const {slotId} = parseInput(slotChoiceSchema, data);

  await changeSlot(context, slotId, slot => {
    requireWorksAt(coach, slot.clubId);
    return markMissed(slot, context.clock());
  });
};
