import {type Schema, ValidationError} from 'yup';

/** A message for each field that has something wrong, by the field's name. */
export function fieldErrors(
  schema: Schema,
  values: unknown,
): Partial<Record<string, string>> {
  try {
    schema.validateSync(values, {abortEarly: false});
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(
      error.inner.map(({path, message}) => [path, message]),
    );
  }
}
