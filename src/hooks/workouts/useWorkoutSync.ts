import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import {DAY} from '../../domain/time';
import {flushWorkoutStore} from '../../services/workouts/phoneStore';
import {liveWorkouts} from '../../services/workouts/queries';
import {startReplay} from '../../services/workouts/replay';
import {rememberSynced} from '../../services/workouts/savedCopies';
import {sendEdit} from '../../services/workouts/sendEdit';
import {liveQueryOptions} from '../data/useLive';
import {useOnline} from '../data/useOnline';

/** While online, sends queued edits and keeps a copy of the workouts for the gym floor. */
export function useWorkoutSync(): void {
  const backend = useBackend();
  const client = useQueryClient();
  const {userId} = useAccount();
  const store = useWorkoutStore();
  const online = useOnline();

  useEffect(() => {
    if (!online) {
      return undefined;
    }
    const workouts = liveQueryOptions(liveWorkouts(backend, userId));
    client.prefetchQuery({...workouts, staleTime: DAY});
    return startReplay({
      queue: store.queue,
      send: edit => sendEdit(backend, edit),
      onSynced: edit => rememberSynced(client, edit),
    });
  }, [backend, client, online, store, userId]);

  // Leaving the app may be the last chance; on return, space may have been freed.
  useEffect(
    () => focusManager.subscribe(() => flushWorkoutStore(store)),
    [store],
  );
}
