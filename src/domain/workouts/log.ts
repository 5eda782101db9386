import type {Instant} from '../time';
import type {Effort, Exercise, Workout} from './workout';

export interface LoggedExercise extends Pick<
  Exercise,
  'id' | 'machineId' | 'name'
> {
  sets: Effort[];
}

/** It stands alone: editing or deleting the workout leaves it as it was. */
export interface WorkoutLog {
  id: string;
  userId: string;
  workoutId: string;
  workoutName: string;
  /** Null when the session was logged with one tap. */
  startedAt: Instant | null;
  doneAt: Instant;
  exercises: LoggedExercise[];
  /** Lets a query find the last session on a machine. */
  machineIds: string[];
}

export function newLog(log: Omit<WorkoutLog, 'machineIds'>): WorkoutLog {
  const machineIds = log.exercises.flatMap(({machineId}) => machineId ?? []);
  return {...log, machineIds: [...new Set(machineIds)]};
}

function doneAsPlanned(exercise: Exercise): LoggedExercise {
  const {id, machineId, name, sets, reps, loadKg, durationSec} = exercise;
  return {
    id,
    machineId,
    name,
    sets: Array.from({length: sets}, () => ({reps, loadKg, durationSec})),
  };
}

export function logAsPlanned(
  workout: Workout,
  id: string,
  now: Instant,
): WorkoutLog {
  return newLog({
    id,
    userId: workout.userId,
    workoutId: workout.id,
    workoutName: workout.name,
    startedAt: null,
    doneAt: now,
    exercises: workout.exercises.map(doneAsPlanned),
  });
}

export function countSets(exercises: {sets: unknown[]}[]): number {
  return exercises.flatMap(({sets}) => sets).length;
}

/** Reps times load over every set, to the nearest kilogram. */
export function kilosLifted(exercises: LoggedExercise[]): number {
  const kilos = exercises
    .flatMap(({sets}) => sets)
    .reduce((sum, {reps, loadKg}) => sum + (reps ?? 0) * (loadKg ?? 0), 0);
  return Math.round(kilos);
}
