import {workoutValues, type WorkoutValues} from './form';
import type {WorkoutPlan} from './workout';

/** What was typed and not saved. Its id is the workout's, or NEW_WORKOUT. */
export interface Draft {
  id: string;
  values: WorkoutValues;
  /** The workout that the typing began from. */
  base: WorkoutValues;
}

/** Takes in the exercises that the saved workout has gained since the draft began. */
export function withAddedExercises(
  {id, values, base}: Draft,
  saved: WorkoutPlan,
): Draft {
  const known = [...base.exercises, ...values.exercises].map(
    exercise => exercise.id,
  );
  const added = workoutValues(saved).exercises.filter(
    exercise => !known.includes(exercise.id),
  );
  return {
    id,
    values: {...values, exercises: [...values.exercises, ...added]},
    base: {...base, exercises: [...base.exercises, ...added]},
  };
}

/** Sorted, since Firestore does not keep the order of fields. */
function contentOf({name, notes, exercises}: WorkoutValues): string {
  const fields = exercises.map(exercise => Object.entries(exercise).sort());
  return JSON.stringify([name, notes, fields]);
}

export function hasChangedSince(
  base: WorkoutValues,
  saved: WorkoutPlan,
): boolean {
  return contentOf(base) !== contentOf(workoutValues(saved));
}
