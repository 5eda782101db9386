import {getIn, useFormik, yupToFormErrors, type FormikValues} from 'formik';
import type {Schema} from 'yup';
import {asRefusal} from '../domain/refusal';

interface FormOptions<Values, Input> {
  schema: Schema<Input>;
  /** As they stand in the fields: numbers are text. */
  initialValues: Values;
  onSubmit(input: Input): Promise<unknown>;
}

/**
 * Formik over a shared schema. `onSubmit` gets the cleaned input. Its refusal
 * goes under the field that it names, or else into the form's status.
 */
export function useForm<Values extends FormikValues, Input>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Input>) {
  return useFormik<Values>({
    initialValues,
    validateOnMount: true,
    // So that the server's field error stays until something is changed.
    validateOnBlur: false,
    validate: values =>
      schema
        .validate(values, {abortEarly: false})
        .then(() => ({}), yupToFormErrors),
    onSubmit: async (values, {setFieldError, setStatus}) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.cast(values, {stripUnknown: true}));
      } catch (error) {
        const refusal = asRefusal(error);
        if (refusal.field && getIn(values, refusal.field) !== undefined) {
          setFieldError(refusal.field, refusal.message);
        } else {
          setStatus(refusal);
        }
      }
    },
  });
}
