import type {Context} from '../../functions/src/core/context';
import {collectionOf, dataOf} from '../../functions/src/core/documents';
import {newId} from '../../src/domain/ids';
import {
  addDays,
  dateAt,
  DAY,
  instantAt,
  MINUTE,
  type Instant,
} from '../../src/domain/time';
import {logAsPlanned, type WorkoutLog} from '../../src/domain/workouts/log';
import type {Exercise, Workout} from '../../src/domain/workouts/workout';
import {clubs} from './clubs';
import {nth} from './nth';
import {people} from './people';
import {storeAll} from './storeAll';

type Planned = Omit<Exercise, 'id' | 'machineId'>;

function lift(
  name: string,
  sets: number,
  reps: number,
  loadKg: number | null,
  restSec: number,
): Planned {
  return {name, sets, reps, loadKg, durationSec: null, restSec};
}

function timed(
  name: string,
  sets: number,
  durationSec: number,
  restSec: number,
): Planned {
  return {name, sets, reps: null, loadKg: null, durationSec, restSec};
}

const PLANS = [
  {
    name: 'Leg day',
    notes: '',
    exercises: [
      lift('Leg press', 4, 10, 82.5, 90),
      lift('Romanian deadlift', 3, 8, 50, 120),
      lift('Walking lunge', 3, 12, null, 60),
      timed('Rower', 1, 300, 0),
    ],
  },
  {
    name: 'Upper body',
    notes: 'Seat on 4 for the chest press. Add 2.5 kg once every set is easy.',
    exercises: [
      lift('Chest press', 4, 8, 35, 90),
      lift('Lat pulldown', 4, 10, 40, 90),
      lift('Seated row', 3, 12, 32.5, 60),
      lift('Assisted pull-up and dip station', 3, 6, 20, 120),
      timed('Plank', 3, 45, 30),
    ],
  },
  {
    name: 'Quick cardio',
    notes: '',
    exercises: [
      timed('Treadmill', 1, 900, 60),
      timed('Upright bike', 6, 40, 20),
    ],
  },
];

/** More than a page of history. */
const SESSIONS_LOGGED = 26;

/** A session every other day, with loads that have been creeping up. */
function pastSession(
  workouts: Workout[],
  age: number,
  now: Instant,
): WorkoutLog {
  const {timeZone} = clubs.riverside;
  const workout = nth(workouts, age);
  const day = addDays(dateAt(now, timeZone), -2 * (age + 1));
  const doneAt = instantAt(
    day,
    nth(['19:10', '08:05', '13:20', '18:45'], age),
    timeZone,
  );
  const exercises = workout.exercises.map(exercise => ({
    ...exercise,
    loadKg: exercise.loadKg && exercise.loadKg - 2.5 * Math.floor(age / 6),
  }));
  return {
    ...logAsPlanned({...workout, exercises}, newId(), doneAt),
    startedAt: doneAt - (nth([44, 52, 26], age) + (age % 5)) * MINUTE,
  };
}

/** An exercise that has the name of a Riverside machine is linked to it. */
export async function seedWorkouts({db, clock}: Context): Promise<void> {
  const machines = await collectionOf(db, 'machines')
    .where('clubId', '==', clubs.riverside.id)
    .get();
  const machineIdOf = (name: string) =>
    dataOf(machines).find(machine => machine.name === name)?.id ?? null;

  const workouts = PLANS.map((plan, index) => ({
    ...plan,
    id: newId(),
    userId: people.member.id,
    exercises: plan.exercises.map(exercise => ({
      ...exercise,
      id: newId(),
      machineId: machineIdOf(exercise.name),
    })),
    updatedAt: clock() - (index + 3) * DAY,
    deleted: false,
  }));
  const logs = Array.from({length: SESSIONS_LOGGED}, (_, age) =>
    pastSession(workouts, age, clock()),
  );

  await storeAll(db, 'workouts', workouts);
  await storeAll(db, 'workoutLogs', logs);
}
