import {useNavigation} from '@react-navigation/native';
import {Card, Row, Rows, Tag} from '../../../components';
import {countOf} from '../../../domain/text';
import {useDrafts, useRuns} from '../../../hooks/workouts/useStored';
import {progressText} from '../../../utils/workoutWording';

/** The way back into a workout that is under way, or an edit that was cut off. */
const UnfinishedCard = () => {
  const navigation = useNavigation();
  const runs = useRuns().map(run => ({
    id: run.id,
    title: run.workoutName,
    caption: progressText(run.exercises.flatMap(({sets}) => sets)),
    status: <Tag label="In progress" tone="success" />,
    onPress: () => navigation.navigate('WorkoutPlayer', {runId: run.id}),
  }));
  const drafts = useDrafts().map(({id, values}) => ({
    id,
    title: values.name.trim() || 'Unnamed workout',
    caption: `${countOf(values.exercises.length, 'exercise')}, not saved yet`,
    status: <Tag label="Draft" tone="primary" />,
    onPress: () => navigation.navigate('EditWorkout', {workoutId: id}),
  }));
  const unfinished = [...runs, ...drafts];

  return (
    unfinished.length > 0 && (
      <Card title="Pick up where you left off">
        <Rows
          items={unfinished}
          renderItem={({id, ...row}) => <Row {...row} />}
        />
      </Card>
    )
  );
};

export default UnfinishedCard;
