import type {Instant} from '../time';

export interface Exercise {
  id: string;
  machineId: string | null;
  name: string;
  sets: number;
  reps: number | null;
  loadKg: number | null;
  durationSec: number | null;
  restSec: number;
}

export interface Workout {
  id: string;
  userId: string;
  name: string;
  notes: string;
  /** In the order in which they are done. */
  exercises: Exercise[];
  updatedAt: Instant;
}

export interface WorkoutLog {
  id: string;
  workoutId: string;
  userId: string;
  doneAt: Instant;
}
