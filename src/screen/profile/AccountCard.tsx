import {useNavigation} from '@react-navigation/native';
import {Card, InlineError} from '../../components';
import {useOpenPrivacyPolicy} from '../../hooks/account/useOpenPrivacyPolicy';
import {useSignOut} from '../../hooks/account/useSignOut';
import LinkRows from './LinkRows';

const AccountCard = () => {
  const navigation = useNavigation();
  const openPolicy = useOpenPrivacyPolicy();
  const {signOut, isPending} = useSignOut();

  return (
    <Card title="Account">
      <InlineError error={openPolicy.error} />
      <LinkRows
        links={[
          {
            title: 'Change password',
            icon: 'lock-outline',
            onPress: () => navigation.navigate('ChangePassword'),
          },
          {
            title: 'Privacy policy',
            icon: 'shield-account-outline',
            onPress: openPolicy.mutate,
          },
          {
            title: 'Sign out',
            icon: 'logout',
            disabled: isPending,
            onPress: signOut,
          },
          {
            title: 'Delete account',
            icon: 'delete-outline',
            tone: 'error',
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </Card>
  );
};

export default AccountCard;
