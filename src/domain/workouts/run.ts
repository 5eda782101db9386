/** A workout that is being done, set by set. */
import {SECOND, type Instant, type Period} from '../time';
import {effortSchema, effortValues, type EffortValues} from './form';
import {newLog, type LoggedExercise, type WorkoutLog} from './log';
import type {Exercise, WorkoutPlan} from './workout';

export const EXTRA_REST_SEC = 15;

/** As typed. Only a valid set can be ticked, and a ticked one cannot change. */
export interface RunSet extends EffortValues {
  doneAt: Instant | null;
}

export interface RunExercise extends Pick<
  Exercise,
  'id' | 'machineId' | 'name' | 'restSec'
> {
  /** The figures that each set asks for. */
  measures: (keyof EffortValues)[];
  sets: RunSet[];
}

export interface Run {
  /** Its log gets the same id, so finishing twice gives one log. */
  id: string;
  workoutId: string;
  workoutName: string;
  startedAt: Instant;
  exercises: RunExercise[];
  /** Instants rather than a counter, since timers stop on a locked phone. */
  rest: Period | null;
}

export const isDone = (set: RunSet) => set.doneAt !== null;

function measuresOf({
  reps,
  loadKg,
  durationSec,
}: Exercise): RunExercise['measures'] {
  if (reps === null) {
    return loadKg ? ['durationSec', 'loadKg'] : ['durationSec'];
  }
  return durationSec ? ['reps', 'durationSec', 'loadKg'] : ['reps', 'loadKg'];
}

export function startRun(workout: WorkoutPlan, id: string, now: Instant): Run {
  return {
    id,
    workoutId: workout.id,
    workoutName: workout.name,
    startedAt: now,
    exercises: workout.exercises.map(exercise => ({
      id: exercise.id,
      machineId: exercise.machineId,
      name: exercise.name,
      restSec: exercise.restSec,
      measures: measuresOf(exercise),
      sets: Array.from({length: exercise.sets}, () => ({
        ...effortValues(exercise),
        doneAt: null,
      })),
    })),
    rest: null,
  };
}

export function nextExercise(run: Run): RunExercise | undefined {
  return run.exercises.find(({sets}) => !sets.every(isDone));
}

function mapSets(
  run: Run,
  {id}: RunExercise,
  change: (set: RunSet, index: number) => RunSet,
): Run {
  return {
    ...run,
    exercises: run.exercises.map(exercise =>
      exercise.id === id
        ? {...exercise, sets: exercise.sets.map(change)}
        : exercise,
    ),
  };
}

/** A new load also holds for the sets still to come, as it does on the bar. */
export function adjustSet(
  run: Run,
  exercise: RunExercise,
  setIndex: number,
  measure: keyof EffortValues,
  text: string,
): Run {
  return mapSets(run, exercise, (set, index) => {
    const applies =
      measure === 'loadKg' ? index >= setIndex : index === setIndex;
    return applies && !isDone(set) ? {...set, [measure]: text} : set;
  });
}

/** Starts the rest, unless this was the last set of the workout. */
export function tickSet(
  run: Run,
  exercise: RunExercise,
  setIndex: number,
  now: Instant,
): Run {
  const ticked = mapSets(run, exercise, (set, index) =>
    index === setIndex ? {...set, doneAt: now} : set,
  );
  const rest = {startsAt: now, endsAt: now + exercise.restSec * SECOND};
  return {
    ...ticked,
    rest: exercise.restSec > 0 && nextExercise(ticked) ? rest : null,
  };
}

export function untickSet(
  run: Run,
  exercise: RunExercise,
  setIndex: number,
): Run {
  const unticked = mapSets(run, exercise, (set, index) =>
    index === setIndex ? {...set, doneAt: null} : set,
  );
  return {...unticked, rest: null};
}

export function longerRest(rest: Period): Period {
  return {...rest, endsAt: rest.endsAt + EXTRA_REST_SEC * SECOND};
}

export function secondsLeft(rest: Period, now: Instant): number {
  return Math.max(0, Math.ceil((rest.endsAt - now) / SECOND));
}

export function doneSoFar(run: Run): LoggedExercise[] {
  return run.exercises
    .map(({id, machineId, name, sets}) => ({
      id,
      machineId,
      name,
      sets: sets
        .filter(isDone)
        .map(set => effortSchema.cast(set, {stripUnknown: true})),
    }))
    .filter(({sets}) => sets.length > 0);
}

/** Dated by its last set, in case Finish is only tapped the next day. */
export function logOfRun(run: Run, userId: string): WorkoutLog {
  const {id, workoutId, workoutName, startedAt} = run;
  const ticks = run.exercises
    .flatMap(({sets}) => sets)
    .flatMap(({doneAt}) => doneAt ?? []);
  return newLog({
    id,
    userId,
    workoutId,
    workoutName,
    startedAt,
    doneAt: Math.max(startedAt, ...ticks),
    exercises: doneSoFar(run),
  });
}
