import {type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {
  Card,
  DateTimeField,
  FormFrame,
  showSuccess,
  SideBySide,
  TextField,
} from '../../components';
import {slotRunSchema} from '../../domain/assessments/calls';
import {lastDayToPublish} from '../../domain/assessments/slotRun';
import {newId} from '../../domain/ids';
import {countOf} from '../../domain/text';
import {dateAt, formatDate, type CalendarDate} from '../../domain/time';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import {useNow} from '../../hooks/useNow';
import RunPreviewCard from './RunPreviewCard';

const PublishSlotsScreen = ({
  route,
}: StaticScreenProps<{date: CalendarDate}>) => {
  const {club} = useStaffClub();
  const publishing = useCall('publishSlots');
  const [runId] = useState(() => newId());
  const today = dateAt(useNow(), club.timeZone);
  const lastDay = lastDayToPublish(today);
  const {date} = route.params;

  const form = useForm({
    schema: slotRunSchema,
    initialValues: {
      runId,
      date: date >= today && date <= lastDay ? date : null,
      time: null,
      durationMin: '30',
      breakMin: '0',
      count: '4',
    },
    onSubmit: async (run, close) => {
      await publishing.mutateAsync(run);
      showSuccess(
        `${countOf(run.count, 'slot')} published for ${formatDate(run.date, 'ddd D MMM')}`,
      );
      close();
    },
  });

  return (
    <FormFrame title="Publish slots" form={form} submitLabel="Publish">
      <Card title="When you are free">
        <SideBySide>
          <DateTimeField
            name="date"
            label="Date"
            mode="date"
            startAt={today}
            min={today}
            max={lastDay}
          />
          <DateTimeField
            name="time"
            label="First slot at"
            mode="time"
            startAt="09:00"
          />
        </SideBySide>
        <SideBySide>
          <TextField
            name="durationMin"
            label="Duration (min)"
            inputMode="numeric"
          />
          <TextField name="breakMin" label="Break (min)" inputMode="numeric" />
        </SideBySide>
        <TextField name="count" label="Number of slots" inputMode="numeric" />
      </Card>
      {slotRunSchema.isValidSync(form.values) && (
        <RunPreviewCard run={slotRunSchema.cast(form.values)} club={club} />
      )}
    </FormFrame>
  );
};

export default PublishSlotsScreen;
