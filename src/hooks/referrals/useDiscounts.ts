import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Discount} from '../../domain/referrals/discount';
import {liveDiscounts, liveOwnDiscounts} from '../../services/referrals';
import type {LoadableList} from '../../utils/loadable';
import {usePagedLive} from '../data/usePagedLive';

export function useOwnDiscounts(): LoadableList<Discount> {
  const backend = useBackend();
  const {userId} = useAccount();
  return usePagedLive(count => liveOwnDiscounts(backend, userId, count));
}

/** For the desk. */
export function useMemberDiscounts(memberId: string): LoadableList<Discount> {
  const backend = useBackend();
  return usePagedLive(count => liveDiscounts(backend, memberId, count));
}
