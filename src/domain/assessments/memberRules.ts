/** What a member does to a slot. A repeat returns the slot that it was given. */
import type {User} from '../account/user';
import {Refusal} from '../refusal';
import {HOUR, type Instant} from '../time';
import {
  asBooked,
  asCancelled,
  asOpen,
  type AssessmentSlot,
  hasStarted,
} from './assessment';

export const CANCELLATION_NOTICE_HOURS = 12;

/** The last instant at which cancelling reopens the slot. */
export function cancelSlotBy(slot: AssessmentSlot): Instant {
  return slot.startsAt - CANCELLATION_NOTICE_HOURS * HOUR;
}

export function isShortNotice(slot: AssessmentSlot, now: Instant): boolean {
  return now > cancelSlotBy(slot);
}

export function requireUpcoming(slot: AssessmentSlot, now: Instant): void {
  if (hasStarted(slot, now)) {
    throw new Refusal('closed', 'This slot has already started.');
  }
}

/** `held` is the member's booked slots that have not started. */
export function takeSlot(
  slot: AssessmentSlot,
  member: User,
  held: AssessmentSlot[],
  now: Instant,
): AssessmentSlot {
  if (slot.state === 'booked' && slot.memberId === member.id) {
    return slot;
  }
  if (slot.clubId !== member.homeClubId) {
    throw new Refusal(
      'not-allowed',
      'You can book an assessment only at your home club.',
    );
  }
  if (slot.coachId === member.id) {
    throw new Refusal(
      'not-allowed',
      'This is your own slot. Choose one with another coach.',
    );
  }
  requireUpcoming(slot, now);
  if (slot.state !== 'open') {
    throw new Refusal('full', 'That slot is no longer open. Choose another.');
  }
  if (held.length > 0) {
    throw new Refusal(
      'limit-reached',
      'You can hold one assessment at a time. Cancel yours to book this one.',
    );
  }
  return asBooked(slot, member);
}

export function giveUpSlot(
  slot: AssessmentSlot,
  memberId: string,
  now: Instant,
): AssessmentSlot {
  if (slot.state !== 'booked' || slot.memberId !== memberId) {
    return slot;
  }
  requireUpcoming(slot, now);
  return isShortNotice(slot, now)
    ? asCancelled(slot, 'lateByMember')
    : asOpen(slot);
}

/** The slot once its member's account is deleted. No result can follow. */
export function withoutMember(
  slot: AssessmentSlot,
  now: Instant,
): AssessmentSlot {
  const unnamed = {...slot, memberId: null, memberName: null};
  if (slot.state !== 'booked') {
    return unnamed;
  }
  return hasStarted(slot, now) ? asCancelled(unnamed, 'byClub') : asOpen(slot);
}
