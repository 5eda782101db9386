import {createDrawerNavigator} from '@react-navigation/drawer';
import BookingsScreen from '../screen/bookings/BookingsScreen';
import HomeScreen from '../screen/home/HomeScreen';
import NotificationsScreen from '../screen/notifications/NotificationsScreen';
import TimetableScreen from '../screen/timetable/TimetableScreen';
import BackgroundWork from './BackgroundWork';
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
    Timetable: TimetableScreen,
    Bookings: BookingsScreen,
    Notifications: NotificationsScreen,
  },
});
