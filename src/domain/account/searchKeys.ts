/**
 * Firestore has no text search. Each person lists the keys that find them,
 * and what staff type is read as one or two such keys.
 */
import {fold} from '../text';
import type {User} from './user';

/** Keeps the list short for very long names and addresses. */
const MOST_NAME_LETTERS = 12;
const MOST_EMAIL_LETTERS = 40;
/** A number's end is the same with or without its country prefix. */
const PHONE_TAIL_LENGTHS = [4, 5, 6, 7];
/** Digits before these may be a national prefix, which E.164 leaves out. */
const PHONE_DIGITS_COMPARED = 9;

type Findable = Pick<User, 'firstName' | 'lastName' | 'email' | 'phone'>;

interface Search {
  /** Everyone who matches has one of these. */
  keys: string[];
  /** Checks the part of the search that the keys leave out. */
  matches(person: Findable): boolean;
}

function beginningOf(text: string, letters: number): string {
  return [...text].slice(0, letters).join('');
}

function beginningsOf(text: string, mostLetters: number): string[] {
  return [...text]
    .slice(0, mostLetters)
    .map((_, index) => beginningOf(text, index + 1));
}

/** Takes "Martin, Lena" and "L. Martin" too. */
function wordsOf(name: string): string[] {
  return fold(name)
    .split(/[ '.,-]+/)
    .filter(Boolean);
}

/** O'Brien and Le Gall are also typed as one word. */
function ownWordsOf({firstName, lastName}: Findable): string[] {
  return [firstName, lastName]
    .map(wordsOf)
    .flatMap(words => (words.length > 1 ? [...words, words.join('')] : words));
}

function nameKey(beginnings: string[]): string {
  return [...beginnings].sort().join(' ');
}

/** Pairs of words pick out one Lena Martin among many Lenas and Martins. */
function nameKeysOf(person: Findable): string[] {
  const words = ownWordsOf(person).map(word =>
    beginningsOf(word, MOST_NAME_LETTERS),
  );
  const pairs = words.flatMap((beginnings, index) => {
    const later = words.slice(index + 1).flat();
    return beginnings.flatMap(one => later.map(other => nameKey([one, other])));
  });
  return [...words.flat(), ...pairs];
}

export function searchKeysOf(person: Findable): string[] {
  return [
    ...new Set([
      ...nameKeysOf(person),
      ...beginningsOf(fold(person.email), MOST_EMAIL_LETTERS),
      ...PHONE_TAIL_LENGTHS.map(length => person.phone.slice(-length)),
    ]),
  ];
}

function byPhone(typed: string): Search {
  const digits = typed.replace('(0)', '').replace(/\D/g, '');
  const ending = digits.replace(/^0+/, '').slice(-PHONE_DIGITS_COMPARED);
  return {
    keys: [digits.slice(-Math.max(...PHONE_TAIL_LENGTHS))],
    matches: ({phone}) => phone.endsWith(ending),
  };
}

function byEmail(beginning: string): Search {
  return {
    keys: [beginningOf(beginning, MOST_EMAIL_LETTERS)],
    matches: ({email}) => fold(email).startsWith(beginning),
  };
}

function byName(typed: string): Search {
  const words = wordsOf(typed);
  const firstAndLast = words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(word => beginningOf(word, MOST_NAME_LETTERS));
  return {
    keys: [nameKey(firstAndLast)],
    matches: person =>
      words.every(word => ownWordsOf(person).some(own => own.startsWith(word))),
  };
}

/** Reads a name, phone number or e-mail address, as typed or pasted. */
export function readSearch(typed: string): Search {
  const text = fold(typed).replace(/[\u2010-\u2015]/g, '-');
  const address = text.match(/[^\s<:]+@[^\s>,;]*/)?.[0];
  if (address) {
    return byEmail(address);
  }
  if (/^(tel:)?[\d\s+()./-]+$/.test(text)) {
    return byPhone(text);
  }
  const [name, email] = [byName(text), byEmail(text)];
  return {
    keys: [...new Set([...name.keys, ...email.keys])],
    matches: person => name.matches(person) || email.matches(person),
  };
}
