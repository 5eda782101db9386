import {excerpt, matchesSearch} from './text';

test('an excerpt of a short text is that text on one line', () => {
  expect(excerpt('Sauna closed.\n\nSorry!', 40)).toBe('Sauna closed. Sorry!');
});

test('an excerpt of a long text ends between words', () => {
  expect(excerpt('The sauna is closed, for repairs', 23)).toBe(
    'The sauna is closed…',
  );
});

test('an excerpt never cuts a character in half', () => {
  expect(excerpt('💪💪💪', 2)).toBe('💪💪…');
});

test.each([
  ['helene', 'Hélène'],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['strauss', 'Strauß'],
  ['yildiz', 'Yıldız'],
  ['coeur', 'Sacré-Cœur'],
])('a search for "%s" finds %s', (search, text) => {
  expect(matchesSearch(text, search)).toBe(true);
});
