import {newId} from '../ids';
import {emptyCatalogue, MACHINE_LIMITS, withMachine} from './catalogue';

/** Three bytes a character, the most that UTF-8 needs for one of length 1. */
const widest = length => '語'.repeat(length);

const largestMachine = number => ({
  id: `M-LYO-${number}`,
  qrCode: `M-LYO-${number}`,
  clubId: newId(),
  requestId: newId(),
  retired: false,
  name: widest(MACHINE_LIMITS.name),
  category: 'strength',
  videoUrl: 'x'.repeat(MACHINE_LIMITS.videoUrl),
  tips: Array(MACHINE_LIMITS.tips).fill(widest(MACHINE_LIMITS.tip)),
  safety: widest(MACHINE_LIMITS.safety),
});

const full = {
  ...emptyCatalogue('riverside'),
  machines: Array.from({length: MACHINE_LIMITS.inUse}, (_, index) =>
    largestMachine(index + 1),
  ),
};

test('machines are listed by name, with numbers in their natural order', () => {
  const machines = ['Treadmill 10', 'Rower', 'Treadmill 2'].map(name => ({
    id: newId(),
    name,
  }));

  const catalogue = machines.reduce(withMachine, emptyCatalogue('riverside'));

  expect(catalogue.machines.map(({name}) => name)).toEqual([
    'Rower',
    'Treadmill 2',
    'Treadmill 10',
  ]);
});

test('a full catalogue refuses one more, naming the limit', () => {
  expect(() => withMachine(full, largestMachine(201))).toThrow(
    'A club can have 200 machines in use.',
  );
});

test('a full catalogue still takes an edit', () => {
  expect(withMachine(full, largestMachine(1)).machines).toHaveLength(200);
});

test("a full catalogue fits Firestore's 1 MiB", () => {
  expect(Buffer.byteLength(JSON.stringify(full))).toBeLessThan(2 ** 20);
});
