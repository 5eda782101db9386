import type {StaticScreenProps} from '@react-navigation/native';
import {Card, EmptyState, PendingFrame, ScrollFrame} from '../../components';
import {useSession} from '../../hooks/booking/useSession';
import BookingList from './BookingList';

const BookingListScreen = ({route}: StaticScreenProps<{sessionId: string}>) => {
  const source = useSession(route.params.sessionId);
  const session = source.data;

  if (!session) {
    return <PendingFrame title="Booking list" source={source} />;
  }
  if (session.state === 'cancelled') {
    return (
      <ScrollFrame title={session.className}>
        <Card>
          <EmptyState
            icon="calendar-remove-outline"
            title="This session was cancelled"
            hint="Everyone who was booked or waiting has been told."
          />
        </Card>
      </ScrollFrame>
    );
  }
  return <BookingList key={session.id} session={session} />;
};

export default BookingListScreen;
