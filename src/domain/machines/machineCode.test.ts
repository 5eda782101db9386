import {readMachineCode} from './machineCode';

test.each([
  'M-LYO-12',
  ' m-lyo-12 ',
  'M - LYO - 12',
  'M–LYO–12',
  '\u200eM-LYO-12\n',
  'm lyo 12',
  'mlyo12',
  'M-LYO-012',
])('%j reads as M-LYO-12', text => {
  expect(readMachineCode(text)).toBe('M-LYO-12');
});

test("a club's short code may hold digits", () => {
  expect(readMachineCode('m-p15-3')).toBe('M-P15-3');
});

test.each([
  '',
  'leg press',
  'M-LYO-',
  'M-12',
  'https://example.com/M-LYO-12',
  'M-LYO-12/other',
])('%j is no machine code', text => {
  expect(readMachineCode(text)).toBeNull();
});
