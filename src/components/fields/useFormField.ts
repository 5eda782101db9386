import {useField} from 'formik';

/** A Formik field that shows its error only once it has been visited. */
export function useFormField<Value>(name: string) {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<Value>(name);
  return {
    value,
    error: touched ? error : undefined,
    setValue,
    touch: () => setTouched(true),
  };
}
