import {useBackend} from '../../core/dependencies';
import type {Deal} from '../../domain/deals/deal';
import type {CalendarDate} from '../../domain/time';
import {liveCurrentDeals, liveEndedDeals} from '../../services/deals';
import type {LoadableList} from '../../utils/loadable';
import {usePagedLive} from '../data/usePagedLive';

/** Every club's deals: those that have ended, or else all the others. */
export function useManagedDeals(
  today: CalendarDate,
  ended: boolean,
): LoadableList<Deal> {
  const backend = useBackend();
  const liveDeals = ended ? liveEndedDeals : liveCurrentDeals;
  return usePagedLive(count => liveDeals(backend, today, count));
}
