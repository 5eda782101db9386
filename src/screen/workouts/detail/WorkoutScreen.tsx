import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  Card,
  IconButton,
  PendingFrame,
  ScrollFrame,
  showSuccess,
  Text,
  useConfirm,
} from '../../../components';
import {useRecentLogs} from '../../../hooks/workouts/useLogs';
import {
  useWorkout,
  useWorkoutActions,
} from '../../../hooks/workouts/useWorkouts';
import {SYNCS_LATER} from '../../../utils/workoutWording';
import SyncProblems from '../sync/SyncProblems';
import ExercisesCard from './ExercisesCard';
import RecentLogsCard from './RecentLogsCard';
import WorkoutFooter from './WorkoutFooter';

const WorkoutScreen = ({route}: StaticScreenProps<{workoutId: string}>) => {
  const {workoutId} = route.params;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const source = useWorkout(workoutId);
  const logs = useRecentLogs(workoutId);
  const {deleteWorkout} = useWorkoutActions();
  const workout = source.data;

  if (!workout) {
    return <PendingFrame title="Workout" source={source} />;
  }

  const remove = async () => {
    const sure = await confirm({
      title: `Delete ${workout.name}?`,
      message: 'The sessions that you logged stay in your history.',
      confirmLabel: 'Yes, delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      navigation.goBack();
      deleteWorkout(workout);
      showSuccess('Workout deleted');
    }
  };

  return (
    <ScrollFrame
      title={workout.name}
      offlineNote={SYNCS_LATER}
      onRefresh={() => Promise.all([source.refetch(), logs.refetch()])}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label="Delete workout"
          tone="onHero"
          onPress={remove}
        />
      }
      footer={<WorkoutFooter workout={workout} recentLogs={logs.data ?? []} />}>
      <SyncProblems workoutId={workoutId} />
      <ExercisesCard workout={workout} />
      {workout.notes !== '' && (
        <Card title="Notes">
          <Text tone="muted">{workout.notes}</Text>
        </Card>
      )}
      <RecentLogsCard logs={logs} />
    </ScrollFrame>
  );
};

export default WorkoutScreen;
