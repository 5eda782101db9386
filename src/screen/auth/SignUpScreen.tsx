import {
  Card,
  EmailField,
  FormFrame,
  NameAndPhoneFields,
  PasswordField,
  TextButton,
} from '../../components';
import {useDependencies} from '../../core/dependencies';
import {PASSWORD_HINT, signUpSchema} from '../../domain/account/calls';
import {useAuthActions} from '../../hooks/account/useAuthActions';
import {useForm} from '../../hooks/useForm';
import ReferralCodeCard from './ReferralCodeCard';
import {useBlankProfile} from './useBlankProfile';

const SignUpScreen = () => {
  const {device, settings} = useDependencies();
  const {startSignUp} = useAuthActions();
  const form = useForm({
    schema: signUpSchema,
    initialValues: {...useBlankProfile(), email: '', password: ''},
    onSubmit: startSignUp,
  });

  return (
    <FormFrame title="Join Spotwell" form={form} submitLabel="Create account">
      <Card title="About you">
        <NameAndPhoneFields />
        <EmailField />
        <PasswordField autoComplete="new-password" hint={PASSWORD_HINT} />
      </Card>
      <ReferralCodeCard />
      <TextButton
        label="Privacy policy"
        onPress={() => device.links.open(settings.privacyPolicyUrl)}
      />
    </FormFrame>
  );
};

export default SignUpScreen;
