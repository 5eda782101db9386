import {useNavigation} from '@react-navigation/native';
import {Button, ListFrame} from '../../components';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {usePagedPartners} from '../../hooks/deals/usePartners';
import PartnerMark from './PartnerMark';
import RemovableRow from './RemovableRow';

const PartnersScreen = () => {
  const navigation = useNavigation();
  const online = useOnline();
  const partners = usePagedPartners();
  const {mutateAsync: removePartner} = useCall('removePartner');

  return (
    <ListFrame
      title="Partners"
      heading="All partners"
      source={partners}
      empty={{
        icon: 'handshake-outline',
        title: 'No partners yet',
        hint: 'Add a partner, then give it a deal under Deals.',
      }}
      renderItem={partner => (
        <RemovableRow
          leading={<PartnerMark name={partner.name} />}
          title={partner.name}
          caption={partner.category}
          onPress={() => navigation.navigate('PartnerEditor', {partner})}
          warning="All of its deals are removed too. This cannot be undone."
          removedMessage="Partner removed"
          onRemove={() => removePartner({partnerId: partner.id})}
        />
      )}
      footer={
        <Button
          label="New partner"
          icon="plus"
          disabled={!online}
          onPress={() => navigation.navigate('PartnerEditor', {})}
        />
      }
    />
  );
};

export default PartnersScreen;
