/** A workout as it stands in its fields, and the schemas that clean it. */
import {array, object} from 'yup';
import {
  decimalField,
  idField,
  lineField,
  textField,
  wholeNumberField,
} from '../fields';
import {newId} from '../ids';
import {
  TOO_MANY_EXERCISES,
  WORKOUT_LIMITS,
  type Effort,
  type Exercise,
  type WorkoutPlan,
} from './workout';

export type EffortValues = Record<keyof Effort, string>;

export interface ExerciseValues
  extends EffortValues, Pick<Exercise, 'id' | 'machineId' | 'name'> {
  sets: string;
  restSec: string;
}

export interface WorkoutValues extends Omit<WorkoutPlan, 'exercises'> {
  exercises: ExerciseValues[];
}

/** Stands where the id of a workout would, for one that is not saved yet. */
export const NEW_WORKOUT = 'new';

export const effortSchema = object({
  reps: wholeNumberField(1, 100)
    .nullable()
    .defined()
    .test(
      'reps-or-duration',
      'Enter reps or a duration.',
      (reps, {parent}) => reps !== null || parent.durationSec > 0,
    ),
  loadKg: decimalField(0, 500).nullable().defined(),
  durationSec: wholeNumberField(0, 7200).nullable().defined(),
});

export const exerciseSchema = effortSchema.shape({
  id: idField(),
  machineId: idField().nullable(),
  name: lineField(WORKOUT_LIMITS.name).required(
    'Enter a name or pick a machine.',
  ),
  sets: wholeNumberField(1, 20).required('Enter the number of sets.'),
  restSec: wholeNumberField(0, 600)
    .transform(seconds => seconds ?? 0)
    .required(),
});

const workoutName = lineField(WORKOUT_LIMITS.name).required(
  'Give the workout a name.',
);

export const workoutSchema = object({
  id: idField(),
  name: workoutName,
  notes: textField(WORKOUT_LIMITS.notes).defined(),
  exercises: array(exerciseSchema)
    .max(WORKOUT_LIMITS.exercises, TOO_MANY_EXERCISES)
    .required(),
});

export const addToWorkoutSchema = object({
  workoutId: idField('Choose a workout.'),
  newName: lineField(Infinity)
    .defined()
    .when('workoutId', {is: NEW_WORKOUT, then: () => workoutName}),
  exercise: exerciseSchema,
});

export function blankExercise(): ExerciseValues {
  return {
    id: newId(),
    machineId: null,
    name: '',
    sets: '3',
    reps: '',
    loadKg: '',
    durationSec: '',
    restSec: '60',
  };
}

export function blankWorkout(): WorkoutValues {
  return {id: newId(), name: '', notes: '', exercises: [blankExercise()]};
}

export function effortValues(effort: Effort): EffortValues {
  return {
    reps: String(effort.reps ?? ''),
    loadKg: String(effort.loadKg ?? ''),
    durationSec: String(effort.durationSec ?? ''),
  };
}

export function workoutValues(plan: WorkoutPlan): WorkoutValues {
  return {
    id: plan.id,
    name: plan.name,
    notes: plan.notes,
    exercises: plan.exercises.map(exercise => ({
      ...exercise,
      ...effortValues(exercise),
      sets: String(exercise.sets),
      restSec: String(exercise.restSec),
    })),
  };
}
