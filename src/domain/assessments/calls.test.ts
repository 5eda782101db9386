import {MAX_SCORES, resultEntrySchema} from './calls';

const PLANK = {name: 'Plank', value: '90', unit: 's'};

const read = typed =>
  resultEntrySchema.validateSync({slotId: 'slot', weightKg: '70', ...typed});

test.each(['72,5', '72.5', ' 72,50 '])(
  'a weight typed as "%s" is 72.5',
  weightKg => {
    expect(read({weightKg}).weightKg).toBe(72.5);
  },
);

test('body fat and heart rate can be left blank', () => {
  expect(read({bodyFatPct: '', restingHr: ' '})).toMatchObject({
    bodyFatPct: null,
    restingHr: null,
  });
});

test('a score can be below zero', () => {
  const scores = [{name: 'Sit and reach', value: '-3,5', unit: 'cm'}];

  expect(read({scores}).scores[0].value).toBe(-3.5);
});

test.each([
  ['no weight', {weightKg: ''}, 'Enter the weight.'],
  ['a weight without its decimal mark', {weightKg: '725'}, 'from 25 to 350'],
  ['a weight that is too low', {weightKg: '7,2'}, 'from 25 to 350'],
  ['body fat as a fraction', {bodyFatPct: '0.22'}, 'from 2 to 70'],
  ['a heart rate that is not at rest', {restingHr: '190'}, 'from 25 to 150'],
  ['half a heartbeat', {restingHr: '61,5'}, 'whole number'],
  [
    'a score without a name',
    {scores: [{...PLANK, name: ' '}]},
    'Name the test.',
  ],
  [
    'a score without a value',
    {scores: [{...PLANK, value: ''}]},
    'Enter the value.',
  ],
  [
    'too many scores',
    {scores: Array(MAX_SCORES + 1).fill(PLANK)},
    'at most 12 scores',
  ],
  [
    'notes that are too long',
    {coachNotes: 'a'.repeat(2001)},
    'at most 2000 characters',
  ],
])('%s is refused', (_, typed, message) => {
  expect(() => read(typed)).toThrow(message);
});
