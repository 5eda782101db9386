import {expect, test} from '@jest/globals';
import {toDataUrl} from './dataUrl';

test('a data URL has nothing between its type and its base64 marker', () => {
  expect(toDataUrl('text/html', 'Row')).toBe('data:text/html;base64,Um93');
});

test('text beyond Latin-1 survives as UTF-8', () => {
  const [, base64] = toDataUrl('text/html', 'Inês · Łódź 💪').split(',');

  expect(base64).toBe(Buffer.from('Inês · Łódź 💪').toString('base64'));
});
