import {DAY} from '../domain/time';
import {scopeOptions} from './scopeWording';

// Still Sunday in UTC.
const monday = {
  seriesId: 'yoga',
  startsAt: Date.parse('2027-03-01T00:30+01:00'),
};

function labelsWithLaterOnes(daysLater) {
  const later = daysLater.map(days => ({
    startsAt: monday.startsAt + days * DAY,
  }));
  return scopeOptions(monday, later, 'Europe/Paris').map(({label}) => label);
}

test("a repeat on several weekdays offers this one's, by the club's clock", () => {
  expect(labelsWithLaterOnes([2, 7, 9])).toEqual([
    'This one',
    'This and later Mondays',
    'This and later ones',
  ]);
});

test.each([
  ['all the later ones are on it', [7, 14]],
  ['no later one is on it', [2, 4]],
])('the weekday is not offered when %s', (_, daysLater) => {
  expect(labelsWithLaterOnes(daysLater)).toEqual([
    'This one',
    'This and later ones',
  ]);
});

test('the last of a repeat has only itself to offer', () => {
  expect(labelsWithLaterOnes([])).toEqual(['This one']);
});
