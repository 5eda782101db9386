import {FormikProvider} from 'formik';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useOnline} from '../../hooks/data/useOnline';
import type {Form} from '../../hooks/useForm';
import Button from '../basics/Button';
import AlertText from '../feedback/AlertText';
import InlineError from '../feedback/InlineError';
import type {FrameOptions} from './Frame';
import ScrollFrame from './ScrollFrame';
import {useLeaveGuard} from './useLeaveGuard';

interface FormFrameProps<Values> extends Pick<
  FrameOptions,
  'title' | 'trailing'
> {
  form: Form<Values>;
  submitLabel: string;
  destructive?: boolean;
  worksOffline?: boolean;
  /** Called when the person leaves and agrees to lose what they typed. */
  onDiscard?(): void;
  children: ReactNode;
}

/** A screen that is one form, with its submit button in the footer. */
const FormFrame = <Values,>({
  form,
  submitLabel,
  destructive,
  worksOffline,
  onDiscard,
  children,
  ...frame
}: FormFrameProps<Values>) => {
  const online = useOnline();
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  useLeaveGuard(form, onDiscard);

  const submit = () => {
    Keyboard.dismiss();
    form.handleSubmit();
  };

  const footer = (
    <>
      <InlineError error={form.status} onRetry={submit} />
      {hasFieldErrors && (
        // The key has it announced again at each attempt.
        <AlertText key={form.submitCount} centered>
          Check the fields marked in red.
        </AlertText>
      )}
      <Button
        label={submitLabel}
        look={destructive ? 'destructive' : 'filled'}
        pending={form.isSubmitting}
        disabled={!online && !worksOffline}
        onPress={submit}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <ScrollFrame
        {...frame}
        footer={footer}
        offlineNote={
          worksOffline
            ? 'Your changes will sync later.'
            : 'Reconnect to finish this.'
        }>
        {children}
      </ScrollFrame>
    </FormikProvider>
  );
};

export default FormFrame;
