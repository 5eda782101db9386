import type {Instant} from '../time';

/** What tapping a notification opens. */
export type NotificationLink =
  | {to: 'session'; id: string}
  | {to: 'newsItem'; id: string}
  | {to: 'messages' | 'referral' | 'assessments' | 'coachConsole'};

/** How much of a news item or a reply its push shows. */
export const PUSH_EXCERPT_LENGTH = 120;

export interface PushMessage {
  title: string;
  body: string;
  link: NotificationLink | null;
}

export interface Notification extends PushMessage {
  id: string;
  userId: string;
  createdAt: Instant;
  read: boolean;
}

/** Its id is the member's id, an underscore and the token. */
export interface DeviceToken {
  id: string;
  userId: string;
  platform: 'ios' | 'android';
  token: string;
}
