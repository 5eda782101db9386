import {instantAt} from '../time';
import {openingStatus} from './openingHours';

const club = {
  name: 'Riverside',
  timeZone: 'Europe/Paris',
  openingHours: {
    thu: {opens: '06:30', closes: '22:00'},
    fri: {opens: '07:00', closes: '01:00'},
    sat: null,
    sun: null,
    mon: {opens: '00:00', closes: '00:00'},
  },
};

test.each([
  ['2027-01-07', '06:29', 'Riverside opens at 06:30'],
  ['2027-01-07', '06:30', 'Riverside is open until 22:00'],
  ['2027-01-07', '22:00', 'Riverside opens tomorrow at 07:00'],
  ['2027-01-09', '00:30', 'Riverside is open until 01:00'],
  ['2027-01-09', '12:00', 'Riverside is closed'],
  ['2027-01-11', '03:00', 'Riverside is open 24 hours'],
])('on %s at %s: %s', (date, time, sentence) => {
  expect(openingStatus(club, instantAt(date, time, club.timeZone))).toBe(
    sentence,
  );
});
