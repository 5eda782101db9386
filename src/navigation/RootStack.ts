import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import FinishSignUpScreen from '../screen/auth/FinishSignUpScreen';
import ResetPasswordScreen from '../screen/auth/ResetPasswordScreen';
import SignInScreen from '../screen/auth/SignInScreen';
import SignUpScreen from '../screen/auth/SignUpScreen';
import ClubPickerScreen from '../screen/clubPicker/ClubPickerScreen';
import FirstClubScreen from '../screen/clubPicker/FirstClubScreen';
import LoadingScreen from '../screen/launch/LoadingScreen';
import SessionScreen from '../screen/session/SessionScreen';
import {
  useIsLoading,
  useIsReady,
  useIsSignedOut,
  useNeedsClub,
  useNeedsProfile,
} from './conditions';
import {MenuDrawer} from './MenuDrawer';

export const RootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: SignInScreen,
        SignUp: SignUpScreen,
        ResetPassword: ResetPasswordScreen,
      },
    },
    Arriving: {
      screens: {
        Loading: {if: useIsLoading, screen: LoadingScreen},
        FinishSignUp: {if: useNeedsProfile, screen: FinishSignUpScreen},
        FirstClub: {if: useNeedsClub, screen: FirstClubScreen},
      },
    },
    Member: {
      if: useIsReady,
      screens: {
        Menu: MenuDrawer,
        Session: SessionScreen,
        ClubPicker: ClubPickerScreen,
      },
    },
  },
});

export type Routes = StaticParamList<typeof RootStack>;
