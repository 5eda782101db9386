import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {DAY, type Instant} from '../../domain/time';
import {logCountAfter} from '../../domain/workouts/edits';
import {countLogsSince, logCountKey} from '../../services/workouts/queries';
import {useQueuedEdits} from './useStored';

/** The sessions logged this month, synced or not. The count costs one read. */
export function useWorkoutCount(monthStart: Instant): number | undefined {
  const backend = useBackend();
  const {userId} = useAccount();
  const edits = useQueuedEdits();
  const {data: held} = useQuery({
    queryKey: logCountKey(monthStart),
    queryFn: () => countLogsSince(backend, userId, monthStart),
    enabled: useIsFocused(),
    meta: {save: {until: monthStart + 32 * DAY}},
  });
  return held === undefined
    ? undefined
    : logCountAfter(edits, held, monthStart);
}
