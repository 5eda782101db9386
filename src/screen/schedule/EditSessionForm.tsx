import {Card, FormFrame, TextField} from '../../components';
import type {Session} from '../../domain/booking/session';
import {useClub} from '../../hooks/clubs/useClubs';
import {useSeriesScope} from '../../hooks/schedule/useSeriesScope';
import CancelSessionCard from './CancelSessionCard';
import RoomAndCoachCard from './RoomAndCoachCard';
import ScopeChoice from './ScopeChoice';
import StartFields from './StartFields';
import {useEditSessionForm} from './useEditSessionForm';

interface EditSessionFormProps {
  session: Session;
}

const EditSessionForm = ({session}: EditSessionFormProps) => {
  const {timeZone} = useClub(session.clubId);
  const series = useSeriesScope(session, timeZone);
  const form = useEditSessionForm(session, series.chosen.scope, timeZone);

  return (
    <FormFrame
      title="Edit session"
      form={form}
      submitLabel={series.chosen.saveLabel}>
      <Card title={session.className}>
        {series.options.length > 1 && <ScopeChoice series={series} />}
        <StartFields timeZone={timeZone} />
        <TextField
          name="durationMin"
          label="Duration (min)"
          inputMode="numeric"
        />
      </Card>
      <RoomAndCoachCard clubId={session.clubId} session={session} />
      <CancelSessionCard
        session={session}
        reach={series.chosen}
        timeZone={timeZone}
      />
    </FormFrame>
  );
};

export default EditSessionForm;
