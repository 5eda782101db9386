import type {QueryClient} from '@tanstack/react-query';
import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Instant} from '../../domain/time';
import {
  logCountAfter,
  logsAfter,
  workoutsAfter,
  type Edit,
} from '../../domain/workouts/edits';
import type {WorkoutLog} from '../../domain/workouts/log';
import {WORKOUT_LIMITS, type Workout} from '../../domain/workouts/workout';
import type {Backend} from '../firebase/backend';
import {fetchCount} from '../firebase/counts';
import {collectionOf} from '../firebase/documents';
import {watchQuery, type Live} from '../firebase/live';

/** Two phones that are both offline can pass the limit between them. */
const MOST_WORKOUTS = 2 * WORKOUT_LIMITS.workouts;
export const RECENT_LOGS = 3;

const WORKOUTS_KEY = ['workouts'];
const HISTORY_KEY = ['workoutLogs', 'all'];
const LOG_COUNT = 'workoutLogCount';
const workoutLogsKey = (id: string) => ['workoutLogs', 'workout', id];
const machineLogKey = (id: string) => ['workoutLogs', 'machine', id];
export const logCountKey = (since: Instant) => [LOG_COUNT, since];

export function liveWorkouts({db}: Backend, userId: string): Live<Workout[]> {
  const kept = query(
    collectionOf(db, 'workouts'),
    where('userId', '==', userId),
    where('deleted', '==', false),
    limit(MOST_WORKOUTS),
  );
  return {key: WORKOUTS_KEY, watch: watchQuery(kept), save: 'always'};
}

function newestLogs({db}: Backend, userId: string) {
  return query(
    collectionOf(db, 'workoutLogs'),
    where('userId', '==', userId),
    orderBy('doneAt', 'desc'),
  );
}

export function liveHistory(
  backend: Backend,
  userId: string,
  count: number,
): Live<WorkoutLog[]> {
  return {
    key: [...HISTORY_KEY, count],
    watch: watchQuery(query(newestLogs(backend, userId), limit(count))),
    save: 'always',
  };
}

export function liveRecentLogs(
  backend: Backend,
  userId: string,
  workoutId: string,
): Live<WorkoutLog[]> {
  const recent = query(
    newestLogs(backend, userId),
    where('workoutId', '==', workoutId),
    limit(RECENT_LOGS),
  );
  return {
    key: workoutLogsKey(workoutId),
    watch: watchQuery(recent),
    save: 'always',
  };
}

export function liveLastLogOn(
  backend: Backend,
  userId: string,
  machineId: string,
): Live<WorkoutLog[]> {
  const last = query(
    newestLogs(backend, userId),
    where('machineIds', 'array-contains', machineId),
    limit(1),
  );
  return {
    key: machineLogKey(machineId),
    watch: watchQuery(last),
    save: 'always',
  };
}

export function countLogsSince(
  backend: Backend,
  userId: string,
  since: Instant,
): Promise<number> {
  const logs = query(newestLogs(backend, userId), where('doneAt', '>=', since));
  return fetchCount(logs);
}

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
