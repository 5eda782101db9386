import type {Instant} from '../time';

/** One document for each club that a message goes to, with that club's reply. */
export interface ContactMessage {
  id: string;
  /** Shared by the copies of one message. */
  messageId: string;
  userId: string | null;
  clubId: string;
  subject: string;
  body: string;
  state: 'sent' | 'read' | 'answered';
  reply: string | null;
  sentAt: Instant;
}
