import {useQueryClient} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {useWorkoutStore} from '../../core/WorkoutStoreProvider';
import {editOf, logsAfter} from '../../domain/workouts/edits';
import type {WorkoutLog} from '../../domain/workouts/log';
import {
  liveHistory,
  liveRecentLogs,
  RECENT_LOGS,
} from '../../services/workouts/queries';
import {savedHistory} from '../../services/workouts/savedCopies';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';
import {useQueuedEdits} from './useStored';

/**
 * Adds what the phone knows to a query's logs: those that have not synced and,
 * until the query answers, those in the saved history.
 */
export function useKnownLogs(
  source: LoadableList<WorkoutLog>,
  belongs: (log: WorkoutLog) => boolean = () => true,
): LoadableList<WorkoutLog> {
  const client = useQueryClient();
  const held = source.data ?? savedHistory(client);
  const logs = logsAfter(useQueuedEdits(), held ?? []).filter(belongs);
  return {...source, data: held || logs.length > 0 ? logs : undefined};
}

export function useHistory(): LoadableList<WorkoutLog> {
  const backend = useBackend();
  const {userId} = useAccount();
  return useKnownLogs(
    usePagedLive(count => liveHistory(backend, userId, count)),
  );
}

export function useRecentLogs(workoutId: string): LoadableList<WorkoutLog> {
  const {userId} = useAccount();
  const logs = useKnownLogs(
    useLive(liveRecentLogs(useBackend(), userId, workoutId)),
    log => log.workoutId === workoutId,
  );
  return {...logs, data: logs.data?.slice(0, RECENT_LOGS)};
}

export function useLogActions() {
  const {queue} = useWorkoutStore();
  return {
    addLog: (log: WorkoutLog) => queue.put(editOf({kind: 'addLog', log})),
    deleteLog(log: WorkoutLog) {
      const wasSynced = queue.get(log.id)?.kind !== 'addLog';
      queue.put(editOf({kind: 'deleteLog', log, wasSynced}));
    },
  };
}
