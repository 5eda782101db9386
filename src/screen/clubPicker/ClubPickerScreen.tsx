import {useNavigation} from '@react-navigation/native';
import {showSuccess} from '../../components';
import HomeClubList from './HomeClubList';

/** Changes the home club of a member who already has one. */
const ClubPickerScreen = () => {
  const navigation = useNavigation();
  const done = () => {
    showSuccess('Home club saved');
    navigation.goBack();
  };
  return <HomeClubList onPicked={done} />;
};

export default ClubPickerScreen;
