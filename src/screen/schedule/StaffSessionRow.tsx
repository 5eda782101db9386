import {useNavigation} from '@react-navigation/native';
import {IconButton, Row, Tag, TimeBlock} from '../../components';
import type {Session} from '../../domain/booking/session';
import {clockAt, type Instant} from '../../domain/time';
import {durationText} from '../../utils/bookingWording';
import {joinFacts} from '../../utils/joinFacts';

function headcount(session: Session, now: Instant): string {
  const {endsAt, attendedCount, bookedCount, capacity, waitlistCount} = session;
  return now >= endsAt
    ? `${attendedCount} of ${bookedCount} attended`
    : joinFacts(
        `${bookedCount} of ${capacity} booked`,
        waitlistCount > 0 && `${waitlistCount}\u00a0waiting`,
      );
}

interface StaffSessionRowProps {
  session: Session;
  timeZone: string;
  now: Instant;
}

const StaffSessionRow = ({session, timeZone, now}: StaffSessionRowProps) => {
  const {navigate} = useNavigation();
  const time = clockAt(session.startsAt, timeZone);
  const where = joinFacts(session.coachName, session.room);
  const isCancelled = session.state === 'cancelled';
  const isEditable = !isCancelled && now < session.endsAt;

  return (
    <Row
      leading={
        <TimeBlock
          time={time}
          caption={durationText(session)}
          color={session.color}
        />
      }
      title={session.className}
      caption={isCancelled ? where : `${where}\n${headcount(session, now)}`}
      status={isCancelled && <Tag label="Cancelled" tone="error" />}
      action={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            tone="primary"
            label={`Edit ${session.className} at ${time}`}
            onPress={() => navigate('SessionEditor', {sessionId: session.id})}
          />
        )
      }
      onPress={() => navigate('BookingList', {sessionId: session.id})}
    />
  );
};

export default StaffSessionRow;
