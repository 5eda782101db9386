import type {ClassType} from '../schedule/classType';
import {MINUTE, type Instant} from '../time';

export const MAX_CAPACITY = 200;

export interface SessionCounters {
  /** Spots taken: bookings that are booked, attended or a no-show. */
  bookedCount: number;
  waitlistCount: number;
  attendedCount: number;
  noShowCount: number;
  lateCancelCount: number;
  /** People who were still waiting when the class started. */
  lapsedCount: number;
}

/** Carries copies of its class's and coach's details: a row costs one read. */
export interface Session extends SessionCounters {
  id: string;
  clubId: string;
  classTypeId: string;
  /** Shared by the sessions of one weekly repeat. */
  seriesId: string | null;
  className: string;
  description: string;
  color: string;
  coachId: string | null;
  /** The coach's first name. */
  coachName: string | null;
  room: string;
  startsAt: Instant;
  endsAt: Instant;
  capacity: number;
  state: 'scheduled' | 'cancelled';
  /** True once the no-show sweep has nothing left to do here. */
  settled: boolean;
}

type Plan = Pick<
  Session,
  'id' | 'seriesId' | 'coachId' | 'coachName' | 'room' | 'startsAt' | 'capacity'
>;

export function newSession(classType: ClassType, plan: Plan): Session {
  return {
    ...plan,
    clubId: classType.clubId,
    classTypeId: classType.id,
    className: classType.name,
    description: classType.description,
    color: classType.color,
    endsAt: plan.startsAt + classType.durationMin * MINUTE,
    state: 'scheduled',
    settled: false,
    bookedCount: 0,
    waitlistCount: 0,
    attendedCount: 0,
    noShowCount: 0,
    lateCancelCount: 0,
    lapsedCount: 0,
  };
}

export function spotsLeft(session: Session): number {
  return session.capacity - session.bookedCount;
}
