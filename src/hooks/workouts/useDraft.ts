import type {FormikContextType} from 'formik';
import {useEffect, useLayoutEffect, useState} from 'react';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import {hasChangedSince, withAddedExercises} from '../../domain/workouts/draft';
import type {WorkoutValues} from '../../domain/workouts/form';
import type {Workout} from '../../domain/workouts/workout';

/** Keeps what is typed on the phone, and puts it back after the app was closed. */
export function useDraft(
  id: string,
  saved: Workout | null,
  {initialValues, values, dirty, setValues}: FormikContextType<WorkoutValues>,
) {
  const {drafts} = useWorkoutStore();
  const [restored] = useState(() => {
    const draft = drafts.get(id);
    return draft && saved ? withAddedExercises(draft, saved) : draft;
  });
  const base = restored?.base ?? initialValues;

  useLayoutEffect(() => {
    if (restored) {
      setValues(restored.values);
    }
  }, [restored, setValues]);

  useEffect(() => {
    if (dirty) {
      drafts.put({id, values, base});
    } else {
      drafts.remove(id);
    }
  }, [base, dirty, drafts, id, values]);

  return {
    wasRestored: restored !== undefined,
    /** Saving would undo a change that was made somewhere else. */
    isOutdated: saved !== null && hasChangedSince(base, saved),
    drop: () => drafts.remove(id),
  };
}
