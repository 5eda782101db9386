import {useMutation} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {
  liveNotifications,
  liveUnreadNotifications,
  markAllNotificationsRead,
  markNotificationsRead,
} from '../../services/notifications';
import {useLive} from '../data/useLive';
import {usePagedLive} from '../data/usePagedLive';

export function useNotifications() {
  const backend = useBackend();
  const {userId} = useAccount();
  return usePagedLive(count => liveNotifications(backend, userId, count));
}

export function useUnreadCount(): number {
  const {userId} = useAccount();
  return (
    useLive(liveUnreadNotifications(useBackend(), userId)).data?.length ?? 0
  );
}

export function useMarkRead() {
  const backend = useBackend();
  return useMutation({
    mutationFn: (ids: string[]) => markNotificationsRead(backend, ids),
  });
}

export function useMarkAllRead() {
  const backend = useBackend();
  const {userId} = useAccount();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(backend, userId),
  });
}
