import type {Context} from '../../functions/src/core/context';
import type {User} from '../../src/domain/account/user';
import {
  asBooked,
  type AssessmentResult,
  type AssessmentSlot,
} from '../../src/domain/assessments/assessment';
import {resultFor} from '../../src/domain/assessments/coachRules';
import {slotsOfRun} from '../../src/domain/assessments/slotRun';
import type {Club} from '../../src/domain/clubs/club';
import {
  addDays,
  dateAt,
  daysFrom,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../../src/domain/time';
import {clubs} from './clubs';
import {nth} from './nth';
import {coaches, crowd, people} from './people';
import {storeAll} from './storeAll';

/** Between the coaches' classes. */
const RUN_TIMES = ['09:00', '14:00', '15:00'];
const DAYS_AHEAD = 12;

const MEMBER_PROGRESS = [
  {daysAgo: 182, weightKg: 71.4, bodyFatPct: 29.5, restingHr: 74},
  {daysAgo: 140, weightKg: 70.2, bodyFatPct: 28.1, restingHr: 71},
  {daysAgo: 98, weightKg: 68.6, bodyFatPct: null, restingHr: 68},
  {daysAgo: 56, weightKg: 69.1, bodyFatPct: 26.4, restingHr: 66},
  {daysAgo: 14, weightKg: 67.8, bodyFatPct: 25.2, restingHr: 63},
];
const COACH_NOTES = [
  'A good base. Start with two classes a week and one easy walk.',
  'Push-ups are much cleaner. Add a third session when you can.',
  'Recovery is quicker. Keep stretching the hamstrings after Cycle.',
  'A little heavier and clearly stronger, which is what we wanted.',
  'Your best set of scores so far. Keep two strength sessions a week, and aim for a two-minute plank next time.',
];

function runOf(
  coach: User,
  club: Club,
  date: CalendarDate,
  time: ClockTime,
): AssessmentSlot[] {
  const runId = `${coach.id}-${date}`;
  return slotsOfRun(
    {runId, date, time, durationMin: 30, breakMin: 10, count: 3},
    coach,
    club,
  );
}

/** The coaches take the days in turn. The very first slot is booked. */
function comingSlots(club: Club, now: Instant): AssessmentSlot[] {
  const team = coaches.filter(({staffClubId}) => staffClubId === club.id);
  const members = crowd.filter(({homeClubId}) => homeClubId === club.id);
  return daysFrom(addDays(dateAt(now, club.timeZone), 1), DAYS_AHEAD)
    .filter(date => club.openingHours[weekdayOf(date)])
    .flatMap((date, turn) =>
      runOf(nth(team, turn), club, date, nth(RUN_TIMES, turn)),
    )
    .map((slot, index) =>
      index === 0 ? asBooked(slot, nth(members, 0)) : slot,
    );
}

function pastSlot(member: User, daysAgo: number, now: Instant): AssessmentSlot {
  const {riverside} = clubs;
  const date = addDays(dateAt(now, riverside.timeZone), -daysAgo);
  return asBooked(
    nth(runOf(people.coach, riverside, date, '10:00'), 0),
    member,
  );
}

function memberHistory(
  now: Instant,
): {slot: AssessmentSlot; result: AssessmentResult}[] {
  return MEMBER_PROGRESS.map(({daysAgo, ...measurements}, visit) => {
    const slot = pastSlot(people.member, daysAgo, now);
    const entry = {
      ...measurements,
      slotId: slot.id,
      scores: [
        {name: 'Push-ups', value: 8 + 3 * visit, unit: 'reps'},
        {name: 'Plank', value: 45 + 15 * visit, unit: 's'},
        {name: 'Sit and reach', value: -2 + 1.5 * visit, unit: 'cm'},
      ],
      coachNotes: nth(COACH_NOTES, visit),
    };
    return {
      slot: {...slot, state: 'done'},
      result: resultFor(slot, entry, now),
    };
  });
}

export async function seedAssessments({db, clock}: Context): Promise<void> {
  const now = clock();
  const history = memberHistory(now);
  const awaitingResult = pastSlot(nth(crowd, 1), 1, now);

  await storeAll(db, 'assessmentSlots', [
    ...history.map(({slot}) => slot),
    awaitingResult,
    ...Object.values(clubs).flatMap(club => comingSlots(club, now)),
  ]);
  await storeAll(
    db,
    'assessmentResults',
    history.map(({result}) => result),
  );
}
