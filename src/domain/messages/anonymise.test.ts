import {withoutDetails} from './anonymise';

const lena = {
  name: 'Léna Martin',
  email: 'lena.martin@example.com',
  phone: '+33612345678',
};

test.each([
  '+33612345678',
  '06 12 34 56 78',
  '06.12.34.56.78',
  '+33 (0)6 12 34 56 78',
  '0033 6-12-34-56-78',
])('the phone number is removed when typed as %s', typed => {
  expect(withoutDetails(`Call ${typed}.`, lena)).toBe('Call [removed].');
});

test.each(['Léna', 'lena', 'MARTIN'])(
  'the name is removed when typed as %s',
  typed => {
    expect(withoutDetails(`Hi ${typed}!`, lena)).toBe('Hi [removed]!');
  },
);

test('an e-mail address is removed whole', () => {
  expect(withoutDetails('Write to Lena.Martin@Example.com.', lena)).toBe(
    'Write to [removed].',
  );
});

test('a word that only contains the name stays', () => {
  expect(withoutDetails('Off to Martinique', lena)).toBe('Off to Martinique');
});

test('other numbers stay', () => {
  const text = 'Locker 12, on 07.01.2027 at 18:30';

  expect(withoutDetails(text, lena)).toBe(text);
});

test('a name is removed from writing that has no spaces', () => {
  expect(withoutDetails('我是王伟。', {...lena, name: '伟 王'})).toBe(
    '我是[removed][removed]。',
  );
});
