import {useNavigation} from '@react-navigation/native';
import {Card, ScrollFrame, TileMenu} from '../../components';

const NetworkScreen = () => {
  const navigation = useNavigation();
  return (
    <ScrollFrame title="Network admin">
      <Card title="Run the network">
        <TileMenu
          tiles={[
            {
              label: 'Partners',
              icon: 'handshake-outline',
              onPress: () => navigation.navigate('Partners'),
            },
            {
              label: 'Deals',
              icon: 'tag-outline',
              onPress: () => navigation.navigate('ManageDeals'),
            },
          ]}
        />
      </Card>
    </ScrollFrame>
  );
};

export default NetworkScreen;
