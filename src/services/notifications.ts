import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import type {Notification} from '../domain/push/notification';
import {answered} from './firebase/answered';
import type {Backend} from './firebase/backend';
import {MOST_ON_BADGE} from './firebase/counts';
import {collectionOf, docOf} from './firebase/documents';
import {watchQuery, type Live} from './firebase/live';

const MARKED_AT_ONCE = 100;

function newestFirst({db}: Backend, userId: string) {
  return query(
    collectionOf(db, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}

function unreadOf(backend: Backend, userId: string, count: number) {
  return query(
    newestFirst(backend, userId),
    where('read', '==', false),
    limit(count),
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
  return {
    key: ['notifications', 'unread'],
    watch: watchQuery(unreadOf(backend, userId, MOST_ON_BADGE)),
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

export async function markAllNotificationsRead(
  backend: Backend,
  userId: string,
): Promise<void> {
  const unread = unreadOf(backend, userId, MARKED_AT_ONCE);
  const {docs} = await answered(getDocsFromServer(unread));
  await markNotificationsRead(
    backend,
    docs.map(({id}) => id),
  );
  if (docs.length === MARKED_AT_ONCE) {
    await markAllNotificationsRead(backend, userId);
  }
}
