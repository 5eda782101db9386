import {passCodeOf, readPassCode} from './pass';

test('a pass reads back as its member', () => {
  expect(readPassCode(passCodeOf('Lena42'))).toBe('Lena42');
});

test.each([
  'M-LYO-12',
  'https://example.com/spotwell',
  'Lena42',
  'spotwell:pass:',
  'spotwell:pass:../users/Lena42',
])('"%s" is not a pass', code => {
  expect(() => readPassCode(code)).toThrow('not a member pass');
});
