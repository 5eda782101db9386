import {useBackend} from '../../core/dependencies';
import {livePendingReferrals} from '../../services/referrals';
import {useLive} from '../data/useLive';

/** A badge says "9+" from here on. */
const MOST_COUNTED = 10;

export function usePendingReferralCount(clubId: string): number {
  const {data} = useLive(
    livePendingReferrals(useBackend(), clubId, MOST_COUNTED),
  );
  return data?.length ?? 0;
}
