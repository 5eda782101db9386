import {useNavigation} from '@react-navigation/native';
import {ClubSelector, PeopleFinder} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';

const MembersScreen = () => {
  const {navigate} = useNavigation();
  return (
    <PeopleFinder
      title="Members"
      trailing={<ClubSelector {...useStaffClub()} />}
      onPick={person => navigate('MemberDetail', {person})}
    />
  );
};

export default MembersScreen;
