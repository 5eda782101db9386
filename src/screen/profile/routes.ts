import ChangePasswordScreen from './ChangePasswordScreen';
import EditProfileScreen from './EditProfileScreen';

export const profileScreens = {
  // The profile's other face. It is stacked, and fades in on the spot, because
  // only a stacked screen can ask before Back or the menu drops what was typed.
  EditProfile: {screen: EditProfileScreen, options: {animation: 'fade'}},
  ChangePassword: ChangePasswordScreen,
} as const;
