import DiscountsScreen from './DiscountsScreen';
import PendingReferralsScreen from './PendingReferralsScreen';

export const referralStaffScreens = {
  PendingReferrals: PendingReferralsScreen,
  Discounts: DiscountsScreen,
};
