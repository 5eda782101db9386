import {slotChoiceSchema} from '../../../src/domain/assessments/calls';
import {withdraw} from '../../../src/domain/assessments/coachRules';
import {requireCoach, requireWorksAt} from '../core/access';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {changeSlot} from './changeSlot';
import {tellCoach, tellMember} from './tell';

/** Any coach of the club may, so that someone can act for a colleague who is ill. */
export const cancelSlot: Handler<'cancelSlot'> = async (
  context,
  caller,
  data,
) => {
  const coach = await requireCoach(context, caller);
  const {slotId} = parseInput(slotChoiceSchema, data);

  const cancelled = await changeSlot(context, slotId, slot => {
    requireWorksAt(coach, slot.clubId);
    return withdraw(slot, context.clock());
  });
  if (!cancelled) {
    return;
  }
  await tellMember(context, 'cancelledByClub', cancelled);
  if (cancelled.coachId !== coach.id) {
    await tellCoach(context, 'cancelledByColleague', cancelled);
  }
};
