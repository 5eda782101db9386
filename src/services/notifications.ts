import {limit, orderBy, query, where, writeBatch} from 'firebase/firestore';
import type {Notification} from '../domain/push/notification';
import {answered} from './firebase/answered';
import type {Backend} from './firebase/backend';
import {collectionOf, docOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

/** A badge says "9+" from here on. */
const MOST_UNREAD = 10;

function newestFirst({db}: Backend, userId: string) {
  return query(
    collectionOf(db, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}

export function liveNotifications(
  backend: Backend,
  userId: string,
  count: number,
): Live<Notification[]> {
  const newest = query(newestFirst(backend, userId), limit(count));
  return {
    key: ['notifications', count],
    watch: watchQuery(newest),
    save: 'always',
  };
}

export function liveUnreadNotifications(
  backend: Backend,
  userId: string,
): Live<Notification[]> {
  const unread = query(
    newestFirst(backend, userId),
    where('read', '==', false),
    limit(MOST_UNREAD),
  );
  return {
    key: ['notifications', 'unread'],
    watch: watchQuery(unread),
    save: 'always',
  };
}

export function markNotificationsRead(
  {db}: Backend,
  ids: string[],
): Promise<void> {
  const batch = writeBatch(db);
  ids.forEach(id => batch.update(docOf(db, 'notifications', id), {read: true}));
  return answered(batch.commit());
}
