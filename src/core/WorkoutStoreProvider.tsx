import {useEffect, useState, type ReactNode} from 'react';
import {
  openWorkoutStore,
  type WorkoutStore,
} from '../services/workouts/phoneStore';
import {useAccount} from './account';
import {createRequiredContext} from './requiredContext';

const [WorkoutStoreContext, useWorkoutStore] =
  createRequiredContext<WorkoutStore>('WorkoutStore');
export {useWorkoutStore};

interface WorkoutStoreProviderProps {
  children: ReactNode;
}

/** Reads the account's unsynced work from the phone before any screen shows. */
const WorkoutStoreProvider = ({children}: WorkoutStoreProviderProps) => {
  const {storage} = useAccount();
  const [store, setStore] = useState<WorkoutStore | null>(null);

  useEffect(() => {
    openWorkoutStore(storage).then(setStore);
  }, [storage]);

  return (
    store && <WorkoutStoreContext value={store}>{children}</WorkoutStoreContext>
  );
};

export default WorkoutStoreProvider;
