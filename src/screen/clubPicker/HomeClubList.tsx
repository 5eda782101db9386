import {useState, type ReactNode} from 'react';
import {
  InlineError,
  ListFrame,
  Row,
  SearchBox,
  Tag,
  Text,
} from '../../components';
import {useMembership} from '../../core/account';
import {clubsMatching} from '../../domain/clubs/club';
import {todaysHours} from '../../domain/clubs/openingHours';
import {useProfileAndClubs} from '../../hooks/account/useProfileAndClubs';
import {useUpdateProfile} from '../../hooks/account/useUpdateProfile';
import {useActiveClubs} from '../../hooks/clubs/useClubs';
import {useOnline} from '../../hooks/data/useOnline';
import {useNow} from '../../hooks/useNow';
import {joinFacts} from '../../utils/joinFacts';

interface HomeClubListProps {
  trailing?: ReactNode;
  below?: ReactNode;
  onPicked?(): void;
}

const HomeClubList = ({trailing, below, onPicked}: HomeClubListProps) => {
  const {user, clubs} = useMembership();
  const homeClub = clubs.find(({id}) => id === user.homeClubId);
  const {error, refetch} = useProfileAndClubs();
  const update = useUpdateProfile();
  const online = useOnline();
  const now = useNow();
  const [search, setSearch] = useState('');
  const found = clubsMatching(useActiveClubs(), search);

  return (
    <ListFrame
      title="Pick your club"
      trailing={trailing}
      offlineNote="Reconnect to pick a club."
      above={
        <>
          {homeClub?.active === false && (
            <Text tone="onHero" centered>
              {homeClub.name} has closed. Pick another home club to carry on.
            </Text>
          )}
          <SearchBox
            label="Name, city or postcode"
            value={search}
            onChange={setSearch}
          />
          <InlineError error={update.error} />
        </>
      }
      below={below}
      heading="Where do you train most?"
      source={{data: found, error, refetch}}
      empty={{
        icon: 'map-search-outline',
        title: 'No club matches',
        hint: 'Try another name, city or postcode.',
      }}
      renderItem={club => (
        <Row
          title={club.name}
          caption={joinFacts(club.city, todaysHours(club, now))}
          status={
            club.id === homeClub?.id && <Tag label="Home club" tone="success" />
          }
          disabled={!online || update.isPending}
          onPress={() =>
            update.mutate({homeClubId: club.id}, {onSuccess: onPicked})
          }
        />
      )}
    />
  );
};

export default HomeClubList;
