import {machineDetailsSchema} from './calls';

const readTips = tips => machineDetailsSchema.validateSyncAt('tips', {tips});

test.each([
  'Sit down.\nPush.',
  ' Sit down. \r\n\r\nPush.\n',
  '1. Sit down.\n2) Push.',
  '• Sit down.\n- Push.',
])('%j gives two plain steps', typed => {
  expect(readTips(typed)).toEqual(['Sit down.', 'Push.']);
});

test('a step may start with a number', () => {
  expect(readTips('2.5 kg is enough.')).toEqual(['2.5 kg is enough.']);
});

test('a ninth step is refused, naming the limit', () => {
  expect(() => readTips('Push.\n'.repeat(9))).toThrow('Use at most 8 steps.');
});

test('a long step is refused, naming the limit', () => {
  expect(() => readTips('x'.repeat(121))).toThrow(
    'Use at most 120 characters a step.',
  );
});
