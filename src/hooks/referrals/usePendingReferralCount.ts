import {useBackend} from '../../core/dependencies';
import {livePendingReferrals} from '../../services/referrals';
import {useBadgeCount} from '../data/useBadgeCount';

export function usePendingReferralCount(clubId: string): number {
  const backend = useBackend();
  return useBadgeCount(count => livePendingReferrals(backend, clubId, count));
}
