import {createDrawerNavigator} from '@react-navigation/drawer';
import AssessmentsScreen from '../screen/assessments/AssessmentsScreen';
import BookingsScreen from '../screen/bookings/BookingsScreen';
import CoachConsoleScreen from '../screen/coachConsole/CoachConsoleScreen';
import DealsScreen from '../screen/deals/DealsScreen';
import HomeScreen from '../screen/home/HomeScreen';
import MessagesScreen from '../screen/messages/MessagesScreen';
import NetworkScreen from '../screen/network/NetworkScreen';
import NewsScreen from '../screen/news/NewsScreen';
import NotificationsScreen from '../screen/notifications/NotificationsScreen';
import ProfileScreen from '../screen/profile/ProfileScreen';
import ReferralScreen from '../screen/referrals/ReferralScreen';
import StaffConsoleScreen from '../screen/staffConsole/StaffConsoleScreen';
import TimetableScreen from '../screen/timetable/TimetableScreen';
import WorkoutsScreen from '../screen/workouts/WorkoutsScreen';
import BackgroundWork from './BackgroundWork';
import {useIsAdmin, useIsCoach, useIsStaff} from './conditions';
import Menu from './Menu';

export const MenuDrawer = createDrawerNavigator({
  layout: ({children}) => <BackgroundWork>{children}</BackgroundWork>,
  drawerContent: props => <Menu {...props} />,
  screenOptions: {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: {width: 288},
  },
  screens: {
    Home: HomeScreen,
    StaffConsole: {if: useIsStaff, screen: StaffConsoleScreen},
    CoachConsole: {if: useIsCoach, screen: CoachConsoleScreen},
    Network: {if: useIsAdmin, screen: NetworkScreen},
    Timetable: TimetableScreen,
    Bookings: BookingsScreen,
    Workouts: WorkoutsScreen,
    Assessments: AssessmentsScreen,
    News: NewsScreen,
    Deals: DealsScreen,
    Referral: ReferralScreen,
    Messages: MessagesScreen,
    Notifications: NotificationsScreen,
    Profile: ProfileScreen,
  },
});
