import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, ListFrame, Row, SearchBox, Tag} from '../../components';
import {useMembership} from '../../core/account';
import {clubsMatching} from '../../domain/clubs/club';
import {useProfileAndClubs} from '../../hooks/account/useProfileAndClubs';
import {useOnline} from '../../hooks/data/useOnline';
import {joinFacts} from '../../utils/joinFacts';

const ClubsScreen = () => {
  const navigation = useNavigation();
  const online = useOnline();
  const {clubs} = useMembership();
  const {error, refetch} = useProfileAndClubs();
  const [search, setSearch] = useState('');

  return (
    <ListFrame
      title="Clubs"
      above={
        <SearchBox
          label="Name, city or postcode"
          value={search}
          onChange={setSearch}
        />
      }
      heading="In the network"
      source={{data: clubsMatching(clubs, search), error, refetch}}
      empty={{
        icon: 'map-search-outline',
        title: 'No club matches',
        hint: 'Try another search, or add the club.',
      }}
      renderItem={club => (
        <Row
          title={club.name}
          caption={joinFacts(club.city, club.shortCode)}
          status={!club.active && <Tag label="Inactive" tone="warning" />}
          onPress={() => navigation.navigate('ClubEditor', {clubId: club.id})}
        />
      )}
      footer={
        <Button
          label="New club"
          icon="plus"
          disabled={!online}
          onPress={() => navigation.navigate('ClubEditor', {})}
        />
      }
    />
  );
};

export default ClubsScreen;
