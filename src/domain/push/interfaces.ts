/** The two seams behind which a push vendor would go. */
import type {NotificationLink, PushMessage} from './notification';

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that stops the calls. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export interface SendOptions {
  link?: NotificationLink;
  /** Sends that share a key reach each member once, however often repeated. */
  onceKey?: string;
}

export interface PushSender {
  send(
    userIds: string[],
    title: string,
    body: string,
    options?: SendOptions,
  ): Promise<void>;
}
