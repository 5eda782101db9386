import {useBackend} from '../../core/dependencies';
import {liveUnreadInbox} from '../../services/messages';
import {useBadgeCount} from '../data/useBadgeCount';

export function useUnreadMessageCount(clubId: string): number {
  const backend = useBackend();
  return useBadgeCount(count => liveUnreadInbox(backend, clubId, count));
}
