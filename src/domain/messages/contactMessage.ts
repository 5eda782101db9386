import {fullName, type User} from '../account/user';
import type {Instant} from '../time';

export const MAX_CLUBS_PER_MESSAGE = 10;
export const MAX_MESSAGES_PER_DAY = 20;
export const MAX_SUBJECT_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 2000;

export type MessageState = 'sent' | 'read' | 'answered';

export interface Sender {
  name: string;
  email: string;
  phone: string;
}

/** One document for each club that a message goes to, with that club's reply. */
export interface ContactMessage {
  id: string;
  /** Shared by the copies of one message. */
  messageId: string;
  /** Null, like `sender`, once the account is deleted. */
  userId: string | null;
  /** As the profile stood when the message was sent. */
  sender: Sender | null;
  /** The club that this copy is for. */
  clubId: string;
  /** Every club that has a copy. */
  clubIds: string[];
  subject: string;
  body: string;
  state: MessageState;
  reply: string | null;
  sentAt: Instant;
  repliedAt: Instant | null;
}

export function senderOf(user: User): Sender {
  return {name: fullName(user), email: user.email, phone: user.phone};
}
