import {useNavigation} from '@react-navigation/native';
import {Card, InlineError, Row, Rows, TimeBlock} from '../../components';
import {useAccount} from '../../core/account';
import type {Session} from '../../domain/booking/session';
import type {Club} from '../../domain/clubs/club';
import {clockAt, type CalendarDate} from '../../domain/time';
import {useTimetable} from '../../hooks/booking/useTimetable';
import {durationText} from '../../utils/bookingWording';
import {joinFacts} from '../../utils/joinFacts';

interface TaughtClassesCardProps {
  club: Club;
  date: CalendarDate;
}

/** The coach's own classes on a day, which their slots have to fit around. */
const TaughtClassesCard = ({club, date}: TaughtClassesCardProps) => {
  const {navigate} = useNavigation();
  const {userId} = useAccount();
  const {data: sessions = [], error, refetch} = useTimetable(club, date);
  const taught = sessions.filter(
    ({coachId, state}) => coachId === userId && state === 'scheduled',
  );

  const renderSession = (session: Session) => (
    <Row
      leading={
        <TimeBlock
          time={clockAt(session.startsAt, club.timeZone)}
          caption={durationText(session)}
          color={session.color}
        />
      }
      title={session.className}
      caption={joinFacts(session.room, `${session.bookedCount}\u00a0booked`)}
      onPress={() => navigate('BookingList', {sessionId: session.id})}
    />
  );

  if (taught.length === 0 && !error) {
    return null;
  }
  return (
    <Card title="Classes you teach">
      <InlineError error={error} onRetry={refetch} />
      <Rows items={taught} renderItem={renderSession} />
    </Card>
  );
};

export default TaughtClassesCard;
