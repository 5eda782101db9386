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
    throw error;
  }
}
