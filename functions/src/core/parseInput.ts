import {ValidationError, type Schema} from 'yup';
import {Refusal} from '../../../src/domain/refusal';

/** Gives the cleaned input, without any field that the schema does not name. */
export function parseInput<Input>(schema: Schema<Input>, data: unknown): Input {
  try {
    return schema.validateSync(data ?? {}, {stripUnknown: true});
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new Refusal('invalid', error.message, error.path || null);
    }
    // yup throws a TypeError for an object that it cannot turn into text.
    if (error instanceof TypeError) {
      throw new Refusal('invalid', 'That request could not be read.');
    }
    throw error;
  }
}
