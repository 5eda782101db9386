import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {Card, ClubSelector, ScrollFrame, TileMenu} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useUnreadMessageCount} from '../../hooks/messages/useUnreadMessageCount';
import {usePendingReferralCount} from '../../hooks/referrals/usePendingReferralCount';
import StartingNextCard from './StartingNextCard';

const StaffConsoleScreen = () => {
  const {navigate} = useNavigation();
  const client = useQueryClient();
  const staffClub = useStaffClub();
  const {club} = staffClub;
  const unreadMessages = useUnreadMessageCount(club.id);
  const pendingReferrals = usePendingReferralCount(club.id);

  return (
    <ScrollFrame
      title="Staff console"
      trailing={<ClubSelector {...staffClub} />}
      onRefresh={() => client.refetchQueries({type: 'active'})}>
      <StartingNextCard club={club} />
      <Card title="Run the club">
        <TileMenu
          tiles={[
            {
              label: 'Sessions',
              icon: 'calendar-edit',
              onPress: () => navigate('Sessions'),
            },
            {
              label: 'Classes',
              icon: 'shape-outline',
              onPress: () => navigate('Classes'),
            },
            {
              label: 'Members',
              icon: 'account-search-outline',
              onPress: () => navigate('Members'),
            },
            {
              label: 'News',
              icon: 'bullhorn-outline',
              onPress: () => navigate('ManageNews'),
            },
            {
              label: 'Machines',
              icon: 'dumbbell',
              onPress: () => navigate('ManageMachines'),
            },
            {
              label: 'Messages',
              icon: 'email-outline',
              count: unreadMessages,
              onPress: () => navigate('Inbox'),
            },
            {
              label: 'Referrals',
              icon: 'account-heart-outline',
              count: pendingReferrals,
              onPress: () => navigate('PendingReferrals'),
            },
            {
              label: 'Discounts',
              icon: 'sale-outline',
              onPress: () => navigate('Discounts'),
            },
            {
              label: 'Insights',
              icon: 'chart-bar',
              onPress: () => navigate('Insights'),
            },
          ]}
        />
      </Card>
    </ScrollFrame>
  );
};

export default StaffConsoleScreen;
