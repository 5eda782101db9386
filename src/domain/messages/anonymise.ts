import {fold} from '../text';
import type {ContactMessage, Sender} from './contactMessage';

const REMOVED = '[removed]';

const EMAIL_ADDRESS = /[^\s@<>(),:;]+@[\w.-]*\w/g;
const SPACED_NUMBER = /[+(]*\d[\d\s()./\u2010-\u2015-]*\d/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** In these scripts no space sets a name apart from the words around it. */
const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** A number ends the same, with or without its country and area codes. */
const PHONE_ENDING_DIGITS = 7;

function withoutPhone(text: string, phone: string): string {
  const ending = phone.slice(-PHONE_ENDING_DIGITS);
  return text.replace(SPACED_NUMBER, number =>
    number.replace(/\D/g, '').includes(ending) ? REMOVED : number,
  );
}

function withoutNamePart(text: string, part: string): string {
  if (UNSPACED_SCRIPT.test(part)) {
    return text.replaceAll(part, REMOVED);
  }
  // A lone letter, as in "O'Brien", names nobody.
  if (part.length === 1) {
    return text;
  }
  return text.replace(WORD, word =>
    fold(word) === fold(part) ? REMOVED : word,
  );
}

/** Takes out the person's name and phone number, and any e-mail address. */
export function withoutDetails(text: string, {name, phone}: Sender): string {
  const nameParts: string[] = name.match(WORD) ?? [];
  return nameParts.reduce(
    withoutNamePart,
    withoutPhone(text.replace(EMAIL_ADDRESS, REMOVED), phone),
  );
}

/** A profile can change, so both today's details and those of the time go. */
export function anonymised(
  message: ContactMessage,
  current: Sender | null,
): ContactMessage {
  const known = [message.sender, current].filter(sender => sender !== null);
  const clean = (text: string) => known.reduce(withoutDetails, text);
  return {
    ...message,
    userId: null,
    sender: null,
    subject: clean(message.subject),
    body: clean(message.body),
    reply: message.reply && clean(message.reply),
  };
}
