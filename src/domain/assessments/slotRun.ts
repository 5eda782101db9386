import type {User} from '../account/user';
import type {Session} from '../booking/session';
import type {Club} from '../clubs/club';
import {Refusal} from '../refusal';
import {
  addDays,
  clockAt,
  dateAt,
  instantAt,
  MINUTE,
  overlaps,
  wholeDay,
  type CalendarDate,
  type Instant,
} from '../time';
import {periodOf, type AssessmentSlot} from './assessment';
import {MAX_SLOTS_IN_RUN, type SlotRun} from './calls';

export const PUBLISH_WEEKS = 8;

/** What a coach already has on. */
export interface Diary {
  slots: AssessmentSlot[];
  classes: Session[];
}

export function lastDayToPublish(today: CalendarDate): CalendarDate {
  return addDays(today, PUBLISH_WEEKS * 7);
}

/** Every id that a run could have used, however long it was. */
export function slotIdsOf(runId: string): string[] {
  return Array.from(
    {length: MAX_SLOTS_IN_RUN},
    (_, index) => `${runId}-${index + 1}`,
  );
}

export function slotsOfRun(
  run: SlotRun,
  coach: User,
  club: Club,
): AssessmentSlot[] {
  const firstStart = instantAt(run.date, run.time, club.timeZone);
  const step = (run.durationMin + run.breakMin) * MINUTE;
  const ids = slotIdsOf(run.runId).slice(0, run.count);
  return ids.map((id, index) => ({
    id,
    clubId: club.id,
    coachId: coach.id,
    coachName: coach.firstName,
    startsAt: firstStart + index * step,
    durationMin: run.durationMin,
    state: 'open',
    cancelReason: null,
    memberId: null,
    memberName: null,
  }));
}

export function requirePublishable(
  run: SlotRun,
  {timeZone}: Club,
  now: Instant,
): void {
  const today = dateAt(now, timeZone);
  if (run.date < today || run.date > lastDayToPublish(today)) {
    throw new Refusal(
      'invalid',
      `Choose a day in the next ${PUBLISH_WEEKS} weeks.`,
      'date',
    );
  }
  const startsAt = instantAt(run.date, run.time, timeZone);
  if (startsAt <= now) {
    throw new Refusal('invalid', 'That time has already passed.', 'time');
  }
  const minutes = run.count * run.durationMin + (run.count - 1) * run.breakMin;
  if (startsAt + minutes * MINUTE > wholeDay(run.date, timeZone).endsAt) {
    throw new Refusal(
      'invalid',
      'The last slot would end after midnight. Start earlier or publish fewer.',
      'count',
    );
  }
}

export function requireFreeTime(
  wanted: AssessmentSlot[],
  {slots, classes}: Diary,
  {timeZone}: Club,
): void {
  const commitments = [
    ...slots.map(slot => ({...slot, ...periodOf(slot), what: 'slot'})),
    ...classes.map(session => ({
      ...session,
      what: `${session.className} class`,
    })),
  ].filter(({state}) => state !== 'cancelled');
  const clock = (instant: Instant) => clockAt(instant, timeZone);

  for (const slot of wanted) {
    const clash = commitments.find(other => overlaps(other, periodOf(slot)));
    if (clash) {
      throw new Refusal(
        'overlap',
        `The ${clock(slot.startsAt)} slot overlaps your ${clash.what} from ${clock(clash.startsAt)} to ${clock(clash.endsAt)}.`,
      );
    }
  }
}

/** After a lost reply, the coach may change the form before sending it again. */
export function requireSameRun(
  published: AssessmentSlot[],
  wanted: AssessmentSlot[],
): void {
  const isPublished = (slot: AssessmentSlot) =>
    published.some(
      ({coachId, startsAt, durationMin}) =>
        coachId === slot.coachId &&
        startsAt === slot.startsAt &&
        durationMin === slot.durationMin,
    );
  if (published.length !== wanted.length || !wanted.every(isPublished)) {
    throw new Refusal(
      'conflict',
      'Your first attempt was published after all. Go back to see those slots.',
    );
  }
}
