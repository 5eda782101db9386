/** What a stored entry must look like. Limits are for the form and the server to judge. */
import {array, boolean, number, object, string, type Schema} from 'yup';
import type {Draft} from '../../domain/workouts/draft';
import type {Edit} from '../../domain/workouts/edits';
import {effortSchema} from '../../domain/workouts/form';
import type {WorkoutLog} from '../../domain/workouts/log';
import type {Run} from '../../domain/workouts/run';
import type {Workout} from '../../domain/workouts/workout';

const text = string().defined();
const figure = number().defined();
const flag = boolean().defined();
const oneOf = <Word extends string>(...words: Word[]) =>
  string<Word>().oneOf(words).defined();
const named = {id: text, name: text};
const exercise = {...named, machineId: text.nullable()};
const typedEffort = {reps: text, loadKg: text, durationSec: text};
const effort = {
  reps: figure.nullable(),
  loadKg: figure.nullable(),
  durationSec: figure.nullable(),
};

const workout: Schema<Workout> = object({
  ...named,
  userId: text,
  notes: text,
  exercises: array(
    object({...exercise, ...effort, sets: figure, restSec: figure}),
  ).defined(),
  updatedAt: figure,
  deleted: flag,
}).defined();

const log: Schema<WorkoutLog> = object({
  id: text,
  userId: text,
  workoutId: text,
  workoutName: text,
  startedAt: figure.nullable(),
  doneAt: figure,
  exercises: array(
    object({...exercise, sets: array(object(effort)).defined()}),
  ).defined(),
  machineIds: array(text).defined(),
}).defined();

const queued = {id: text, refused: flag};
export const editShapes: Schema<Edit>[] = [
  object({...queued, kind: oneOf('saveWorkout'), workout}),
  object({...queued, kind: oneOf('deleteWorkout'), workout}),
  object({...queued, kind: oneOf('addLog'), log}),
  object({...queued, kind: oneOf('deleteLog'), log, wasSynced: flag}),
];

const typedWorkout = object({
  ...named,
  notes: text,
  exercises: array(
    object({...exercise, ...typedEffort, sets: text, restSec: text}),
  ).defined(),
}).defined();

export const draftShape: Schema<Draft> = object({
  id: text,
  values: typedWorkout,
  base: typedWorkout,
});

const runSet = object({...typedEffort, doneAt: figure.nullable()}).test(
  'a ticked set holds numbers',
  set => set.doneAt === null || effortSchema.isValidSync(set),
);

export const runShape: Schema<Run> = object({
  id: text,
  workoutId: text,
  workoutName: text,
  startedAt: figure,
  exercises: array(
    object({
      ...exercise,
      restSec: figure,
      measures: array(oneOf('reps', 'loadKg', 'durationSec')).defined(),
      sets: array(runSet).defined(),
    }),
  ).defined(),
  rest: object({startsAt: figure, endsAt: figure}).nullable().defined(),
});
