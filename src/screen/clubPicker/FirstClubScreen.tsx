import {useNavigation} from '@react-navigation/native';
import {
  Button,
  Card,
  EmptyState,
  ScrollFrame,
  TextButton,
} from '../../components';
import {useMembership} from '../../core/account';
import {useSignOut} from '../../hooks/account/useSignOut';
import HomeClubList from './HomeClubList';
import SignedInCard from './SignedInCard';

/** An admin's way out of a network with no active club. */
const OpenAClub = () => {
  const navigation = useNavigation();
  return useMembership().clubs.length === 0 ? (
    <>
      <EmptyState
        icon="domain-plus"
        title="Set up your network"
        hint="Start with a club. Then add its team, classes and timetable."
      />
      <Button
        label="Create the first club"
        onPress={() => navigation.navigate('ClubEditor', {})}
      />
    </>
  ) : (
    <>
      <EmptyState
        icon="domain-off"
        title="Every club is inactive"
        hint="Nobody can use the app until you activate a club or add one."
      />
      <Button
        label="Manage clubs"
        onPress={() => navigation.navigate('Clubs')}
      />
    </>
  );
};

/** Where everyone without an active home club starts. */
const FirstClubScreen = () => {
  const {clubs, role} = useMembership();
  const {signOut} = useSignOut();
  const signOutButton = (
    <TextButton label="Sign out" tone="onHero" onPress={signOut} />
  );

  if (clubs.some(club => club.active)) {
    return <HomeClubList trailing={signOutButton} below={<SignedInCard />} />;
  }
  return (
    <ScrollFrame title="Welcome" trailing={signOutButton}>
      <Card>
        {role === 'admin' ? (
          <OpenAClub />
        ) : (
          <EmptyState
            icon="map-marker-off-outline"
            title="No club is open yet"
            hint="Your account is ready. Clubs will appear here as soon as the network adds them."
          />
        )}
      </Card>
      <SignedInCard />
    </ScrollFrame>
  );
};

export default FirstClubScreen;
