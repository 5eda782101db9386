import {useQueryClient} from '@tanstack/react-query';
import {
  ClubSelector,
  IconButton,
  InlineError,
  ScrollFrame,
  showSuccess,
} from '../../components';
import {useUpdateProfile} from '../../hooks/account/useUpdateProfile';
import {useActiveClubs, useHomeClub} from '../../hooks/clubs/useClubs';
import {useOnline} from '../../hooks/data/useOnline';
import {useUnreadCount} from '../../hooks/notifications/useNotifications';
import {useOpenSection} from '../../navigation/useOpenSection';
import HomeHero from './HomeHero';
import NewsCard from './NewsCard';
import NewsInvitation from './NewsInvitation';
import NextBookingsCard from './NextBookingsCard';

const HomeScreen = () => {
  const client = useQueryClient();
  const openSection = useOpenSection();
  const online = useOnline();
  const club = useHomeClub();
  const clubs = useActiveClubs();
  const unread = useUnreadCount();
  const update = useUpdateProfile();

  const changeHomeClub = (homeClubId: string) =>
    update.mutate(
      {homeClubId},
      {onSuccess: () => showSuccess('Home club saved')},
    );

  const trailing = (
    <>
      {unread > 0 && (
        <IconButton
          icon="bell-outline"
          label="Notifications"
          tone="onHero"
          count={unread}
          onPress={() => openSection('Notifications')}
        />
      )}
      <ClubSelector
        club={club}
        choices={online ? clubs : []}
        onChoose={changeHomeClub}
        sheetTitle="Change your home club"
      />
    </>
  );

  return (
    <ScrollFrame
      title="Home"
      trailing={trailing}
      onRefresh={() => client.refetchQueries({type: 'active'})}>
      <InlineError error={update.error} />
      <HomeHero />
      <NextBookingsCard />
      <NewsInvitation />
      <NewsCard />
    </ScrollFrame>
  );
};

export default HomeScreen;
