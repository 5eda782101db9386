import type {User} from '../account/user';
import {newSession, type Session} from '../booking/session';
import type {Club} from '../clubs/club';
import {Refusal} from '../refusal';
import {
  addDays,
  dateAt,
  daysBetween,
  daysFrom,
  instantAt,
  weekdayOf,
  type CalendarDate,
  type Instant,
} from '../time';
import type {NewSessions, SessionPlan} from './calls';
import type {ClassType} from './classType';

export const MAX_WEEKS_AHEAD = 26;

export type Coaching = Pick<Session, 'coachId' | 'coachName'>;
export const NO_COACH: Coaching = {coachId: null, coachName: null};

export function lastPlannableDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_WEEKS_AHEAD * 7);
}

function requireWithinReach(
  date: CalendarDate,
  today: CalendarDate,
  field: 'date' | 'until',
): void {
  if (date < today) {
    throw new Refusal('invalid', 'That day has passed.', field);
  }
  if (date > lastPlannableDate(today)) {
    throw new Refusal(
      'invalid',
      `Sessions can be planned at most ${MAX_WEEKS_AHEAD} weeks ahead.`,
      field,
    );
  }
}

export function requirePlannable(
  startsAt: Instant,
  timeZone: string,
  now: Instant,
): void {
  const date = dateAt(startsAt, timeZone);
  const today = dateAt(now, timeZone);
  requireWithinReach(date, today, 'date');
  if (startsAt <= now) {
    throw new Refusal('invalid', 'That time has passed.', 'time');
  }
}

export function coachingBy(user: User | undefined, clubId: string): Coaching {
  if (user?.role !== 'coach' || user.staffClubId !== clubId) {
    throw new Refusal(
      'invalid',
      "Choose one of this club's coaches.",
      'coachId',
    );
  }
  return {coachId: user.id, coachName: user.firstName};
}

export function requireOffered(
  classType: ClassType | undefined,
  clubId: string,
): ClassType {
  if (classType?.clubId !== clubId) {
    throw new Refusal(
      'invalid',
      "Choose one of this club's classes.",
      'classTypeId',
    );
  }
  if (classType.archived) {
    throw new Refusal(
      'invalid',
      `${classType.name} is archived. Restore it to add sessions.`,
      'classTypeId',
    );
  }
  return classType;
}

export function datesOf({
  date,
  weekdays = [],
  until,
}: Pick<SessionPlan, 'date' | 'weekdays' | 'until'>): CalendarDate[] {
  if (weekdays.length === 0 || !until) {
    return [date];
  }
  return daysFrom(date, daysBetween(date, until) + 1).filter(day =>
    weekdays.includes(weekdayOf(day)),
  );
}

interface Setting {
  club: Club;
  classType: ClassType;
  coaching: Coaching;
}

/** Each starts at the same time on the club's clock, also after the clocks change. */
export function planSessions(
  plan: NewSessions,
  {club: {timeZone}, classType, coaching}: Setting,
  now: Instant,
): Session[] {
  if (plan.weekdays?.length && plan.until) {
    const today = dateAt(now, timeZone);
    requireWithinReach(plan.date, today, 'date');
    requireWithinReach(plan.until, today, 'until');
  }
  const dates = datesOf(plan);
  if (dates.length === 0) {
    throw new Refusal(
      'invalid',
      'Choose a later day: no session falls before this one.',
      'until',
    );
  }

  return dates.map((date, index) => {
    const startsAt = instantAt(date, plan.time, timeZone);
    requirePlannable(startsAt, timeZone, now);
    return newSession(classType, {
      ...coaching,
      id: `${plan.id}-${index + 1}`,
      seriesId: dates.length > 1 ? plan.id : null,
      room: plan.room,
      capacity: plan.capacity,
      startsAt,
    });
  });
}
