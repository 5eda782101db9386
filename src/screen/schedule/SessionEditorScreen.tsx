import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  Button,
  Card,
  EmptyState,
  PendingFrame,
  ScrollFrame,
} from '../../components';
import {useSession} from '../../hooks/booking/useSession';
import {useNow} from '../../hooks/useNow';
import EditSessionForm from './EditSessionForm';

const SessionEditorScreen = ({
  route,
}: StaticScreenProps<{sessionId: string}>) => {
  const navigation = useNavigation();
  const now = useNow();
  const source = useSession(route.params.sessionId);
  const session = source.data;

  if (!session) {
    return <PendingFrame title="Edit session" source={source} />;
  }
  if (session.state === 'scheduled' && now < session.endsAt) {
    return <EditSessionForm key={session.id} session={session} />;
  }
  return (
    <ScrollFrame
      title="Edit session"
      footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Card>
        {session.state === 'cancelled' ? (
          <EmptyState
            icon="calendar-remove-outline"
            title={`${session.className} is cancelled`}
            hint="Everyone who was booked or waiting gets a notification."
          />
        ) : (
          <EmptyState
            icon="calendar-check-outline"
            title={`${session.className} has ended`}
            hint="A past session can no longer be changed."
          />
        )}
      </Card>
    </ScrollFrame>
  );
};

export default SessionEditorScreen;
