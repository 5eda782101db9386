import {periodOf, type AssessmentSlot} from '../assessments/assessment';
import {isOpenOrBooked} from '../assessments/coachRules';
import type {Session} from '../booking/session';
import {fold} from '../text';
import {overlaps, type Instant} from '../time';

/** Something else at the same time. `room` and `coachName` are what is shared. */
export interface Clash {
  /** Null for an assessment slot. */
  className: string | null;
  startsAt: Instant;
  room: string | null;
  coachName: string | null;
}

function clashBetween(session: Session, other: Session): Clash | null {
  const sameRoom = fold(session.room) === fold(other.room);
  const sameCoach = other.coachId !== null && session.coachId === other.coachId;
  if (!sameRoom && !sameCoach) {
    return null;
  }
  return {
    className: other.className,
    startsAt: other.startsAt,
    room: sameRoom ? other.room : null,
    coachName: sameCoach ? other.coachName : null,
  };
}

/** What `planned` would clash with, once saved among or over `stored`. */
export function clashesOf(planned: Session[], stored: Session[]): Clash[] {
  const byId = new Map([...stored, ...planned].map(each => [each.id, each]));
  const timetable = [...byId.values()].filter(
    ({state}) => state === 'scheduled',
  );
  return planned.flatMap(session =>
    timetable
      .filter(other => other.id !== session.id && overlaps(session, other))
      .flatMap(other => clashBetween(session, other) ?? []),
  );
}

/** Which of its coach's assessment slots a session would clash with. */
export function slotClashesOf(
  session: Session,
  slots: AssessmentSlot[],
): Clash[] {
  return slots
    .filter(isOpenOrBooked)
    .filter(slot => overlaps(session, periodOf(slot)))
    .map(({startsAt, coachName}) => ({
      className: null,
      startsAt,
      room: null,
      coachName,
    }));
}
