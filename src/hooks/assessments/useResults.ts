import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {
  weightHistory,
  type WeighIn,
} from '../../domain/assessments/weightHistory';
import {liveResult, liveResults, RESULTS_KEY} from '../../services/assessments';
import type {LoadableList} from '../../utils/loadable';
import {useLiveItem} from '../data/useLiveItem';
import {usePagedLive} from '../data/usePagedLive';

/** Newest first. */
export function useOwnResults(): LoadableList<WeighIn> {
  const backend = useBackend();
  const {userId} = useAccount();
  const results = usePagedLive(count => liveResults(backend, userId, count));
  return {...results, data: results.data && weightHistory(results.data)};
}

export function useResult(id: string) {
  return useLiveItem(liveResult(useBackend(), id), RESULTS_KEY, id);
}
