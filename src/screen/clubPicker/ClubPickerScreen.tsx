import {showSuccess} from '../../components';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import HomeClubList from './HomeClubList';

/** Changes the home club of a member who already has one. */
const ClubPickerScreen = () => {
  const {close} = useCloseScreen();
  const done = () => {
    showSuccess('Home club saved');
    close();
  };
  return <HomeClubList onPicked={done} />;
};

export default ClubPickerScreen;
