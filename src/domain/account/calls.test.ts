import {passwordChangeSchema, profileSchema} from './calls';

const validate = details =>
  profileSchema('2027-01-07').validateSync({
    firstName: 'Lena',
    lastName: 'Martin',
    country: 'FR',
    phone: '06 12 34 56 78',
    birthDate: null,
    followedClubIds: [],
    ...details,
  });

test.each(['2027-01-08', '1899-12-31'])('nobody was born on %s', birthDate => {
  expect(() => validate({birthDate})).toThrow('from 1900 up to today');
});

test('following 21 clubs is refused, with the limit named', () => {
  const followedClubIds = Array.from({length: 21}, (_, n) => `club${n}`);

  expect(() => validate({followedClubIds})).toThrow('at most 20 clubs');
});

test('a new password differs from the current one', () => {
  const change = {currentPassword: 'same as ever', password: 'same as ever'};

  expect(() => passwordChangeSchema.validateSync(change)).toThrow(
    'other than your current one',
  );
});
