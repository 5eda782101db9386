import type {
  ContactMessage,
  MessageState,
} from '../../domain/messages/contactMessage';
import {FORMER_MEMBER} from '../../utils/formerMember';
import type {Tone} from '../../utils/palette';

type StateTags = Record<MessageState, {label: string; tone: Tone}>;

export const SENT_TAGS: StateTags = {
  sent: {label: 'Sent', tone: 'muted'},
  read: {label: 'Read', tone: 'primary'},
  answered: {label: 'Answered', tone: 'success'},
};

/** The same words as the member sees, with what nobody has opened picked out. */
export const INBOX_TAGS: StateTags = {
  ...SENT_TAGS,
  sent: {label: 'Sent', tone: 'accent'},
};

export function senderName({sender}: ContactMessage): string {
  return sender?.name ?? FORMER_MEMBER;
}
