import {array, object, type InferType} from 'yup';
import {idField, lineField, textField} from '../fields';
import {
  MAX_CLUBS_PER_MESSAGE,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
} from './contactMessage';

const CHOOSE_A_CLUB = 'Choose at least one club.';

/** Leaves room for the suffix that makes it the id of a copy. */
const MAX_MESSAGE_ID_LENGTH = 100;

export const messageDraftSchema = object({
  clubIds: array(idField('Choose clubs from the list.'))
    .typeError(CHOOSE_A_CLUB)
    .required(CHOOSE_A_CLUB)
    .min(1, CHOOSE_A_CLUB)
    .max(
      MAX_CLUBS_PER_MESSAGE,
      `Choose at most ${MAX_CLUBS_PER_MESSAGE} clubs.`,
    ),
  subject: lineField(MAX_SUBJECT_LENGTH).required('Enter a subject.'),
  body: textField(MAX_MESSAGE_LENGTH).required('Write your message.'),
});
export type MessageDraft = InferType<typeof messageDraftSchema>;

export const newMessageSchema = messageDraftSchema.shape({
  messageId: idField().max(MAX_MESSAGE_ID_LENGTH),
});
export type NewMessage = InferType<typeof newMessageSchema>;

export const replyDraftSchema = object({
  reply: textField(MAX_MESSAGE_LENGTH).required('Write your reply.'),
});

/** Staff act on their own club's copy, by that copy's id. */
export const copyChoiceSchema = object({id: idField()});
export const replySchema = replyDraftSchema.shape({id: idField()});

export interface MessageCalls {
  sendMessage(input: NewMessage): void;
  markMessageRead(input: InferType<typeof copyChoiceSchema>): void;
  replyToMessage(input: InferType<typeof replySchema>): void;
}
