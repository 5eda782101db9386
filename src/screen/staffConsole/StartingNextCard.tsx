import {useNavigation} from '@react-navigation/native';
import {
  Card,
  EmptyState,
  LoadedRows,
  Row,
  Tag,
  TimeBlock,
} from '../../components';
import {isCheckInOpen} from '../../domain/booking/attendance';
import type {Session} from '../../domain/booking/session';
import type {Club} from '../../domain/clubs/club';
import {clockAt, dateAt} from '../../domain/time';
import {useNextSessions} from '../../hooks/desk/useNextSessions';
import {useNow} from '../../hooks/useNow';
import {durationText} from '../../utils/bookingWording';
import {foreignZoneName, shortDay} from '../../utils/dateWording';
import {checkedInText} from '../../utils/deskWording';
import {joinFacts} from '../../utils/joinFacts';

interface StartingNextCardProps {
  club: Club;
}

const StartingNextCard = ({club}: StartingNextCardProps) => {
  const navigation = useNavigation();
  const now = useNow();
  const next = useNextSessions(club.id);
  const {timeZone} = club;
  const today = dateAt(now, timeZone);

  const renderSession = (session: Session) => {
    const {startsAt, bookedCount, capacity} = session;
    const date = dateAt(startsAt, timeZone);
    const isOpen = isCheckInOpen(startsAt, now);
    return (
      <Row
        leading={
          <TimeBlock
            time={clockAt(startsAt, timeZone)}
            caption={
              date === today ? durationText(session) : shortDay(date, today)
            }
            color={session.color}
          />
        }
        title={session.className}
        caption={joinFacts(
          isOpen
            ? checkedInText(session)
            : `${bookedCount} of ${capacity} booked`,
          foreignZoneName(timeZone, startsAt),
        )}
        status={isOpen && <Tag label="Check in" tone="primary" />}
        onPress={() =>
          navigation.navigate('BookingList', {sessionId: session.id})
        }
      />
    );
  };

  return (
    <Card
      title="Starting next"
      action={{
        label: 'All sessions',
        onPress: () => navigation.navigate('Sessions'),
      }}>
      <LoadedRows
        source={next}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            title="No classes coming up"
            hint="Add a class, then plan its sessions."
          />
        }
        renderItem={renderSession}
      />
    </Card>
  );
};

export default StartingNextCard;
