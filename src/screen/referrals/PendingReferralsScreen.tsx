import {ClubSelector, ListFrame} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {usePendingReferrals} from '../../hooks/referrals/usePendingReferrals';
import PendingReferralRow from './PendingReferralRow';

const PendingReferralsScreen = () => {
  const staffClub = useStaffClub();
  const {club} = staffClub;
  const referrals = usePendingReferrals(club.id);

  return (
    <ListFrame
      title="Referrals"
      trailing={<ClubSelector {...staffClub} />}
      offlineNote="Reconnect to confirm or reject."
      heading="Have these friends joined?"
      source={referrals}
      empty={{
        icon: 'account-check-outline',
        title: 'No referrals are waiting',
        hint: `Friends show here once they sign up with a member's code and pick ${club.name}.`,
      }}
      renderItem={referral => (
        <PendingReferralRow
          referral={referral}
          timeZone={club.timeZone}
          onDecided={referrals.refetch}
        />
      )}
    />
  );
};

export default PendingReferralsScreen;
