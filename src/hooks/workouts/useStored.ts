import {useSyncExternalStore} from 'react';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import type {StoredList} from '../../services/offline/storedList';

function useEntries<Entry>(list: StoredList<Entry>): Entry[] {
  return useSyncExternalStore(list.subscribe, () => list.state().entries);
}

export const useQueuedEdits = () => useEntries(useWorkoutStore().queue);
export const useDrafts = () => useEntries(useWorkoutStore().drafts);
export const useRuns = () => useEntries(useWorkoutStore().runs);

/** Whether the list holds something that closing the app could lose. */
export function useIsAtRisk<Entry>(list: StoredList<Entry>): boolean {
  return useSyncExternalStore(list.subscribe, () => {
    const {writeFailed, entries} = list.state();
    return writeFailed && entries.length > 0;
  });
}
