import {createStaticNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import AccountProvider from '../core/AccountProvider';
import {useDevice} from '../core/dependencies';
import MembershipProvider from '../core/MembershipProvider';
import StaffClubProvider from '../core/StaffClubProvider';
import WorkoutStoreProvider from '../core/WorkoutStoreProvider';
import {useSignedInId} from '../hooks/account/useSignedInId';
import {useConnection} from '../hooks/data/useConnection';
import {navigationTheme} from '../utils/libraryThemes';
import {usePalette} from '../utils/palette';
import {RootStack} from './RootStack';

const Screens = createStaticNavigation(RootStack);

const Navigation = () => {
  const {hideSplash} = useDevice();
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const userId = useSignedInId();
  useConnection();

  if (userId === undefined) {
    return null;
  }
  const screens = <Screens theme={theme} onReady={hideSplash} />;
  if (userId === null) {
    return screens;
  }
  return (
    <AccountProvider key={userId} userId={userId}>
      <WorkoutStoreProvider>
        <MembershipProvider>
          <StaffClubProvider>{screens}</StaffClubProvider>
        </MembershipProvider>
      </WorkoutStoreProvider>
    </AccountProvider>
  );
};

export default Navigation;
