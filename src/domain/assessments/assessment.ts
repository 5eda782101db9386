import {fullName, type User} from '../account/user';
import {MINUTE, type Instant, type Period} from '../time';

export type CancelReason = 'byClub' | 'lateByMember' | 'noShow';

export interface AssessmentSlot {
  id: string;
  clubId: string;
  coachId: string;
  /** The coach's first name, until their account is deleted. */
  coachName: string | null;
  startsAt: Instant;
  durationMin: number;
  state: 'open' | 'booked' | 'done' | 'cancelled';
  cancelReason: CancelReason | null;
  /** Null on an open slot, as is the name, since every member can read it. */
  memberId: string | null;
  memberName: string | null;
}

interface Score {
  name: string;
  value: number;
  unit: string;
}

/** Its id is the slot's. */
export interface AssessmentResult {
  id: string;
  slotId: string;
  clubId: string;
  memberId: string;
  assessedAt: Instant;
  weightKg: number;
  bodyFatPct: number | null;
  restingHr: number | null;
  scores: Score[];
  coachNotes: string;
}

export function periodOf({
  startsAt,
  durationMin,
}: Pick<AssessmentSlot, 'startsAt' | 'durationMin'>): Period {
  return {startsAt, endsAt: startsAt + durationMin * MINUTE};
}

export function hasStarted(slot: AssessmentSlot, now: Instant): boolean {
  return now >= slot.startsAt;
}

export function asOpen(slot: AssessmentSlot): AssessmentSlot {
  return {
    ...slot,
    state: 'open',
    cancelReason: null,
    memberId: null,
    memberName: null,
  };
}

export function asBooked(slot: AssessmentSlot, member: User): AssessmentSlot {
  return {
    ...slot,
    state: 'booked',
    memberId: member.id,
    memberName: fullName(member),
  };
}

export function asCancelled(
  slot: AssessmentSlot,
  cancelReason: CancelReason,
): AssessmentSlot {
  return {...slot, state: 'cancelled', cancelReason};
}
