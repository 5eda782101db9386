import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Instant} from '../../domain/time';
import type {WorkoutLog} from '../../domain/workouts/log';
import {WORKOUT_LIMITS, type Workout} from '../../domain/workouts/workout';
import type {Backend} from '../firebase/backend';
import {fetchCount} from '../firebase/counts';
import {collectionOf} from '../firebase/documents';
import {watchQuery, type Live} from '../firebase/live';
import {HISTORY_KEY, machineLogKey, workoutLogsKey, WORKOUTS_KEY} from './keys';

/** Two phones that are both offline can pass the limit between them. */
const MOST_WORKOUTS = 2 * WORKOUT_LIMITS.workouts;
export const RECENT_LOGS = 3;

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
