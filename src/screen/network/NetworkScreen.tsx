import {useNavigation} from '@react-navigation/native';
import {Button, Card, ScrollFrame, Text, TileMenu} from '../../components';
import {useOpenSection} from '../../navigation/useOpenSection';

const NetworkScreen = () => {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  return (
    <ScrollFrame title="Network admin">
      <Card title="Run the network">
        <TileMenu
          tiles={[
            {
              label: 'Clubs',
              icon: 'map-marker-multiple-outline',
              onPress: () => navigation.navigate('Clubs'),
            },
            {
              label: 'People',
              icon: 'account-key-outline',
              onPress: () => navigation.navigate('People'),
            },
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
      <Card title="Run a club">
        <Text tone="muted">
          Each club's timetable, news and machines are in the staff console,
          where you can switch to any club.
        </Text>
        <Button
          label="Open staff console"
          look="outlined"
          onPress={() => openSection('StaffConsole')}
        />
      </Card>
    </ScrollFrame>
  );
};

export default NetworkScreen;
