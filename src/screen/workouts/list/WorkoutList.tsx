import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button, ListFrame, Row, Text} from '../../../components';
import {countOf} from '../../../domain/text';
import {formatInstant} from '../../../domain/time';
import {NEW_WORKOUT} from '../../../domain/workouts/form';
import type {WorkoutLog} from '../../../domain/workouts/log';
import {
  TOO_MANY_WORKOUTS,
  WORKOUT_LIMITS,
  type Workout,
} from '../../../domain/workouts/workout';
import {useHomeClub} from '../../../hooks/clubs/useClubs';
import {useQueuedEdits} from '../../../hooks/workouts/useStored';
import {useWorkouts} from '../../../hooks/workouts/useWorkouts';
import {joinFacts} from '../../../utils/joinFacts';
import {SYNCS_LATER} from '../../../utils/workoutWording';
import {syncStatus} from '../sync/syncStatus';
import UnfinishedCard from './UnfinishedCard';

interface WorkoutListProps {
  above: ReactNode;
  /** Newest first. */
  recentLogs: WorkoutLog[];
}

const WorkoutList = ({above, recentLogs}: WorkoutListProps) => {
  const navigation = useNavigation();
  const {timeZone} = useHomeClub();
  const workouts = useWorkouts();
  const edits = useQueuedEdits();
  const count = workouts.data?.length ?? 0;
  const isFull = count >= WORKOUT_LIMITS.workouts;

  const renderWorkout = ({id, name, exercises}: Workout) => {
    const last = recentLogs.find(log => log.workoutId === id);
    return (
      <Row
        title={name}
        caption={joinFacts(
          countOf(exercises.length, 'exercise'),
          last && `last done ${formatInstant(last.doneAt, timeZone, 'D MMM')}`,
        )}
        status={syncStatus(edits, id)}
        onPress={() => navigation.navigate('Workout', {workoutId: id})}
      />
    );
  };

  const footer = (
    <>
      {isFull && (
        <Text variant="caption" tone="muted" centered>
          {TOO_MANY_WORKOUTS}
        </Text>
      )}
      <Button
        label="New workout"
        icon="plus"
        disabled={isFull}
        onPress={() =>
          navigation.navigate('EditWorkout', {workoutId: NEW_WORKOUT})
        }
      />
    </>
  );

  return (
    <ListFrame
      title="Workouts"
      offlineNote={SYNCS_LATER}
      above={
        <>
          {above}
          <UnfinishedCard />
        </>
      }
      heading={count > 0 ? countOf(count, 'workout') : undefined}
      source={workouts}
      empty={{
        icon: 'dumbbell',
        title: 'Create your first workout',
        hint: 'Tap New workout, or scan a machine to add it.',
      }}
      renderItem={renderWorkout}
      footer={footer}
    />
  );
};

export default WorkoutList;
