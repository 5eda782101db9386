import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Referral} from '../../domain/referrals/referral';
import {liveReferredFriends} from '../../services/referrals';
import type {LoadableList} from '../../utils/loadable';
import {usePagedLive} from '../data/usePagedLive';

export function useReferredFriends(): LoadableList<Referral> {
  const backend = useBackend();
  const {userId} = useAccount();
  return usePagedLive(count => liveReferredFriends(backend, userId, count));
}
