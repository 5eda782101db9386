import type {FormikContextType} from 'formik';
import {useEffect, useLayoutEffect, useState} from 'react';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import type {WorkoutValues} from '../../domain/workouts/form';

/** Keeps what is typed on the phone, and puts it back after the app was closed. */
export function useDraft(
  id: string,
  {values, dirty, setValues}: FormikContextType<WorkoutValues>,
) {
  const {drafts} = useWorkoutStore();
  const [restored] = useState(() => drafts.get(id));

  useLayoutEffect(() => {
    if (restored) {
      setValues(restored.values);
    }
  }, [restored, setValues]);

  useEffect(() => {
    if (dirty) {
      drafts.put({id, values});
    } else {
      drafts.remove(id);
    }
  }, [dirty, drafts, id, values]);

  return {wasRestored: restored !== undefined, drop: () => drafts.remove(id)};
}
