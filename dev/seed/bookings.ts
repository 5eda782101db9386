/** Fills the timetable by the real booking rules, so every counter is true. */
import type {Firestore} from 'firebase-admin/firestore';
import {fullName, type User} from '../../src/domain/account/user';
import {book, cancel} from '../../src/domain/booking/bookAndCancel';
import {
  holdOf,
  type Allowance,
  type Booking,
} from '../../src/domain/booking/booking';
import {bookingOpensAt} from '../../src/domain/booking/policy';
import {withBookings, type Roster} from '../../src/domain/booking/roster';
import {settle} from '../../src/domain/booking/sessionChanges';
import {clockAt, HOUR, type Instant} from '../../src/domain/time';
import {clubs} from './clubs';
import {nth} from './nth';
import {crowd, everyone, people} from './people';
import {storeAll} from './storeAll';
import {planTimetable, type PlannedSession} from './timetable';

/** The logins' own classes. Whoever asks last for a full class has to wait. */
const HABITS = [
  {
    user: people.member,
    classTypeId: 'riverside-cycle',
    days: [-20, -13, -6, -3, -1, 1],
    asks: 'first',
  },
  {
    user: people.member,
    classTypeId: 'riverside-yoga',
    days: [-9, -2],
    asks: 'first',
  },
  {
    user: people.member,
    classTypeId: 'riverside-barbell',
    days: [2],
    asks: 'last',
  },
  {
    user: people.member,
    classTypeId: 'republique-yoga',
    days: [4],
    asks: 'first',
  },
  {
    user: people.friend,
    classTypeId: 'riverside-barbell',
    days: [-5, 2, 3],
    asks: 'first',
  },
];

const ABSENCES = [0, 1, 0, 0, 2];
const MORNING_ABSENCES = [2, 1, 0, 2, 1];

function allowanceOf(user: User, bookings: Booking[], now: Instant): Allowance {
  const holds = bookings
    .filter(({userId}) => userId === user.id)
    .flatMap(booking => holdOf(booking, now) ?? []);
  return {id: user.id, memberName: fullName(user), holds};
}

/** Members take turns in a circle, which keeps each well under the limit of 6. */
function queueFor(
  {session, day, takers}: PlannedSession,
  turn: number,
): User[] {
  const habits = HABITS.filter(
    habit =>
      habit.classTypeId === session.classTypeId && habit.days.includes(day),
  );
  const asking = (when: string) =>
    habits.filter(habit => habit.asks === when).map(habit => habit.user);
  const locals = crowd.filter(user => user.homeClubId === session.clubId);
  // No stranger waits for a login's class, so one cancellation shows a promotion.
  const strangers =
    habits.length > 0
      ? Math.min(takers, session.capacity - asking('first').length)
      : takers;

  return [
    ...asking('first'),
    ...Array.from({length: strangers}, (_, index) => nth(locals, turn + index)),
    ...asking('last'),
  ];
}

/** The last to book may cancel late or not come, most of all in the morning. */
function playOut(booked: Roster, turn: number, now: Instant): Roster {
  const {startsAt} = booked.session;
  const isMorning = clockAt(startsAt, clubs.riverside.timeZone) < '12:00';
  const absences = nth(isMorning ? MORNING_ABSENCES : ABSENCES, turn);
  const holders = booked.bookings.filter(({state}) => state === 'booked');
  const attended = holders
    .slice(0, Math.max(1, holders.length - absences))
    .map((booking): Booking => ({...booking, state: 'attended'}));
  const absent = holders[attended.length];
  const roster =
    absent && turn % 2 === 0
      ? cancel(booked, absent.userId, 'member', startsAt - HOUR)
      : booked;
  return settle(withBookings(roster, attended), now);
}

function fill(planned: PlannedSession, turn: number, now: Instant): Roster {
  const {session} = planned;
  const opensAt = bookingOpensAt(session.startsAt);
  const queue = now < opensAt ? [] : queueFor(planned, turn);

  let roster: Roster = {
    session,
    bookings: [],
    allowances: queue.map(user => allowanceOf(user, [], now)),
    notices: [],
  };
  for (const user of queue) {
    roster = book(roster, user.id, 'member', opensAt);
  }
  return now < session.startsAt ? roster : playOut(roster, turn, now);
}

export async function seedTimetable(
  db: Firestore,
  now: Instant,
): Promise<void> {
  const timetable = planTimetable(now);
  const rosters: Roster[] = [];
  let turn = 0;
  for (const planned of timetable) {
    rosters.push(fill(planned, turn, now));
    turn += planned.takers;
  }

  const classTypes = new Map(
    timetable.map(({classType}) => [classType.id, classType]),
  );
  const bookings = rosters.flatMap(roster => roster.bookings);
  const upcoming = bookings.filter(({endsAt}) => endsAt > now);
  await Promise.all([
    storeAll(db, 'classTypes', [...classTypes.values()]),
    storeAll(
      db,
      'sessions',
      rosters.map(roster => roster.session),
    ),
    storeAll(db, 'bookings', bookings),
    storeAll(
      db,
      'allowances',
      everyone.map(user => allowanceOf(user, upcoming, now)),
    ),
  ]);
}
