import AddToClassScreen from './AddToClassScreen';
import BookForMemberScreen from './BookForMemberScreen';
import BookingListScreen from './BookingListScreen';
import MemberScreen from './MemberScreen';
import MembersScreen from './MembersScreen';
import ScanPassesScreen from './ScanPassesScreen';

export const deskScreens = {
  BookingList: BookingListScreen,
  AddToClass: AddToClassScreen,
  ScanPasses: ScanPassesScreen,
  Members: MembersScreen,
  MemberDetail: MemberScreen,
  BookForMember: BookForMemberScreen,
};
