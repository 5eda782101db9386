import {useNavigation} from '@react-navigation/native';
import {ClubSelector, PeopleFinder, Tag} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useTeam} from '../../hooks/network/useTeam';
import {ROLE_WORDING} from './roleWording';

const PeopleScreen = () => {
  const navigation = useNavigation();
  const staffClub = useStaffClub();
  const team = useTeam(staffClub.club.id);

  return (
    <PeopleFinder
      title="People"
      trailing={<ClubSelector {...staffClub} />}
      beforeSearch={{
        heading: 'Club team and admins',
        source: team,
        empty: {
          icon: 'account-key-outline',
          title: 'No team yet',
          hint: 'Search for someone who has signed up, and give them a role.',
        },
      }}
      renderStatus={({role}) => (
        <Tag
          label={ROLE_WORDING[role].label}
          tone={role === 'member' ? 'muted' : 'primary'}
        />
      )}
      onPick={person => navigation.navigate('Role', {person})}
    />
  );
};

export default PeopleScreen;
