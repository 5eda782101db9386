import {
  hasStarted,
  type AssessmentSlot,
} from '../../domain/assessments/assessment';
import {
  awaitsResult,
  isOpenOrBooked,
  takesResult,
} from '../../domain/assessments/coachRules';
import type {Instant} from '../../domain/time';
import type {SlotAction} from '../../hooks/assessments/useSlotAction';

type OfferedAction = SlotAction & {label: string};

/** What the footer says, and what it offers besides entering a result. */
interface SlotOffer {
  note?: string;
  action?: OfferedAction;
}

const REOPENING: OfferedAction = {
  label: 'Reopen slot',
  name: 'reopenSlot',
  success: 'Slot reopened',
};

function cancellation({memberName}: AssessmentSlot): OfferedAction {
  return {
    label: 'Cancel slot',
    name: 'cancelSlot',
    question: {
      title: 'Cancel this slot?',
      message: memberName
        ? `${memberName} will be told that the assessment is off.`
        : 'Members will no longer be able to book it.',
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep the slot',
      destructive: true,
    },
    success: 'Slot cancelled',
  };
}

function noShow({memberName}: AssessmentSlot): OfferedAction {
  return {
    label: 'Mark no-show',
    name: 'markSlotMissed',
    question: {
      title: 'Mark as a no-show?',
      message: `If ${memberName} turns up after all, you can still enter a result.`,
      confirmLabel: 'Yes, mark it',
      cancelLabel: 'Not now',
    },
    success: 'Marked as a no-show',
  };
}

export function slotOffer(
  slot: AssessmentSlot,
  coachId: string,
  now: Instant,
): SlotOffer {
  if (awaitsResult(slot, now)) {
    return {action: noShow(slot)};
  }
  if (takesResult(slot, now)) {
    return {note: 'Did they come after all? A result clears the no-show.'};
  }
  if (hasStarted(slot, now)) {
    return {note: 'This slot has passed.'};
  }
  if (isOpenOrBooked(slot)) {
    return {action: cancellation(slot)};
  }
  return slot.coachId === coachId
    ? {note: 'Once reopened, any member can book it.', action: REOPENING}
    : {note: 'Only its own coach can reopen this slot.'};
}
