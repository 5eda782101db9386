import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {
  Button,
  Card,
  EmailField,
  EmptyState,
  FormFrame,
  ScrollFrame,
  Text,
} from '../../components';
import {passwordResetSchema} from '../../domain/account/calls';
import {useAuthActions} from '../../hooks/account/useAuthActions';
import {useForm} from '../../hooks/useForm';

const TITLE = 'Reset password';

const ResetPasswordScreen = ({route}: StaticScreenProps<{email: string}>) => {
  const navigation = useNavigation();
  const {requestPasswordReset} = useAuthActions();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: {email: route.params.email},
    onSubmit: async ({email}) => {
      await requestPasswordReset(email);
      setSentTo(email);
    },
  });

  if (sentTo) {
    return (
      <ScrollFrame
        title={TITLE}
        footer={<Button label="Back to sign in" onPress={navigation.goBack} />}>
        <Card>
          <EmptyState
            icon="email-check-outline"
            title="Check your inbox"
            hint={`If ${sentTo} has an account, a link to choose a new password is on its way.`}
          />
        </Card>
      </ScrollFrame>
    );
  }
  return (
    <FormFrame title={TITLE} form={form} submitLabel="Send reset link">
      <Card>
        <Text tone="muted">
          We will e-mail you a link to choose a new password.
        </Text>
        <EmailField enterKeyHint="send" onSubmitEditing={form.submitForm} />
      </Card>
    </FormFrame>
  );
};

export default ResetPasswordScreen;
