import {useUser} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Machine} from '../../domain/machines/machine';
import {
  liveClubMachines,
  liveHomeMachines,
  liveRetiredMachines,
} from '../../services/machines';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';

/** The machines in use, by name. Only the home club's are there offline. */
export function useClubMachines(clubId: string): LoadableList<Machine> {
  const isHome = clubId === useUser().homeClubId;
  const liveMachines = isHome ? liveHomeMachines : liveClubMachines;
  return useLive(liveMachines(useBackend(), clubId));
}

export function useRetiredMachines(clubId: string): LoadableList<Machine> {
  const backend = useBackend();
  return usePagedLive(count => liveRetiredMachines(backend, clubId, count));
}
