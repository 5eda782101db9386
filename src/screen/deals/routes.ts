import DealEditorScreen from './DealEditorScreen';
import ManageDealsScreen from './ManageDealsScreen';
import PartnerEditorScreen from './PartnerEditorScreen';
import PartnersScreen from './PartnersScreen';

export const dealAdminScreens = {
  Partners: PartnersScreen,
  PartnerEditor: PartnerEditorScreen,
  ManageDeals: ManageDealsScreen,
  DealEditor: DealEditorScreen,
};
