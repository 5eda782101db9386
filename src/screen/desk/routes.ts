import BookingListScreen from './BookingListScreen';
import MembersScreen from './MembersScreen';

export const deskScreens = {
  BookingList: BookingListScreen,
  Members: MembersScreen,
};
