import {useBackend} from '../../core/dependencies';
import {liveUnreadInbox} from '../../services/messages';
import {useLive} from '../data/useLive';

/** A badge says "9+" from here on. */
const MOST_COUNTED = 10;

export function useUnreadMessageCount(clubId: string): number {
  const unread = useLive(liveUnreadInbox(useBackend(), clubId, MOST_COUNTED));
  return unread.data?.length ?? 0;
}
