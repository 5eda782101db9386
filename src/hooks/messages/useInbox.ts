import {useBackend} from '../../core/dependencies';
import type {ContactMessage} from '../../domain/messages/contactMessage';
import {
  INBOX_KEY,
  liveInbox,
  liveInboxMessage,
  liveUnreadInbox,
} from '../../services/messages';
import type {Loadable, LoadableList} from '../../utils/loadable';
import {useLiveItem} from '../data/useLiveItem';
import {usePagedLive} from '../data/usePagedLive';

export function useInbox(
  clubId: string,
  {unreadOnly}: {unreadOnly: boolean},
): LoadableList<ContactMessage> {
  const backend = useBackend();
  const live = unreadOnly ? liveUnreadInbox : liveInbox;
  return usePagedLive(count => live(backend, clubId, count));
}

export function useInboxMessage(id: string): Loadable<ContactMessage | null> {
  return useLiveItem(liveInboxMessage(useBackend(), id), INBOX_KEY, id);
}
