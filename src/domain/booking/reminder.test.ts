import {dayAndClockAt, instantAt} from '../time';
import {reminderFor} from './reminder';

const PARIS = 'Europe/Paris';
const thursday = time => instantAt('2027-01-07', time, PARIS);
const friday = time => instantAt('2027-01-08', time, PARIS);

function reminder(startsAt, createdAt) {
  return reminderFor(
    {className: 'Yoga', room: 'Loft', startsAt, createdAt},
    {name: 'Riverside', timeZone: PARIS},
  );
}

test.each([
  ['18:30', 'Fri 8 Jan at 15:30'],
  ['10:00', 'Fri 8 Jan at 07:00'],
  ['09:59', 'Thu 7 Jan at 20:00'],
  ['06:30', 'Thu 7 Jan at 20:00'],
])('a class on Friday at %s is announced on %s', (time, expected) => {
  const {at} = reminder(friday(time), thursday('12:00'));

  expect(dayAndClockAt(at, PARIS)).toBe(expected);
});

test('a spot gained after the evening reminder is announced at 07:00', () => {
  expect(reminder(friday('09:30'), thursday('20:30'))).toMatchObject({
    at: friday('07:00'),
    title: 'Yoga today at 09:30',
    body: "Riverside, Loft. Can't make it? Cancel by 07:30.",
  });
});

test('a spot gained after the usual time is announced an hour before the start', () => {
  expect(reminder(friday('18:30'), friday('15:45')).at).toBe(friday('17:30'));
});

test('a deadline for cancelling that has passed is not named', () => {
  expect(reminder(friday('08:00'), thursday('20:30')).body).toBe(
    'Riverside, Loft.',
  );
});

test('nobody is woken for a class at dawn', () => {
  expect(reminder(friday('06:30'), thursday('20:30'))).toBeNull();
});

test('a spot gained in the last hour needs no reminder', () => {
  expect(reminder(friday('18:30'), friday('17:45'))).toBeNull();
});
