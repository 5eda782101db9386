import {DAY, HOUR} from '../time';
import {alternativesAmong} from './alternatives';

const onDay = day => ({
  id: `day-${day}`,
  state: 'scheduled',
  startsAt: day * DAY,
  endsAt: day * DAY + HOUR,
  capacity: 10,
  bookedCount: 0,
});

test('offers the three times nearest to the full one, in order', () => {
  const sessions = [1, 2, 3, 4, 6].map(onDay);

  expect(alternativesAmong(sessions, onDay(5), [], 0)).toEqual(
    [3, 4, 6].map(onDay),
  );
});
