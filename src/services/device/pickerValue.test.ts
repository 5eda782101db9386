import {expect, test} from '@jest/globals';
import {fromPickerDate, toPickerDate, toPickerLimit} from './pickerValue';

test.each(['1958-01-01', '2027-03-28', '2028-02-29', '2027-12-31'])(
  'the date %s comes back from the picker unchanged',
  date => {
    expect(fromPickerDate('date', toPickerDate('date', date))).toBe(date);
  },
);

test.each(['00:00', '02:30', '09:05', '23:59'])(
  'the time %s comes back from the picker unchanged',
  time => {
    expect(fromPickerDate('time', toPickerDate('time', time))).toBe(time);
  },
);

test('a time picker has no limits', () => {
  expect(toPickerLimit('time', '09:00')).toBeUndefined();
});
