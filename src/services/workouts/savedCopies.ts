import type {QueryClient} from '@tanstack/react-query';
import {
  logCountAfter,
  logsAfter,
  workoutsAfter,
  type Edit,
} from '../../domain/workouts/edits';
import type {WorkoutLog} from '../../domain/workouts/log';
import type {Workout} from '../../domain/workouts/workout';
import {
  HISTORY_KEY,
  LOG_COUNT,
  machineLogKey,
  workoutLogsKey,
  WORKOUTS_KEY,
} from './keys';
import {RECENT_LOGS} from './queries';

/** The first page of the history, if this phone has ever loaded it. */
export function savedHistory(client: QueryClient): WorkoutLog[] | undefined {
  return client.getQueriesData<WorkoutLog[]>({queryKey: HISTORY_KEY})[0]?.[1];
}

/**
 * Writes a synced edit into the phone's copies. Most have no listener at that
 * moment, and would lack the edit once it has left the queue.
 */
export function rememberSynced(client: QueryClient, edit: Edit): void {
  if ('workout' in edit) {
    client.setQueryData<Workout[]>(
      WORKOUTS_KEY,
      held => held && workoutsAfter([edit], held),
    );
    return;
  }

  const updateLogs = (queryKey: string[], most?: number) =>
    client.setQueriesData<WorkoutLog[]>(
      {queryKey},
      held => held && logsAfter([edit], held).slice(0, most),
    );
  updateLogs(HISTORY_KEY);
  updateLogs(workoutLogsKey(edit.log.workoutId), RECENT_LOGS);
  edit.log.machineIds.forEach(id => updateLogs(machineLogKey(id), 1));

  const counts = {queryKey: [LOG_COUNT]};
  for (const [key, held] of client.getQueriesData<number>(counts)) {
    const [, since] = key;
    if (held !== undefined) {
      client.setQueryData(key, logCountAfter([edit], held, Number(since)));
    }
  }
  client.invalidateQueries(counts);
}
