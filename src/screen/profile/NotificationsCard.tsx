import {
  AlertText,
  Button,
  Card,
  InlineError,
  SwitchRow,
  Text,
} from '../../components';
import {useUser} from '../../core/account';
import {useDevice} from '../../core/dependencies';
import {useUpdateProfile} from '../../hooks/account/useUpdateProfile';
import {useOnline} from '../../hooks/data/useOnline';
import {useReminderOptIn} from '../../hooks/reminders/useReminderOptIn';

const NotificationsCard = () => {
  const {links} = useDevice();
  const online = useOnline();
  const user = useUser();
  const update = useUpdateProfile();
  const reminders = useReminderOptIn();

  return (
    <Card title="Notifications">
      <SwitchRow
        label="Club news"
        caption="From your home and followed clubs."
        value={user.pushOptIn}
        disabled={!online}
        onChange={pushOptIn => update.mutate({pushOptIn})}
      />
      <InlineError error={update.error} />
      <SwitchRow
        label="Class reminders"
        caption="On this phone, before a booked class."
        value={reminders.enabled}
        onChange={reminders.setEnabled}
      />
      <InlineError error={reminders.error} />
      {reminders.refused && (
        <>
          <AlertText tone="warning" centered>
            This phone blocks notifications from Spotwell. Allow them in
            Settings, then turn reminders on.
          </AlertText>
          <Button
            label="Open settings"
            look="outlined"
            onPress={links.openSettings}
          />
        </>
      )}
      <Text variant="caption" tone="muted" centered>
        We always tell you about your own bookings, assessments, messages and
        rewards.
      </Text>
    </Card>
  );
};

export default NotificationsCard;
