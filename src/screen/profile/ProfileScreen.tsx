import {ScrollFrame} from '../../components';
import {useProfileAndClubs} from '../../hooks/account/useProfileAndClubs';
import AboutCard from './AboutCard';
import AccountCard from './AccountCard';
import ClubsCard from './ClubsCard';
import Identity from './Identity';
import NotificationsCard from './NotificationsCard';

const ProfileScreen = () => (
  <ScrollFrame
    title="Profile"
    offlineNote="Reconnect to change your profile."
    onRefresh={useProfileAndClubs().refetch}>
    <Identity />
    <AboutCard />
    <ClubsCard />
    <NotificationsCard />
    <AccountCard />
  </ScrollFrame>
);

export default ProfileScreen;
