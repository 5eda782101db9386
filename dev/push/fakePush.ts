import type {PushGateway, PushSender} from '../../src/domain/push/interfaces';
import type {PushMessage} from '../../src/domain/push/notification';

interface Delivery extends PushMessage {
  userId: string;
  onceKey?: string;
}

export interface FakePush extends PushSender {
  sentTo(userId: string): PushMessage[];
  /** The phone's end, for that member. */
  gatewayFor(userId: string): PushGateway;
}

/** Both ends of push, in memory. It records every send and cannot fail. */
export function createFakePush(): FakePush {
  const deliveries: Delivery[] = [];
  const listeners = new Set<(delivery: Delivery) => void>();

  const isRepeat = ({userId, onceKey}: Delivery) =>
    onceKey !== undefined &&
    deliveries.some(sent => sent.userId === userId && sent.onceKey === onceKey);

  return {
    async send(userIds, title, body, {link, onceKey} = {}) {
      for (const userId of userIds) {
        const delivery = {userId, title, body, link: link ?? null, onceKey};
        if (!isRepeat(delivery)) {
          deliveries.push(delivery);
          listeners.forEach(listener => listener(delivery));
        }
      }
    },

    sentTo: userId =>
      deliveries
        .filter(sent => sent.userId === userId)
        .map(({title, body, link}) => ({title, body, link})),

    gatewayFor(userId) {
      let registered = false;
      return {
        async register() {
          registered = true;
        },
        async unregister() {
          registered = false;
        },
        onMessage(callback) {
          const listener = (delivery: Delivery) => {
            if (registered && delivery.userId === userId) {
              callback(delivery);
            }
          };
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      };
    },
  };
}
