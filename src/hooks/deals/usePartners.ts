import {useBackend} from '../../core/dependencies';
import {MAX_PARTNERS, type Partner} from '../../domain/deals/deal';
import {livePartners} from '../../services/deals';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';

export function usePagedPartners(): LoadableList<Partner> {
  const backend = useBackend();
  return usePagedLive(count => livePartners(backend, count));
}

/** For forms, whose pickers need the whole list. */
export function useAllPartners(): LoadableList<Partner> {
  return useLive(livePartners(useBackend(), MAX_PARTNERS));
}
