import {array, object, string, type InferType} from 'yup';
import {dateField, emailField, idField, lineField} from '../fields';
import {countryField, phoneField} from '../phone';
import {referralCodeField} from '../referrals/referralCode';
import type {CalendarDate} from '../time';
import {MAX_FOLLOWED_CLUBS, MAX_NAME_LENGTH} from './user';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

const passwordField = string().required('Enter your password.');

const newPasswordField = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const contactDetailsSchema = object({
  firstName: lineField(MAX_NAME_LENGTH).required('Enter your first name.'),
  lastName: lineField(MAX_NAME_LENGTH).required('Enter your last name.'),
  country: countryField,
  phone: phoneField,
});

export const newProfileSchema = contactDetailsSchema.shape({
  referralCode: referralCodeField,
});
export type NewProfile = InferType<typeof newProfileSchema>;

export const signUpSchema = newProfileSchema.shape({
  email: emailField,
  password: newPasswordField,
});
export type SignUp = InferType<typeof signUpSchema>;

export const signInSchema = object({
  email: emailField,
  password: passwordField,
});
export type Credentials = InferType<typeof signInSchema>;

export const passwordResetSchema = object({email: emailField});

export const EARLIEST_BIRTH_DATE = '1900-01-01';

export const profileSchema = (today: CalendarDate) =>
  contactDetailsSchema.shape({
    birthDate: dateField
      .nullable()
      .defined()
      .test(
        'lived',
        'Choose a date from 1900 up to today.',
        date => !date || (date >= EARLIEST_BIRTH_DATE && date <= today),
      ),
    followedClubIds: array(idField())
      .required()
      .max(MAX_FOLLOWED_CLUBS, `Follow at most ${MAX_FOLLOWED_CLUBS} clubs.`),
  });

export const reauthenticationSchema = object({currentPassword: passwordField});

export const passwordChangeSchema = reauthenticationSchema.shape({
  password: newPasswordField.test(
    'new',
    'Choose a password other than your current one.',
    (password, {parent}) => !password || password !== parent.currentPassword,
  ),
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export interface AccountCalls {
  createProfile(input: NewProfile): void;
  /** Needs a sign-in of the last few minutes. */
  deleteAccount(): void;
}
