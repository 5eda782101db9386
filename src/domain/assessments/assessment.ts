import type {Instant} from '../time';

export interface AssessmentSlot {
  id: string;
  clubId: string;
  coachId: string;
  coachName: string | null;
  startsAt: Instant;
  durationMin: number;
  state: 'open' | 'booked' | 'done' | 'cancelled';
  memberId: string | null;
  memberName: string | null;
}

export interface Score {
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
