import DiscountsScreen from './DiscountsScreen';
import MemberDiscountsScreen from './MemberDiscountsScreen';
import PendingReferralsScreen from './PendingReferralsScreen';

export const referralStaffScreens = {
  PendingReferrals: PendingReferralsScreen,
  Discounts: DiscountsScreen,
  MemberDiscounts: MemberDiscountsScreen,
};
