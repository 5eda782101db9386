/** What a coach does to a slot. A repeat returns the slot that it was given. */
import {Refusal} from '../refusal';
import type {Instant} from '../time';
import {
  asCancelled,
  asOpen,
  hasStarted,
  type AssessmentResult,
  type AssessmentSlot,
} from './assessment';
import type {ResultEntry} from './calls';
import {requireUpcoming} from './memberRules';

export function isOpenOrBooked({state}: AssessmentSlot): boolean {
  return state === 'open' || state === 'booked';
}

export function awaitsResult(slot: AssessmentSlot, now: Instant): boolean {
  return slot.state === 'booked' && hasStarted(slot, now);
}

/** A result is erased with its member's account, while the slot stays done. */
export function hasResult({state, memberId}: AssessmentSlot): boolean {
  return state === 'done' && memberId !== null;
}

/** A no-show takes one too, which is how a wrong mark is put right. */
export function takesResult(slot: AssessmentSlot, now: Instant): boolean {
  return (
    slot.memberId !== null &&
    (awaitsResult(slot, now) ||
      slot.state === 'done' ||
      slot.cancelReason === 'noShow')
  );
}

export function withdraw(slot: AssessmentSlot, now: Instant): AssessmentSlot {
  if (slot.state === 'cancelled') {
    return slot;
  }
  requireUpcoming(slot, now);
  return asCancelled(slot, 'byClub');
}

export function reopen(
  slot: AssessmentSlot,
  coachId: string,
  now: Instant,
): AssessmentSlot {
  if (slot.coachId !== coachId) {
    throw new Refusal('not-allowed', "Only a slot's own coach can reopen it.");
  }
  if (isOpenOrBooked(slot)) {
    return slot;
  }
  requireUpcoming(slot, now);
  return asOpen(slot);
}

export function markMissed(slot: AssessmentSlot, now: Instant): AssessmentSlot {
  if (slot.cancelReason === 'noShow') {
    return slot;
  }
  if (!awaitsResult(slot, now)) {
    throw new Refusal(
      'closed',
      'Only an assessment that awaits its result can be a no-show.',
    );
  }
  return asCancelled(slot, 'noShow');
}

export function resultFor(
  slot: AssessmentSlot,
  entry: ResultEntry,
  now: Instant,
): AssessmentResult {
  if (slot.memberId === null || !takesResult(slot, now)) {
    throw new Refusal(
      'closed',
      'A result can be entered only for a booked slot that has started.',
    );
  }
  return {
    ...entry,
    id: slot.id,
    clubId: slot.clubId,
    memberId: slot.memberId,
    assessedAt: slot.startsAt,
  };
}
