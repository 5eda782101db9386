import {fullName, nameWords, type User} from './user';

/** Enough of a number's end to find it with or without its country prefix. */
const PHONE_TAIL_DIGITS = 7;

function beginningsOf(word: string): string[] {
  const letters = [...word];
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/** Firestore has no text search, so each person lists the keys that find them. */
export function searchKeysOf(
  user: Pick<User, 'firstName' | 'lastName' | 'email' | 'phone'>,
): string[] {
  const names = nameWords(fullName(user)).flatMap(beginningsOf);
  return [
    ...new Set([...names, user.email, user.phone.slice(-PHONE_TAIL_DIGITS)]),
  ];
}
