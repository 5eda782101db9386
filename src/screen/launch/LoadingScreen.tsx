import {BrandFrame, Pending, TextButton} from '../../components';
import {useProfileAndClubs} from '../../hooks/account/useProfileAndClubs';
import {useSignOut} from '../../hooks/account/useSignOut';

/** Shown after signing in, until the account has reached this phone. */
const LoadingScreen = () => {
  const account = useProfileAndClubs();
  const {signOut} = useSignOut();
  return (
    <BrandFrame>
      <Pending source={account} />
      <TextButton label="Sign out" onPress={signOut} />
    </BrandFrame>
  );
};

export default LoadingScreen;
