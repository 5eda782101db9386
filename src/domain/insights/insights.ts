import type {Session} from '../booking/session';
import {
  addDays,
  clockAt,
  dateAt,
  instantAt,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
  type Period,
  type Weekday,
} from '../time';
import {slotsToAdd, slotsToDrop, type WeeklySlot} from './advice';
import {figuresOf, type Figures} from './figures';

const DAYS_LOOKED_BACK = 28;

export interface ClassFigures extends Figures {
  id: string;
  className: string;
  color: string;
}

export interface HourFigures extends Figures {
  /** 18:00 stands for every start from 18:00 to 18:59. */
  hour: ClockTime;
}

export interface WeekdayHourFigures extends HourFigures {
  weekday: Weekday;
}

export interface Insights {
  total: Figures;
  byClass: ClassFigures[];
  /** Earliest first. */
  byHour: HourFigures[];
  byWeekdayAndHour: WeekdayHourFigures[];
  toAdd: WeeklySlot[];
  toDrop: WeeklySlot[];
}

/** Whole days up to yesterday, so that each weekday counts four times. */
export function lastFourWeeks(today: CalendarDate, timeZone: string): Period {
  return {
    startsAt: instantAt(addDays(today, -DAYS_LOOKED_BACK), '00:00', timeZone),
    endsAt: instantAt(today, '00:00', timeZone),
  };
}

function labelsOf(session: Session, timeZone: string) {
  const {classTypeId, className, color, startsAt} = session;
  const weekday = weekdayOf(dateAt(startsAt, timeZone));
  const time = clockAt(startsAt, timeZone);
  const hour = `${time.slice(0, 2)}:00`;
  return {classTypeId, className, color, weekday, time, hour};
}

type Labels = ReturnType<typeof labelsOf>;

/** A group has its last session's labels, so a renamed class has its latest name. */
function figuresBy(
  keys: (keyof Labels)[],
  history: {session: Session; labels: Labels}[],
) {
  const groups = new Map<string, {sessions: Session[]; labels: Labels}>();
  for (const {session, labels} of history) {
    const id = keys.map(key => labels[key]).join(' ');
    const earlier = groups.get(id)?.sessions ?? [];
    groups.set(id, {sessions: [...earlier, session], labels});
  }
  return [...groups].map(([id, {sessions, labels}]) => ({
    id,
    ...labels,
    ...figuresOf(sessions),
  }));
}

/** `held` are the sessions that took place, oldest first. */
export function insightsOf(held: Session[], timeZone: string): Insights {
  const history = held.map(session => ({
    session,
    labels: labelsOf(session, timeZone),
  }));
  const weeklySlots = figuresBy(['classTypeId', 'weekday', 'time'], history);

  return {
    total: figuresOf(held),
    byClass: figuresBy(['classTypeId'], history),
    byHour: figuresBy(['hour'], history).sort((a, b) =>
      a.hour.localeCompare(b.hour),
    ),
    byWeekdayAndHour: figuresBy(['weekday', 'hour'], history),
    toAdd: slotsToAdd(weeklySlots),
    toDrop: slotsToDrop(weeklySlots),
  };
}
