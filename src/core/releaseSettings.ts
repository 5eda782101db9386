import {object, string, ValidationError} from 'yup';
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
  try {
    schema.validateSync(settings, {abortEarly: false});
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return [...new Set(error.inner.map(({path}) => String(path)))];
  }
}
