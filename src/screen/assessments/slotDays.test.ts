import {groupByDay} from './slotDays';

test("slots are grouped by the club's day", () => {
  const [noon, evening, pastMidnight] = ['11:00', '22:30', '23:30'].map(
    utc => ({
      startsAt: Date.parse(`2027-01-08T${utc}Z`),
    }),
  );

  expect(groupByDay([noon, evening, pastMidnight], 'Europe/Paris')).toEqual([
    {id: '2027-01-08', slots: [noon, evening]},
    {id: '2027-01-09', slots: [pastMidnight]},
  ]);
});
