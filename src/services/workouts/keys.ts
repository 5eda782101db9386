import type {Instant} from '../../domain/time';

export const WORKOUTS_KEY = ['workouts'];
export const HISTORY_KEY = ['workoutLogs', 'all'];
export const LOG_COUNT = 'workoutLogCount';
export const workoutLogsKey = (id: string) => ['workoutLogs', 'workout', id];
export const machineLogKey = (id: string) => ['workoutLogs', 'machine', id];
export const logCountKey = (since: Instant) => [LOG_COUNT, since];
