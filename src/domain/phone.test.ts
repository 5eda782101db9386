import {object} from 'yup';
import {countryField, phoneField} from './phone';

const read = (phone, country) =>
  object({country: countryField, phone: phoneField}).validateSync({
    phone,
    country,
  }).phone;

test.each([
  '06 12 34 56 78',
  '+33 (0)6 12 34 56 78',
  '0033612345678',
  '06.12.34.56.78',
  '\u202a+33\u00a06\u00a012\u00a034\u00a056\u00a078\u202c',
])('%s in France is +33612345678', typed => {
  expect(read(typed, 'FR')).toBe('+33612345678');
});

test('a number with its own prefix keeps it, whatever the country', () => {
  expect(read('+33 6 12 34 56 78', 'GB')).toBe('+33612345678');
});

test.each(['06 12', 'call me', '06 12 34 56 78 90 12'])(
  '%s is refused',
  typed => {
    expect(() => read(typed, 'FR')).toThrow('not a valid phone number');
  },
);
