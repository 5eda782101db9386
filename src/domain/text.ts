/** Unicode does not split these into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Lower case, no accents, single spaces: the form in which text is compared. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter);
}

/** True when every word of the search is somewhere in the text. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = fold(text);
  return fold(search)
    .split(' ')
    .every(word => folded.includes(word));
}

/** Copying from contacts, chats and web pages brings these marks along. */
export function withoutInvisibles(text: string): string {
  return text.replace(
    /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g,
    '',
  );
}

/** A code as printed, however it was typed: no spaces, capitals, plain dashes. */
export function tidyCode(typed: string): string {
  return withoutInvisibles(typed)
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toUpperCase();
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** The start of a text on one line, with an ellipsis if there is more. */
export function excerpt(text: string, maxLength: number): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  const start = letters.slice(0, maxLength).join('');
  return letters.length > maxLength
    ? `${start.replace(/[.,:;]? \S{0,20}$/, '')}…`
    : start;
}

/** For `sort`. */
export function byName(a: {name: string}, b: {name: string}): number {
  return a.name.localeCompare(b.name);
}
