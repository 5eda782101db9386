import {useEffect} from 'react';
import type {ContactMessage} from '../../domain/messages/contactMessage';
import {useCall} from '../data/useCall';
import {useOnline} from '../data/useOnline';

/** Marks the message on screen as read. If that fails, it stays unread in the inbox. */
export function useMarkMessageRead({id, state}: ContactMessage): void {
  const online = useOnline();
  const {mutate: markRead} = useCall('markMessageRead');

  useEffect(() => {
    if (state === 'sent' && online) {
      markRead({id});
    }
  }, [id, state, online, markRead]);
}
