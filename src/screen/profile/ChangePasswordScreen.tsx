import {
  Card,
  FormFrame,
  PasswordField,
  showSuccess,
  Text,
} from '../../components';
import {PASSWORD_HINT, passwordChangeSchema} from '../../domain/account/calls';
import {useAuthActions} from '../../hooks/account/useAuthActions';
import {useForm} from '../../hooks/useForm';

const ChangePasswordScreen = () => {
  const {changePassword} = useAuthActions();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: {currentPassword: '', password: ''},
    onSubmit: async (change, close) => {
      await changePassword(change);
      showSuccess('Password changed');
      close();
    },
  });

  return (
    <FormFrame title="Change password" form={form} submitLabel="Save password">
      <Card>
        <Text tone="muted">
          You stay signed in on this phone. Any other will ask for the new
          password.
        </Text>
        <PasswordField name="currentPassword" label="Current password" />
        <PasswordField
          label="New password"
          hint={PASSWORD_HINT}
          autoComplete="new-password"
        />
      </Card>
    </FormFrame>
  );
};

export default ChangePasswordScreen;
