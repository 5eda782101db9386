import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {Card, FormFrame, SelectField, showSuccess} from '../../components';
import type {Club} from '../../domain/clubs/club';
import {newId} from '../../domain/ids';
import {sessionPlanSchema} from '../../domain/schedule/calls';
import type {ClassType} from '../../domain/schedule/classType';
import {datesOf} from '../../domain/schedule/plan';
import {countOf} from '../../domain/text';
import type {CalendarDate} from '../../domain/time';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import RepeatFields from './RepeatFields';
import RoomAndCoachCard from './RoomAndCoachCard';
import StartFields from './StartFields';
import {useSaveAfterClashCheck} from './useSaveAfterClashCheck';

interface NewSessionFormProps {
  club: Club;
  classes: ClassType[];
  date: CalendarDate;
}

const NewSessionForm = ({club, classes, date}: NewSessionFormProps) => {
  const creating = useCall('createSessions');
  const saveAfterClashCheck = useSaveAfterClashCheck(club.timeZone);
  const [id] = useState(newId);
  const form = useForm({
    schema: sessionPlanSchema,
    initialValues: {
      classTypeId: '',
      date,
      time: null,
      weekdays: [],
      until: null,
      room: '',
      capacity: '',
      coachId: '',
    },
    onSubmit: async (plan, close) => {
      const saved = await saveAfterClashCheck(allowClashes =>
        creating.mutateAsync({...plan, id, clubId: club.id, allowClashes}),
      );
      if (saved) {
        const dates = datesOf(plan);
        showSuccess(`${countOf(dates.length, 'session')} added`);
        close(
          CommonActions.navigate(
            'Sessions',
            {date: dates[0] ?? plan.date},
            {pop: true},
          ),
        );
      }
    },
  });
  const count = datesOf(form.values).length;

  return (
    <FormFrame
      title="New session"
      form={form}
      submitLabel={count > 1 ? `Add ${count} sessions` : 'Add session'}>
      <Card title={`At ${club.name}`}>
        <SelectField
          name="classTypeId"
          label="Class"
          options={classes.map(classType => ({
            value: classType.id,
            label: classType.name,
            caption: `${classType.durationMin} min`,
          }))}
        />
        <StartFields timeZone={club.timeZone} />
        <RepeatFields from={form.values.date} timeZone={club.timeZone} />
      </Card>
      <RoomAndCoachCard clubId={club.id} />
    </FormFrame>
  );
};

export default NewSessionForm;
