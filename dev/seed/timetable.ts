import {newSession, type Session} from '../../src/domain/booking/session';
import type {Club} from '../../src/domain/clubs/club';
import type {ClassType} from '../../src/domain/schedule/classType';
import {
  addDays,
  dateAt,
  daysFrom,
  instantAt,
  MINUTE,
  weekdayOf,
  type Instant,
  type Weekday,
} from '../../src/domain/time';
import {classTypeAt} from './classTypes';
import {clubs} from './clubs';
import {nth} from './nth';
import {coaches} from './people';

/** `demand` is how many people want a class, as a share of its capacity. */
const DAILY_CLASSES = [
  {key: 'hiit', time: '12:15', room: 'Studio 1', capacity: 16, demand: 0.5},
  {key: 'yoga', time: '17:30', room: 'Loft', capacity: 12, demand: 0.9},
  {key: 'cycle', time: '18:30', room: 'Studio 2', capacity: 18, demand: 0.75},
  {key: 'barbell', time: '19:30', room: 'Main floor', capacity: 8, demand: 1.3},
  {key: 'boxing', time: '07:15', room: 'Studio 1', capacity: 16, demand: 0.35},
  {key: 'stretch', time: '21:00', room: 'Loft', capacity: 18, demand: 0.2},
] as const;
const DAILY_SWING = [0, 0.06, -0.1, 0.1, -0.05];
/** Gives Insights a pattern. Days ahead fill alike on whichever weekday the seed runs. */
const PAST_TURNOUT: Record<Weekday, number> = {
  mon: 1.35,
  tue: 1.25,
  wed: 1.1,
  thu: 1.05,
  fri: 0.75,
  sat: 0.85,
  sun: 0.65,
};
/** Old Town always has spots, so a class that is full at Riverside has other times. */
const OLD_TOWN_TURNOUT = 0.6;
const DAYS_AHEAD = 14;
const QUARTER_HOUR = 15 * MINUTE;

export interface PlannedSession {
  session: Session;
  classType: ClassType;
  /** Days from today, negative in the past. */
  day: number;
  /** How many people ask for a spot. */
  takers: number;
}

function planClub(
  club: Club,
  classesADay: number,
  daysBack: number,
  now: Instant,
): PlannedSession[] {
  const clubCoaches = coaches.filter(coach => coach.staffClubId === club.id);
  const clubTurnout = club.id === clubs.oldTown.id ? OLD_TOWN_TURNOUT : 1;
  const dates = daysFrom(
    addDays(dateAt(now, club.timeZone), -daysBack),
    daysBack + DAYS_AHEAD,
  );

  return dates.flatMap((date, dateIndex) => {
    const day = dateIndex - daysBack;
    const turnout = clubTurnout * (day < 0 ? PAST_TURNOUT[weekdayOf(date)] : 1);
    const classes = club.openingHours[weekdayOf(date)]
      ? DAILY_CLASSES.slice(0, classesADay)
      : [];
    return classes.map(({key, time, room, capacity, demand}, classIndex) => {
      const classType = classTypeAt(club, key);
      const coach = nth(clubCoaches, classIndex);
      const session = newSession(classType, {
        id: `${classType.id}-${date}`,
        seriesId: classType.id,
        coachId: coach.id,
        coachName: coach.firstName,
        room,
        capacity,
        startsAt: instantAt(date, time, club.timeZone),
      });
      const takers = Math.round(
        capacity *
          turnout *
          (demand + nth(DAILY_SWING, dateIndex + classIndex)),
      );
      return {session, classType, day, takers};
    });
  });
}

/** So that there is a class to check people in to, at any hour. */
function planStartingSoon(now: Instant): PlannedSession {
  const classType = classTypeAt(clubs.riverside, 'core');
  const session = newSession(classType, {
    id: 'riverside-starting-soon',
    seriesId: null,
    coachId: null,
    coachName: null,
    room: 'Turf',
    capacity: 12,
    startsAt: (Math.ceil(now / QUARTER_HOUR) + 2) * QUARTER_HOUR,
  });
  return {session, classType, day: 0, takers: 9};
}

/** Two weeks ahead everywhere, after four weeks at Riverside and one elsewhere. */
export function planTimetable(now: Instant): PlannedSession[] {
  const {riverside, ...others} = clubs;
  return [
    planStartingSoon(now),
    ...planClub(riverside, DAILY_CLASSES.length, 28, now),
    ...Object.values(others).flatMap(club => planClub(club, 4, 7, now)),
  ];
}
