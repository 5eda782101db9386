import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {assessmentScreens} from '../screen/assessments/routes';
import FinishSignUpScreen from '../screen/auth/FinishSignUpScreen';
import ResetPasswordScreen from '../screen/auth/ResetPasswordScreen';
import SignInScreen from '../screen/auth/SignInScreen';
import SignUpScreen from '../screen/auth/SignUpScreen';
import ClubPickerScreen from '../screen/clubPicker/ClubPickerScreen';
import FirstClubScreen from '../screen/clubPicker/FirstClubScreen';
import {coachScreens} from '../screen/coachConsole/routes';
import {dealAdminScreens} from '../screen/deals/routes';
import DeleteAccountScreen from '../screen/deleteAccount/DeleteAccountScreen';
import {deskScreens} from '../screen/desk/routes';
import InsightsScreen from '../screen/insights/InsightsScreen';
import LoadingScreen from '../screen/launch/LoadingScreen';
import {machineScreens, machineStaffScreens} from '../screen/machines/routes';
import {messageScreens, messageStaffScreens} from '../screen/messages/routes';
import {networkScreens} from '../screen/network/routes';
import {newsScreens, newsStaffScreens} from '../screen/news/routes';
import PassScreen from '../screen/pass/PassScreen';
import {profileScreens} from '../screen/profile/routes';
import {referralStaffScreens} from '../screen/referrals/routes';
import {scheduleScreens} from '../screen/schedule/routes';
import SessionScreen from '../screen/session/SessionScreen';
import {workoutScreens} from '../screen/workouts/routes';
import {
  useIsAdmin,
  useIsCoach,
  useIsStaff,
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
        DeleteAccountWithoutClub: {
          if: useNeedsClub,
          screen: DeleteAccountScreen,
        },
      },
    },
    Member: {
      if: useIsReady,
      screens: {
        Menu: MenuDrawer,
        Session: SessionScreen,
        ClubPicker: ClubPickerScreen,
        DeleteAccount: DeleteAccountScreen,
        Pass: PassScreen,
        ...assessmentScreens,
        ...machineScreens,
        ...messageScreens,
        ...newsScreens,
        ...profileScreens,
        ...workoutScreens,
      },
    },
    Staff: {
      if: useIsStaff,
      screens: {
        Insights: InsightsScreen,
        ...deskScreens,
        ...machineStaffScreens,
        ...messageStaffScreens,
        ...newsStaffScreens,
        ...referralStaffScreens,
        ...scheduleScreens,
      },
    },
    Coach: {
      if: useIsCoach,
      screens: {...coachScreens},
    },
    Admin: {
      if: useIsAdmin,
      screens: {...dealAdminScreens, ...networkScreens},
    },
  },
});

export type Routes = StaticParamList<typeof RootStack>;
