import {Button, InlineError, ListFrame} from '../../components';
import {dateAt} from '../../domain/time';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useOwnDiscounts} from '../../hooks/referrals/useDiscounts';
import {useReferredFriends} from '../../hooks/referrals/useReferredFriends';
import {useShareCode} from '../../hooks/referrals/useShareCode';
import {useNow} from '../../hooks/useNow';
import DiscountsCard from './DiscountsCard';
import FriendRow from './FriendRow';
import ReferralHero from './ReferralHero';

const ReferralScreen = () => {
  const {timeZone} = useHomeClub();
  const today = dateAt(useNow(), timeZone);
  const friends = useReferredFriends();
  const discounts = useOwnDiscounts();
  const {mutate: share, error: shareError} = useShareCode();
  const refetch = () => Promise.all([friends.refetch(), discounts.refetch()]);

  return (
    <ListFrame
      title="Refer a friend"
      offlineNote="You can still share your code."
      above={
        <>
          <ReferralHero friends={friends} discounts={discounts} today={today} />
          <DiscountsCard discounts={discounts} today={today} />
        </>
      }
      heading="Your friends"
      source={{...friends, refetch}}
      empty={{
        icon: 'account-heart-outline',
        title: 'Nobody has used your code yet',
        hint: 'Share it, and friends who sign up show here.',
      }}
      renderItem={referral => (
        <FriendRow referral={referral} timeZone={timeZone} />
      )}
      footer={
        <>
          <InlineError error={shareError} />
          <Button
            label="Share my code"
            icon="share-variant-outline"
            onPress={share}
          />
        </>
      }
    />
  );
};

export default ReferralScreen;
