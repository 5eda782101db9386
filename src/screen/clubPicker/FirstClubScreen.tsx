import {Card, EmptyState, ScrollFrame, TextButton} from '../../components';
import {useSignOut} from '../../hooks/account/useSignOut';
import {useActiveClubs} from '../../hooks/clubs/useClubs';
import HomeClubList from './HomeClubList';

/** All that a member without an active home club can open. */
const FirstClubScreen = () => {
  const clubs = useActiveClubs();
  const {signOut} = useSignOut();
  const signOutButton = (
    <TextButton label="Sign out" tone="onHero" onPress={signOut} />
  );

  if (clubs.length > 0) {
    return <HomeClubList trailing={signOutButton} />;
  }
  return (
    <ScrollFrame title="Welcome" trailing={signOutButton}>
      <Card>
        <EmptyState
          icon="map-marker-off-outline"
          title="No club is open yet"
          hint="Your account is ready. Clubs will appear here as soon as the network adds them."
        />
      </Card>
    </ScrollFrame>
  );
};

export default FirstClubScreen;
