import {Refusal} from '../refusal';
import type {Instant} from '../time';

export const WORKOUT_LIMITS = {
  workouts: 50,
  exercises: 30,
  name: 60,
  notes: 500,
};

export const TOO_MANY_WORKOUTS = `You can keep ${WORKOUT_LIMITS.workouts} workouts. Delete one first.`;
export const TOO_MANY_EXERCISES = `A workout holds at most ${WORKOUT_LIMITS.exercises} exercises.`;

/** What one set asks for, or took. It has reps, a duration or both. */
export interface Effort {
  reps: number | null;
  loadKg: number | null;
  durationSec: number | null;
}

export interface Exercise extends Effort {
  id: string;
  machineId: string | null;
  name: string;
  sets: number;
  restSec: number;
}

/** The part of a workout that its owner writes. */
export interface WorkoutPlan {
  id: string;
  name: string;
  notes: string;
  /** In the order in which they are done. */
  exercises: Exercise[];
}

export interface Workout extends WorkoutPlan {
  userId: string;
  /** When the edit was made on the phone, not when it synced. */
  updatedAt: Instant;
  deleted: boolean;
}

/** An edit always beats the version it was made on, even on a slow clock. */
export function editTime(previous: Workout | undefined, now: Instant): Instant {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

export function isLaterEdit(edit: Workout, held: Workout | undefined): boolean {
  return !held || edit.updatedAt > held.updatedAt;
}

/** What a deletion leaves, so that an older edit cannot bring the workout back. */
export function tombstoneOf(workout: Workout): Workout {
  return {...workout, name: '', notes: '', exercises: [], deleted: true};
}

/** The plan as the next version of one of `workouts`, or as a new one. */
export function nextVersion(
  plan: WorkoutPlan,
  workouts: Workout[],
  userId: string,
  now: Instant,
): Workout {
  const previous = workouts.find(({id}) => id === plan.id);
  if (!previous && workouts.length >= WORKOUT_LIMITS.workouts) {
    throw new Refusal('limit-reached', TOO_MANY_WORKOUTS);
  }
  return {...plan, userId, updatedAt: editTime(previous, now), deleted: false};
}

export function withExercise(
  plan: WorkoutPlan,
  exercise: Exercise,
): WorkoutPlan {
  if (plan.exercises.length >= WORKOUT_LIMITS.exercises) {
    throw new Refusal('limit-reached', TOO_MANY_EXERCISES, 'workoutId');
  }
  return {...plan, exercises: [...plan.exercises, exercise]};
}
