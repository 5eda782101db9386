import type {User} from '../account/user';
import {Refusal} from '../refusal';
import type {Instant} from '../time';
import type {NewMessage} from './calls';
import {
  MAX_MESSAGES_PER_DAY,
  senderOf,
  type ContactMessage,
} from './contactMessage';

/** The shared beginning keeps a message's copies together in a sorted list. */
export function copyIdOf(messageId: string, position: number): string {
  return `${messageId}_${position}`;
}

export function copiesOf(
  message: NewMessage,
  user: User,
  now: Instant,
): ContactMessage[] {
  return message.clubIds.map((clubId, position) => ({
    ...message,
    id: copyIdOf(message.messageId, position),
    userId: user.id,
    sender: senderOf(user),
    clubId,
    state: 'sent',
    reply: null,
    sentAt: now,
    repliedAt: null,
  }));
}

/** A retry counts as sent only if it says what has already arrived. */
export function requireSameMessage(
  arrived: ContactMessage,
  retry: NewMessage,
  user: User,
): void {
  const isSame =
    arrived.userId === user.id &&
    arrived.subject === retry.subject &&
    arrived.body === retry.body &&
    arrived.clubIds.join() === retry.clubIds.join();
  if (!isSame) {
    throw new Refusal(
      'conflict',
      'Your message had already arrived before you changed it. Send again if you want this version to go too.',
    );
  }
}

/** A message counts once, however many clubs it went to. */
export function requireUnderDailyLimit(todaysCopies: ContactMessage[]): void {
  const messageIds = new Set(todaysCopies.map(copy => copy.messageId));
  if (messageIds.size >= MAX_MESSAGES_PER_DAY) {
    throw new Refusal(
      'limit-reached',
      `You can send ${MAX_MESSAGES_PER_DAY} messages a day. Try again tomorrow.`,
    );
  }
}

export function opened(copy: ContactMessage): ContactMessage {
  return copy.state === 'sent' ? {...copy, state: 'read'} : copy;
}

/** A club replies once, so that colleagues never overwrite each other. */
export function withReply(
  copy: ContactMessage,
  reply: string,
  now: Instant,
): ContactMessage {
  if (copy.userId === null) {
    throw new Refusal('closed', 'This member has deleted their account.');
  }
  if (copy.reply === reply) {
    return copy;
  }
  if (copy.reply !== null) {
    throw new Refusal('conflict', 'This message has already been answered.');
  }
  return {...copy, state: 'answered', reply, repliedAt: now};
}

/** A message as its writer sees it: once, with a copy for each club. */
export interface SentMessage extends Pick<
  ContactMessage,
  'id' | 'subject' | 'body' | 'sentAt'
> {
  copies: ContactMessage[];
}

/** A page can end among a message's copies. That message waits for the next page. */
export function wholeMessages(page: ContactMessage[]): SentMessage[] {
  const byId = new Map(page.map(copy => [copy.id, copy]));
  return page
    .filter(({id, messageId}) => id === copyIdOf(messageId, 0))
    .flatMap(({messageId, clubIds, subject, body, sentAt}) => {
      const copies = clubIds.flatMap(
        (_, position) => byId.get(copyIdOf(messageId, position)) ?? [],
      );
      return copies.length === clubIds.length
        ? {id: messageId, subject, body, sentAt, copies}
        : [];
    });
}
