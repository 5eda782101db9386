import {weightHistory} from './weightHistory';

const changesOf = (...weights) =>
  weightHistory(weights.map(weightKg => ({weightKg}))).map(
    ({changeKg}) => changeKg,
  );

test('each weight is compared with the one before it', () => {
  expect(changesOf(70, 72, 71, 71)).toEqual([-2, 1, 0, null]);
});

test('a change has no more decimals than a weight', () => {
  expect(changesOf(70.1, 70.3)).toEqual([-0.2, null]);
});
