import {dayAndClockAt, instantAt} from '../time';
import {reminderTime} from './reminder';

const PARIS = 'Europe/Paris';

test.each([
  ['18:30', 'Fri 8 Jan at 15:30'],
  ['10:00', 'Fri 8 Jan at 07:00'],
  ['09:59', 'Thu 7 Jan at 20:00'],
  ['06:30', 'Thu 7 Jan at 20:00'],
])('a class on Friday at %s is announced on %s', (time, expected) => {
  const startsAt = instantAt('2027-01-08', time, PARIS);

  expect(dayAndClockAt(reminderTime(startsAt, PARIS), PARIS)).toBe(expected);
});
