import {object, string} from 'yup';
import {fieldErrors} from '../domain/fieldErrors';
import {countryField} from '../domain/phone';

const schema = object({
  firebase: object({
    apiKey: string().required(),
    projectId: string().required(),
    appId: string().required(),
  }),
  privacyPolicyUrl: string().required().url(),
  defaultCountry: countryField,
});

/** The names of the entries in spotwell.config.json that are empty or wrong. */
export function faultySettings(settings: unknown): string[] {
  return Object.keys(fieldErrors(schema, settings));
}
