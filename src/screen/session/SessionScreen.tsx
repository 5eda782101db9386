import type {StaticScreenProps} from '@react-navigation/native';
import {
  Card,
  InlineError,
  PendingFrame,
  ScrollFrame,
  Text,
} from '../../components';
import {standingOf} from '../../domain/booking/standing';
import {useUpcomingBookings} from '../../hooks/booking/useBookings';
import {useSession} from '../../hooks/booking/useSession';
import {useNow} from '../../hooks/useNow';
import AlternativesCard from './AlternativesCard';
import BookingFooter from './BookingFooter';
import SessionHero from './SessionHero';

const SessionScreen = ({route}: StaticScreenProps<{sessionId: string}>) => {
  const source = useSession(route.params.sessionId);
  const bookings = useUpcomingBookings();
  const now = useNow();
  const session = source.data;

  if (!session) {
    return <PendingFrame title="Class" source={source} />;
  }
  const booking =
    bookings.data?.find(({sessionId}) => sessionId === session.id) ?? null;
  const standing = standingOf(session, booking, now);
  const refresh = () => Promise.all([source.refetch(), bookings.refetch()]);

  return (
    <ScrollFrame
      key={session.id}
      title={session.className}
      offlineNote="Reconnect to book or cancel."
      onRefresh={refresh}
      footer={<BookingFooter session={session} booking={booking} />}>
      <InlineError error={source.error ?? bookings.error} onRetry={refresh} />
      <SessionHero session={session} />
      {(standing === 'full' || standing === 'waitlisted') && (
        <AlternativesCard session={session} bookings={bookings.data ?? []} />
      )}
      {session.description !== '' && (
        <Card title="About this class">
          <Text tone="muted">{session.description}</Text>
        </Card>
      )}
    </ScrollFrame>
  );
};

export default SessionScreen;
