import {insightsOf, lastFourWeeks} from './insights';

const PARIS = 'Europe/Paris';

const held = (utc, details = {}) => ({
  classTypeId: 'cycle',
  className: 'Cycle 45',
  startsAt: Date.parse(utc),
  capacity: 10,
  bookedCount: 0,
  waitlistCount: 0,
  lapsedCount: 0,
  noShowCount: 0,
  lateCancelCount: 0,
  ...details,
});

test("four weeks run from the club's midnight to its midnight", () => {
  expect(lastFourWeeks('2027-04-01', PARIS)).toEqual({
    startsAt: Date.parse('2027-03-03T23:00Z'),
    endsAt: Date.parse('2027-03-31T22:00Z'),
  });
});

test('Sundays at 18:00 stay one slot when the clocks change', () => {
  const history = [held('2027-03-21T17:00Z'), held('2027-03-28T16:00Z')];

  expect(insightsOf(history, PARIS).byWeekdayAndHour).toMatchObject([
    {weekday: 'sun', hour: '18:00', sessions: 2},
  ]);
});

test('a renamed class stays one class, under its latest name', () => {
  const history = [
    held('2027-03-01T17:00Z'),
    held('2027-03-08T17:00Z', {className: 'Ride'}),
  ];

  expect(insightsOf(history, PARIS).byClass).toMatchObject([
    {className: 'Ride', sessions: 2},
  ]);
});

test('a waitlist that the sweep has not reached counts as left waiting', () => {
  const history = [held('2027-03-01T17:00Z', {waitlistCount: 2})];

  expect(insightsOf(history, PARIS).total.leftWaiting).toBe(2);
});
