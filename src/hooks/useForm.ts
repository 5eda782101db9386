import {
  getIn,
  useFormik,
  yupToFormErrors,
  type FormikContextType,
  type FormikValues,
} from 'formik';
import type {Schema} from 'yup';
import {asRefusal} from '../domain/refusal';
import {useCloseScreen, type CloseScreen} from './useCloseScreen';

export type Form<Values> = FormikContextType<Values> &
  ReturnType<typeof useCloseScreen>;

interface FormOptions<Values, Input> {
  schema: Schema<Input>;
  /** As they stand in the fields: numbers are text. */
  initialValues: Values;
  onSubmit(input: Input, close: CloseScreen): Promise<unknown>;
}

/**
 * Formik over a shared schema. `onSubmit` gets the cleaned input, and a way to
 * close the screen that passes the leave guard. Its refusal goes under the
 * field that it names, or else into the form's status.
 */
export function useForm<Values extends FormikValues, Input>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Input>): Form<Values> {
  const {close, isClosing} = useCloseScreen();
  const formik = useFormik<Values>({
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
        await onSubmit(schema.cast(values, {stripUnknown: true}), close);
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
  return {...formik, close, isClosing};
}
