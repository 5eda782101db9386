import {useNavigation} from '@react-navigation/native';
import {Card, EmptyState, Ordinal, Row, Rows} from '../../../components';
import {countOf} from '../../../domain/text';
import type {Workout} from '../../../domain/workouts/workout';
import {useQueuedEdits} from '../../../hooks/workouts/useStored';
import {exerciseSummary} from '../../../utils/workoutWording';
import {syncStatus} from '../sync/syncStatus';
import WatchButton from '../WatchButton';

interface ExercisesCardProps {
  workout: Workout;
}

const ExercisesCard = ({workout: {id, exercises}}: ExercisesCardProps) => {
  const navigation = useNavigation();
  const edits = useQueuedEdits();

  return (
    <Card
      title={countOf(exercises.length, 'exercise')}
      action={{
        label: 'Edit',
        spokenLabel: 'Edit workout',
        onPress: () => navigation.navigate('EditWorkout', {workoutId: id}),
      }}>
      {exercises.length === 0 ? (
        <EmptyState
          icon="dumbbell"
          title="Nothing planned yet"
          hint="Tap Edit to add exercises, or scan a machine."
        />
      ) : (
        <Rows
          items={exercises}
          renderItem={(exercise, index) => (
            <Row
              leading={<Ordinal index={index} />}
              title={exercise.name}
              caption={exerciseSummary(exercise)}
              action={<WatchButton exercise={exercise} />}
            />
          )}
        />
      )}
      {syncStatus(edits, id)}
    </Card>
  );
};

export default ExercisesCard;
