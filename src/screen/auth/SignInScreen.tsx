import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {StyleSheet, View} from 'react-native';
import {
  BrandFrame,
  Button,
  EmailField,
  InlineError,
  PasswordField,
  Text,
  TextButton,
} from '../../components';
import {signInSchema} from '../../domain/account/calls';
import {useAuthActions} from '../../hooks/account/useAuthActions';
import {useForm} from '../../hooks/useForm';
import {space} from '../../utils/spacing';

const SignInScreen = () => {
  const navigation = useNavigation();
  const {signIn} = useAuthActions();
  const form = useForm({
    schema: signInSchema,
    initialValues: {email: '', password: ''},
    onSubmit: signIn,
  });

  const invitation = (
    <View style={styles.invitation}>
      <Text tone="muted">New here?</Text>
      <TextButton
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </View>
  );

  return (
    <FormikProvider value={form}>
      <BrandFrame below={invitation}>
        <Text role="heading" variant="header">
          Welcome back
        </Text>
        <EmailField />
        <PasswordField enterKeyHint="go" onSubmitEditing={form.submitForm} />
        <InlineError error={form.status} onRetry={form.submitForm} />
        <Button
          label="Sign in"
          pending={form.isSubmitting}
          onPress={form.submitForm}
        />
        <View style={styles.forgot}>
          <TextButton
            label="Forgot password?"
            onPress={() =>
              navigation.navigate('ResetPassword', {email: form.values.email})
            }
          />
        </View>
      </BrandFrame>
    </FormikProvider>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  forgot: {alignSelf: 'flex-end', margin: -space.sm},
  invitation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
