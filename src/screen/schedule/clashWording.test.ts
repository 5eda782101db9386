import {DAY} from '../../domain/time';
import {wordClashes} from './clashWording';

const PARIS = 'Europe/Paris';
const yoga = {
  className: 'Yoga',
  startsAt: Date.parse('2027-03-01T17:00Z'),
  room: 'Loft',
  coachName: null,
};

test('a weekly clash is said once, with how often it returns', () => {
  const weekly = [0, 7, 14].map(days => ({
    ...yoga,
    startsAt: yoga.startsAt + days * DAY,
  }));

  expect(wordClashes(weekly, PARIS)).toBe(
    'Loft is taken by Yoga on Mon 1 Mar at 18:00, and 2 more times.',
  );
});

test('each cause has its own sentence', () => {
  const boxing = {...yoga, className: 'Boxing', coachName: 'Noor'};

  expect(wordClashes([yoga, boxing], PARIS).split('\n\n')).toEqual([
    'Loft is taken by Yoga on Mon 1 Mar at 18:00.',
    'Loft and Noor are taken by Boxing on Mon 1 Mar at 18:00.',
  ]);
});

test('an assessment slot is named with its coach', () => {
  const slot = {...yoga, className: null, room: null, coachName: 'Noor'};

  expect(wordClashes([slot], PARIS)).toBe(
    'Noor has an assessment slot on Mon 1 Mar at 18:00.',
  );
});
