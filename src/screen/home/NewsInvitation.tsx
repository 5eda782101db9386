import {
  Button,
  Card,
  InlineError,
  showSuccess,
  SideBySide,
  Text,
} from '../../components';
import {useUser} from '../../core/account';
import {useUpdateProfile} from '../../hooks/account/useUpdateProfile';
import {useOnline} from '../../hooks/data/useOnline';

const NewsInvitation = () => {
  const user = useUser();
  const online = useOnline();
  const update = useUpdateProfile();

  if (user.pushOptIn || user.pushOptInAnswered) {
    return null;
  }

  const answer = (pushOptIn: boolean) =>
    update.mutate(
      {pushOptIn},
      {onSuccess: () => pushOptIn && showSuccess('News notifications are on')},
    );
  const disabled = !online || update.isPending;

  return (
    <Card title="Be the first to know">
      <Text tone="muted">
        Get a notification when your clubs have news. You can change this in
        your profile.
      </Text>
      <InlineError error={update.error} />
      <SideBySide>
        <Button
          label="No thanks"
          look="outlined"
          disabled={disabled}
          onPress={() => answer(false)}
        />
        <Button
          label="Notify me"
          icon="bell-outline"
          disabled={disabled}
          onPress={() => answer(true)}
        />
      </SideBySide>
    </Card>
  );
};

export default NewsInvitation;
