/** Changes made on the phone, and how they lie over what the server holds. */
import type {Instant} from '../time';
import type {WorkoutLog} from './log';
import {isLaterEdit, type Workout} from './workout';

export type Change =
  | {kind: 'saveWorkout'; workout: Workout}
  | {kind: 'deleteWorkout'; workout: Workout}
  | {kind: 'addLog'; log: WorkoutLog}
  | {kind: 'deleteLog'; log: WorkoutLog; wasSynced: boolean};

export type Edit = Change & {
  /** Its document's id, so that a later change takes an earlier one's place. */
  id: string;
  /** The server said no. It waits for the member to retry or discard it. */
  refused: boolean;
};

export function editOf(change: Change): Edit {
  const {id} = 'workout' in change ? change.workout : change.log;
  return {...change, id, refused: false};
}

/** Last edited first. A refused save keeps its text; a refused deletion is undone. */
export function workoutsAfter(edits: Edit[], held: Workout[]): Workout[] {
  const workouts = new Map(held.map(workout => [workout.id, workout]));
  for (const edit of edits) {
    if ('workout' in edit && isLaterEdit(edit.workout, workouts.get(edit.id))) {
      if (edit.kind === 'saveWorkout') {
        workouts.set(edit.id, edit.workout);
      } else if (!edit.refused) {
        workouts.delete(edit.id);
      }
    }
  }
  return [...workouts.values()].sort((a, b) => b.updatedAt - a.updatedAt);
}

/** Newest first. */
export function logsAfter(edits: Edit[], held: WorkoutLog[]): WorkoutLog[] {
  const logs = new Map(held.map(log => [log.id, log]));
  for (const edit of edits) {
    if (edit.kind === 'addLog') {
      logs.set(edit.id, edit.log);
    } else if (edit.kind === 'deleteLog' && !edit.refused) {
      logs.delete(edit.id);
    }
  }
  return [...logs.values()].sort((a, b) => b.doneAt - a.doneAt);
}

/** `held` is the server's count of the logs from `since` on. */
export function logCountAfter(
  edits: Edit[],
  held: number,
  since: Instant,
): number {
  const inPeriod = edits.filter(
    edit => 'log' in edit && edit.log.doneAt >= since,
  );
  const added = inPeriod.filter(edit => edit.kind === 'addLog');
  const deleted = inPeriod.filter(
    edit => edit.kind === 'deleteLog' && edit.wasSynced && !edit.refused,
  );
  return Math.max(0, held + added.length - deleted.length);
}
