import {object, string, type InferType} from 'yup';
import {emailField, lineField} from '../fields';
import {countryField, phoneField} from '../phone';
import {referralCodeField} from '../referrals/referralCode';
import {MAX_NAME_LENGTH} from './user';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export const passwordField = string().required('Enter your password.');

export const newPasswordField = string()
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

export interface AccountCalls {
  createProfile(input: NewProfile): void;
}
