import {addMonths, dateAt, HOUR, wholeDay} from './time';

test("today is the club's, not the phone's", () => {
  expect(dateAt(Date.parse('2027-01-07T23:30Z'), 'Europe/Paris')).toBe(
    '2027-01-08',
  );
});

test('the day on which the clocks go forward has 23 hours', () => {
  const {startsAt, endsAt} = wholeDay('2027-03-28', 'Europe/Paris');

  expect(endsAt - startsAt).toBe(23 * HOUR);
});

test('six months after 31 August is the last day of February', () => {
  expect(addMonths('2026-08-31', 6)).toBe('2027-02-28');
});
