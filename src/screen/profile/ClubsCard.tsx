import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useFollowedClubs} from '../../hooks/clubs/useFollowedClubs';
import LinkRows from './LinkRows';

const ClubsCard = () => {
  const navigation = useNavigation();
  const homeClub = useHomeClub();
  const {followed} = useFollowedClubs();

  return (
    <Card title="Your clubs">
      <LinkRows
        links={[
          {
            title: 'Home club',
            caption: homeClub.name,
            icon: 'home-outline',
            onPress: () => navigation.navigate('ClubPicker'),
          },
          {
            title: 'Followed clubs',
            caption:
              followed.map(club => club.name).join(', ') ||
              'Follow other clubs to get their news',
            icon: 'heart-outline',
            onPress: () => navigation.navigate('EditProfile'),
          },
        ]}
      />
    </Card>
  );
};

export default ClubsCard;
