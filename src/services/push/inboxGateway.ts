import {deleteDoc, setDoc} from 'firebase/firestore';
import type {PushGateway} from '../../domain/push/interfaces';
import type {
  DeviceToken,
  Notification,
  PushMessage,
} from '../../domain/push/notification';
import type {Instant} from '../../domain/time';
import {signedInUser} from '../auth';
import {answered} from '../firebase/answered';
import type {Backend} from '../firebase/backend';
import {docOf} from '../firebase/documents';
import {liveUnreadNotifications} from '../notifications';

/** Reports each notification that arrives after the first answer, once. */
function watchArrivals(
  backend: Backend,
  userId: string,
  onArrival: (message: Notification) => void,
) {
  const seen = new Set<string>();
  let newestAtStart: Instant | undefined;

  // Reading one brings an older one into the list, which is no arrival.
  const isArrival = ({id, createdAt}: Notification) =>
    newestAtStart !== undefined && createdAt >= newestAtStart && !seen.has(id);

  return liveUnreadNotifications(backend, userId).watch(
    unread => {
      unread.filter(isArrival).reverse().forEach(onArrival);
      unread.forEach(({id}) => seen.add(id));
      newestAtStart ??= unread[0]?.createdAt ?? 0;
    },
    // A dropped push is still on the Notifications screen.
    () => {},
  );
}

/** Push without a vendor: it delivers the member's notifications while the app runs. */
export function createInboxGateway(
  backend: Backend,
  platform: DeviceToken['platform'],
): PushGateway {
  const callbacks = new Set<(message: PushMessage) => void>();
  let registration: {id: string; stop(): void} | null = null;

  return {
    async register(token) {
      const {uid: userId} = await signedInUser(backend);
      const id = `${userId}_${token}`;
      registration?.stop();
      registration = {
        id,
        stop: watchArrivals(backend, userId, message =>
          callbacks.forEach(callback => callback(message)),
        ),
      };
      await answered(
        setDoc(docOf(backend.db, 'deviceTokens', id), {
          id,
          userId,
          platform,
          token,
        }),
      );
    },

    async unregister() {
      if (registration) {
        const {id, stop} = registration;
        registration = null;
        stop();
        await answered(deleteDoc(docOf(backend.db, 'deviceTokens', id)));
      }
    },

    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
