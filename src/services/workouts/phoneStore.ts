/** What the phone holds of an account's workouts that the server does not. */
import type {Schema} from 'yup';
import type {Draft} from '../../domain/workouts/draft';
import type {Edit} from '../../domain/workouts/edits';
import type {Run} from '../../domain/workouts/run';
import type {AccountStorage} from '../offline/accountStorage';
import {createStoredList, type StoredList} from '../offline/storedList';
import {draftShape, editShapes, runShape} from './storedShapes';

/** Entries of another version are skipped: convert them before raising it. */
const VERSION = 1;

export interface WorkoutStore {
  queue: StoredList<Edit>;
  drafts: StoredList<Draft>;
  runs: StoredList<Run>;
}

export async function openWorkoutStore(
  storage: AccountStorage,
): Promise<WorkoutStore> {
  async function open<Entry extends {id: string}>(
    key: string,
    shapes: Schema<Entry>[],
  ) {
    const isEntry = (value: unknown): value is Entry =>
      value !== undefined &&
      shapes.some(shape => shape.isValidSync(value, {strict: true}));
    const list = createStoredList(storage, {key, version: VERSION, isEntry});
    await list.load();
    return list;
  }

  const [queue, drafts, runs] = await Promise.all([
    open('workout-queue', editShapes),
    open('workout-drafts', [draftShape]),
    open('workout-runs', [runShape]),
  ]);
  return {queue, drafts, runs};
}

/** Has another go at any read or write of the phone's storage that failed. */
export function flushWorkoutStore({queue, drafts, runs}: WorkoutStore): void {
  [queue, drafts, runs].forEach(list => list.flush());
}
