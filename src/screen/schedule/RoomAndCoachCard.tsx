import {Card, InlineError, SelectField, TextField} from '../../components';
import type {Session} from '../../domain/booking/session';
import type {Coach} from '../../domain/schedule/calls';
import {useCoaches} from '../../hooks/schedule/useCoaches';

function capacityHint({bookedCount, waitlistCount}: Session): string {
  return waitlistCount > 0
    ? `${bookedCount} booked. Extra spots go to the ${waitlistCount} waiting.`
    : `${bookedCount} booked.`;
}

function ownCoach(session: Session | undefined): Coach[] {
  return session?.coachId && session.coachName
    ? [{id: session.coachId, name: session.coachName}]
    : [];
}

interface RoomAndCoachCardProps {
  clubId: string;
  /** Absent for a new session. */
  session?: Session;
}

const RoomAndCoachCard = ({clubId, session}: RoomAndCoachCardProps) => {
  const {
    data: coaches = ownCoach(session),
    error,
    refetch,
  } = useCoaches(clubId);

  return (
    <Card>
      <TextField name="room" label="Room" autoCapitalize="words" />
      <TextField
        name="capacity"
        label="Capacity"
        hint={session && capacityHint(session)}
        inputMode="numeric"
      />
      <SelectField
        name="coachId"
        label="Coach"
        options={[
          {value: '', label: 'No coach'},
          ...coaches.map(({id, name}) => ({value: id, label: name})),
        ]}
      />
      <InlineError error={error} onRetry={refetch} />
    </Card>
  );
};

export default RoomAndCoachCard;
