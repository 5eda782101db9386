import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import {string} from 'yup';
import {withoutInvisibles} from './text';

export type {CountryCode};

function parse(typed: string, country?: string) {
  const home = country && isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(withoutInvisibles(typed), home);
  return number?.isValid() ? number : undefined;
}

export const countryField = string<CountryCode>()
  .required('Choose a country.')
  .oneOf(getCountries(), 'Choose a country.');

/** Reads a number as typed in the sibling field `country`, and gives E.164. */
export const phoneField = string()
  .required('Enter a phone number.')
  .when('country', ([country], schema) =>
    schema.transform(typed => parse(String(typed), country)?.number ?? typed),
  )
  .test(
    'phone',
    'That is not a valid phone number. Check the number and its country.',
    value => !value || parse(value) !== undefined,
  );

export function formatPhone(e164: string): string {
  return parse(e164)?.formatInternational() ?? e164;
}

export function countryOfPhone(e164: string): CountryCode | undefined {
  return parse(e164)?.country;
}
