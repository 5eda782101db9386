import {useEffect} from 'react';
import {
  Card,
  FormFrame,
  NameAndPhoneFields,
  PendingFrame,
  TextButton,
} from '../../components';
import {newProfileSchema, type NewProfile} from '../../domain/account/calls';
import {formatPhone} from '../../domain/phone';
import {useAuthActions} from '../../hooks/account/useAuthActions';
import {useSignOut} from '../../hooks/account/useSignOut';
import {useUnfinishedSignUp} from '../../hooks/account/useUnfinishedSignUp';
import {useForm} from '../../hooks/useForm';
import ReferralCodeCard from './ReferralCodeCard';
import {useBlankProfile} from './useBlankProfile';

const TITLE = 'Almost there';

interface ProfileFormProps {
  draft: NewProfile | null;
}

const ProfileForm = ({draft}: ProfileFormProps) => {
  const {finishSignUp} = useAuthActions();
  const {signOut} = useSignOut();
  const blank = useBlankProfile();
  const form = useForm({
    schema: newProfileSchema,
    initialValues: draft ? {...draft, phone: formatPhone(draft.phone)} : blank,
    onSubmit: finishSignUp,
  });
  const {submitForm} = form;

  useEffect(() => {
    if (draft) {
      submitForm();
    }
  }, [draft, submitForm]);

  return (
    <FormFrame
      title={TITLE}
      trailing={<TextButton label="Sign out" tone="onHero" onPress={signOut} />}
      form={form}
      submitLabel="Finish signing up">
      <Card title="About you">
        <NameAndPhoneFields />
      </Card>
      <ReferralCodeCard />
    </FormFrame>
  );
};

/**
 * For an account with no profile yet. What was typed at sign-up is sent by
 * itself, so most people only pass through; a refusal leaves it here to correct.
 */
const FinishSignUpScreen = () => {
  const draft = useUnfinishedSignUp();
  return draft.data === undefined ? (
    <PendingFrame title={TITLE} source={draft} />
  ) : (
    <ProfileForm draft={draft.data} />
  );
};

export default FinishSignUpScreen;
