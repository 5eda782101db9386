import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, ListFrame, Tabs} from '../../components';
import {useMembership} from '../../core/account';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {useAdminToday} from '../../hooks/deals/useAdminToday';
import {useManagedDeals} from '../../hooks/deals/useManagedDeals';
import {dealClubs, dealTiming} from '../../utils/dealWording';
import {joinFacts} from '../../utils/joinFacts';
import PartnerMark from './PartnerMark';
import RemovableRow from './RemovableRow';

const TABS = ['Current', 'Ended'] as const;

const WORDING = {
  Current: {
    heading: 'Running and upcoming',
    empty: {
      icon: 'tag-outline',
      title: 'No current deals',
      hint: 'Add a deal, and members will see it from its first day.',
    },
  },
  Ended: {
    heading: 'No longer shown',
    empty: {
      icon: 'history',
      title: 'No ended deals',
      hint: 'Deals move here after their last day.',
    },
  },
} as const;

const ManageDealsScreen = () => {
  const navigation = useNavigation();
  const online = useOnline();
  const {clubs} = useMembership();
  const today = useAdminToday();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Current');
  const deals = useManagedDeals(today, tab === 'Ended');
  const {mutateAsync: removeDeal} = useCall('removeDeal');

  return (
    <ListFrame
      title="Manage deals"
      above={<Tabs labels={TABS} selected={tab} onSelect={setTab} />}
      {...WORDING[tab]}
      source={deals}
      renderItem={deal => (
        <RemovableRow
          leading={<PartnerMark name={deal.partnerName} />}
          title={deal.title}
          body={deal.partnerName}
          caption={joinFacts(dealTiming(deal, today), dealClubs(deal, clubs))}
          onPress={() => navigation.navigate('DealEditor', {deal})}
          warning="Members will no longer see it. This cannot be undone."
          removedMessage="Deal removed"
          onRemove={() => removeDeal({dealId: deal.id})}
        />
      )}
      footer={
        <Button
          label="New deal"
          icon="plus"
          disabled={!online}
          onPress={() => navigation.navigate('DealEditor', {})}
        />
      }
    />
  );
};

export default ManageDealsScreen;
