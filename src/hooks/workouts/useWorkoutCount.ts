import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Instant} from '../../domain/time';
import {logCountAfter} from '../../domain/workouts/edits';
import {logCountKey} from '../../services/workouts/keys';
import {countLogsSince} from '../../services/workouts/queries';
import {useMonthCount} from '../data/useMonthCount';
import {useQueuedEdits} from './useStored';

/** The sessions logged this month, synced or not. The count costs one read. */
export function useWorkoutCount(monthStart: Instant): number | undefined {
  const backend = useBackend();
  const {userId} = useAccount();
  const edits = useQueuedEdits();
  const {data: held} = useMonthCount(logCountKey(monthStart), monthStart, () =>
    countLogsSince(backend, userId, monthStart),
  );
  return held === undefined
    ? undefined
    : logCountAfter(edits, held, monthStart);
}
