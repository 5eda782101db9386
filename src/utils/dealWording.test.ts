import {dealClubs, dealTiming} from './dealWording';

test.each([
  ['2026-12-31', 'Starts 1 June 2027'],
  ['2027-06-01', 'Ends 30 June'],
  ['2027-06-29', 'Ends tomorrow'],
  ['2027-06-30', 'Ends today'],
  ['2027-07-01', 'Ended 30 June'],
])('on %s, a deal for June 2027 reads "%s"', (today, wording) => {
  expect(
    dealTiming({startsAt: '2027-06-01', endsAt: '2027-06-30'}, today),
  ).toBe(wording);
});

const clubs = [
  {id: 'a', name: 'Old Town'},
  {id: 'b', name: 'Riverside'},
];

test.each([
  [[], 'All clubs'],
  [['b', 'a'], 'Old Town, Riverside'],
  [['a', 'b', 'c', 'd'], '4 clubs'],
])('a deal for the clubs %j reads "%s"', (clubIds, wording) => {
  expect(dealClubs({clubIds}, clubs)).toBe(wording);
});
