import {readSearch, searchKeysOf} from './searchKeys';

const HELENE = {
  firstName: 'Hélène',
  lastName: 'Lefèvre',
  email: 'h.lefevre+gym@example.com',
  phone: '+33612345678',
};

function finds(typed, details = {}) {
  const person = {...HELENE, ...details};
  const {keys, matches} = readSearch(typed);
  return (
    searchKeysOf(person).some(key => keys.includes(key)) && matches(person)
  );
}

describe('a name', () => {
  test.each([
    'Hélène Lefèvre',
    'helene lefevre',
    'HELENE',
    'Hélène'.normalize('NFD'),
    'lefévre',
    'lef',
    'hel lef',
    '  helene \u00a0 lefevre ',
    'Lefèvre Hélène',
    'LEFEVRE, Helene',
    'H. Lefèvre',
  ])('typed as "%s" finds Hélène Lefèvre', typed => {
    expect(finds(typed)).toBe(true);
  });

  test.each([
    ["o'brien", 'Seán', 'O’Brien'],
    ['O’Brien', 'Seán', "O'Brien"],
    ['sean obrien', 'Seán', "O'Brien"],
    ['jean luc', 'Jean-Luc', 'Le Gall'],
    ['Jean–Luc le gall', 'Jean-Luc', 'Le Gall'],
    ['legall', 'Jean-Luc', 'Le Gall'],
    ['gall', 'Jean-Luc', 'Le Gall'],
    ['ivy featherstonehaugh', 'Ivy', 'Featherstonehaugh'],
    ['ольга', 'Ольга', 'Иванова'],
    ['王', '伟', '王'],
  ])('typed as "%s" finds %s %s', (typed, firstName, lastName) => {
    expect(finds(typed, {firstName, lastName})).toBe(true);
  });

  test.each(['helene martin', 'helena', 'helene anne lefevre'])(
    'typed as "%s" does not find Hélène Lefèvre',
    typed => {
      expect(finds(typed)).toBe(false);
    },
  );
});

describe('a phone number', () => {
  test.each([
    '+33612345678',
    '06 12 34 56 78',
    '0612345678',
    '06.12.34.56.78',
    '06‑12‑34‑56‑78',
    '+33 (0)6 12 34 56 78',
    '0033612345678',
    'tel:+33612345678',
    '56 78',
  ])('typed as "%s" finds +33612345678', typed => {
    expect(finds(typed)).toBe(true);
  });

  test.each([
    ['07700 900123', '+447700900123'],
    ['(202) 555-0143', '+12025550143'],
    ['20 12 34 56', '+4520123456'],
    ['0042', '+33639980042'],
  ])('typed as "%s" finds %s', (typed, phone) => {
    expect(finds(typed, {phone})).toBe(true);
  });

  test('that only ends the same does not find them', () => {
    expect(finds('07 12 34 56 78')).toBe(false);
  });
});

describe('an e-mail address', () => {
  test.each([
    ' H.Lefevre+gym@Example.COM ',
    'h.lefevre+g',
    'h.lefevre+gym@ex',
    'mailto:h.lefevre+gym@example.com',
    'Hélène <h.lefevre+gym@example.com>',
  ])('typed as "%s" finds its owner', typed => {
    expect(finds(typed)).toBe(true);
  });

  test('at another domain does not find them', () => {
    expect(finds('h.lefevre+gym@example.org')).toBe(false);
  });
});
