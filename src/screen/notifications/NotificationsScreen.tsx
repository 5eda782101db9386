import {InlineError, ListFrame, Row, Tag} from '../../components';
import type {Notification} from '../../domain/push/notification';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useOnline} from '../../hooks/data/useOnline';
import {
  useMarkAllRead,
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/notifications/useNotifications';
import {useNow} from '../../hooks/useNow';
import {useOpenLink} from '../../navigation/useOpenLink';
import {timeAgo} from '../../utils/dateWording';

const NotificationsScreen = () => {
  const openLink = useOpenLink();
  const online = useOnline();
  const now = useNow();
  const {timeZone} = useHomeClub();
  const notifications = useNotifications();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const unreadCount = useUnreadCount();

  const open = ({id, read, link}: Notification) => {
    if (!read && online) {
      markRead.mutate([id]);
    }
    openLink(link);
  };

  const markAll = {
    label: 'Mark all read',
    disabled: !online || markAllRead.isPending,
    onPress: () => markAllRead.mutate(),
  };

  return (
    <ListFrame
      title="Notifications"
      above={<InlineError error={markAllRead.error ?? markRead.error} />}
      heading="Latest"
      headingAction={unreadCount > 0 ? markAll : undefined}
      source={notifications}
      empty={{
        icon: 'bell-outline',
        title: 'No notifications yet',
        hint: "We'll tell you here when you get a spot or a class changes.",
      }}
      renderItem={notification => (
        <Row
          title={notification.title}
          body={notification.body}
          caption={timeAgo(notification.createdAt, now, timeZone)}
          status={!notification.read && <Tag label="New" tone="accent" />}
          onPress={() => open(notification)}
        />
      )}
    />
  );
};

export default NotificationsScreen;
