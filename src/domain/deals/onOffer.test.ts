import {instantAt} from '../time';
import {earliestToday, isOnOffer} from './onOffer';

const paris = {id: 'paris', timeZone: 'Europe/Paris'};
const london = {id: 'london', timeZone: 'Europe/London'};
const june = {startsAt: '2027-06-01', endsAt: '2027-06-30', clubIds: []};

const midnightInParis = date => instantAt(date, '00:00', paris.timeZone);

/** For a member of the Paris club who follows the London one. */
const isShown = (deal, now) => isOnOffer(deal, paris, [paris, london], now);

test('a deal that ends on 30 June is shown until the end of that day', () => {
  expect(isShown(june, midnightInParis('2027-07-01') - 1)).toBe(true);
});

test("a network-wide deal ends at the home club's midnight", () => {
  expect(isShown(june, midnightInParis('2027-07-01'))).toBe(false);
});

test('a deal is hidden before its first day', () => {
  expect(isShown(june, midnightInParis('2027-06-01') - 1)).toBe(false);
});

test('a deal is shown from the start of its first day', () => {
  expect(isShown(june, midnightInParis('2027-06-01'))).toBe(true);
});

test("a followed club's deal runs until that club's midnight", () => {
  const deal = {...june, clubIds: [london.id]};

  expect(isShown(deal, midnightInParis('2027-07-01'))).toBe(true);
});

test("another club's deal is not shown", () => {
  const deal = {...june, clubIds: ['athens']};

  expect(isShown(deal, midnightInParis('2027-06-15'))).toBe(false);
});

test('the earliest today is that of the club furthest west', () => {
  expect(earliestToday([paris, london], midnightInParis('2027-07-01'))).toBe(
    '2027-06-30',
  );
});
