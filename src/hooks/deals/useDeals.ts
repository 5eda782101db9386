import {useBackend} from '../../core/dependencies';
import type {Deal} from '../../domain/deals/deal';
import {earliestToday, isOnOffer} from '../../domain/deals/onOffer';
import type {Instant} from '../../domain/time';
import {liveMemberDeals} from '../../services/deals';
import type {LoadableList} from '../../utils/loadable';
import {useHomeClub} from '../clubs/useClubs';
import {useFollowedClubs} from '../clubs/useFollowedClubs';
import {usePagedLive} from '../data/usePagedLive';

/** Large, since the category filter and the saved copy know only what is loaded. */
const PAGE_SIZE = 100;

/** The deals that the member can use now, soonest to end first. */
export function useDeals(now: Instant): LoadableList<Deal> {
  const backend = useBackend();
  const homeClub = useHomeClub();
  const {followed} = useFollowedClubs();
  const clubs = [homeClub, ...followed];
  const clubIds = clubs.map(({id}) => id);

  const deals = usePagedLive(
    count =>
      liveMemberDeals(backend, clubIds, earliestToday(clubs, now), count),
    PAGE_SIZE,
  );
  return {
    ...deals,
    data: deals.data?.filter(deal => isOnOffer(deal, homeClub, clubs, now)),
  };
}
