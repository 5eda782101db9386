import {
  decimalField,
  emailField,
  idField,
  lineField,
  wholeNumberField,
} from './fields';

test.each(['82,5', '82.5', ' 82.50 ', 82.5])(
  'the decimal %j is 82.5',
  typed => {
    expect(decimalField(0, 500).validateSync(typed)).toBe(82.5);
  },
);

test.each(['1,200', '1.200', '8 2', '1e2', '82,5,0', '.', 'abc'])(
  '%j is not guessed at as a number',
  typed => {
    expect(decimalField(0, 5000).isValidSync(typed)).toBe(false);
  },
);

test('a blank optional number is null', () => {
  expect(wholeNumberField(1, 100).nullable().validateSync(' ')).toBeNull();
});

test('a number out of range names the range', () => {
  expect(() => wholeNumberField(1, 200).validateSync('201')).toThrow(
    'from 1 to 200',
  );
});

test('a pasted line loses its line breaks and invisible marks', () => {
  expect(lineField(50).validateSync('\u202aAnne\r\n\u00a0Marie\u200b ')).toBe(
    'Anne Marie',
  );
});

test('an e-mail ignores case and outer spaces', () => {
  expect(emailField.validateSync(' Lena@Example.COM ')).toBe(
    'lena@example.com',
  );
});

test.each(['a/b', '..', '__id__', '', 7])('%j is no document id', id => {
  expect(idField().isValidSync(id)).toBe(false);
});
