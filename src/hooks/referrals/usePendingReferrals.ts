import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useBackend} from '../../core/dependencies';
import {
  PENDING_PAGE_SIZE,
  type PendingPage,
  type PendingReferral,
} from '../../domain/referrals/calls';
import {call} from '../../services/firebase/call';
import type {LoadableList} from '../../utils/loadable';
import {usePendingReferralCount} from './usePendingReferralCount';

export function usePendingReferrals(
  clubId: string,
): LoadableList<PendingReferral> {
  const backend = useBackend();
  const firstPage: PendingPage = {clubId, after: null};
  const {data, error, refetch, hasNextPage, fetchNextPage} = useInfiniteQuery({
    queryKey: ['referrals', 'desk', clubId],
    queryFn: ({pageParam}) => call(backend, 'listPendingReferrals', pageParam),
    initialPageParam: firstPage,
    getNextPageParam: page => {
      const last = page[PENDING_PAGE_SIZE - 1];
      return last && {clubId, after: {id: last.id, createdAt: last.createdAt}};
    },
  });

  // A callable cannot be listened to, so the list follows the live count.
  const count = usePendingReferralCount(clubId);
  useEffect(() => {
    refetch({cancelRefetch: false});
  }, [count, refetch]);

  return {
    data: data?.pages.flat(),
    error,
    refetch,
    loadMore: hasNextPage
      ? () => fetchNextPage({cancelRefetch: false})
      : undefined,
  };
}
