import {limit, orderBy, query, where} from 'firebase/firestore';
import type {ContactMessage} from '../domain/messages/contactMessage';
import type {Backend} from './firebase/backend';
import {collectionOf, docOf} from './firebase/documents';
import {watchDoc, watchQuery, type Live} from './firebase/live';

export const INBOX_KEY = 'inbox';

function newest({db}: Backend, count: number) {
  return query(
    collectionOf(db, 'contactMessages'),
    orderBy('sentAt', 'desc'),
    limit(count),
  );
}

/** `count` counts copies, of which a message has one for each club. */
export function liveSentCopies(
  backend: Backend,
  userId: string,
  count: number,
): Live<ContactMessage[]> {
  const sent = query(newest(backend, count), where('userId', '==', userId));
  return {
    key: ['sentMessages', count],
    watch: watchQuery(sent),
    save: 'always',
  };
}

export function liveInbox(
  backend: Backend,
  clubId: string,
  count: number,
): Live<ContactMessage[]> {
  const inbox = query(newest(backend, count), where('clubId', '==', clubId));
  return {key: [INBOX_KEY, clubId, 'all', count], watch: watchQuery(inbox)};
}

export function liveUnreadInbox(
  backend: Backend,
  clubId: string,
  count: number,
): Live<ContactMessage[]> {
  const unread = query(
    newest(backend, count),
    where('clubId', '==', clubId),
    where('state', '==', 'sent'),
  );
  return {key: [INBOX_KEY, clubId, 'unread', count], watch: watchQuery(unread)};
}

export function liveInboxMessage(
  {db}: Backend,
  id: string,
): Live<ContactMessage | null> {
  return {
    key: ['inboxMessage', id],
    watch: watchDoc(docOf(db, 'contactMessages', id)),
  };
}
