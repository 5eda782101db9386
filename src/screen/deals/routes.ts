import ManageDealsScreen from './ManageDealsScreen';
import PartnersScreen from './PartnersScreen';

export const dealAdminScreens = {
  Partners: PartnersScreen,
  ManageDeals: ManageDealsScreen,
};
