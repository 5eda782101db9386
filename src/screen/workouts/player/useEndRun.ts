import {useNavigation} from '@react-navigation/native';
import {showSuccess, useConfirm} from '../../../components';
import {useAccount} from '../../../core/account';
import {useWorkoutStore} from '../../../core/WorkoutStoreProvider';
import {logOfRun, nextExercise, type Run} from '../../../domain/workouts/run';
import {useLogActions} from '../../../hooks/workouts/useLogs';

/** The two ways to end a run. Going back is not one: the run waits to be resumed. */
export function useEndRun(run: Run) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {userId} = useAccount();
  const {runs} = useWorkoutStore();
  const {addLog} = useLogActions();

  const close = () => {
    navigation.goBack();
    runs.remove(run.id);
  };

  const finish = async () => {
    const sure =
      !nextExercise(run) ||
      (await confirm({
        title: 'Finish early?',
        message: 'Only the sets that you ticked go into your history.',
        confirmLabel: 'Yes, finish',
        cancelLabel: 'Keep going',
      }));
    if (sure) {
      addLog(logOfRun(run, userId));
      showSuccess('Session logged');
      close();
    }
  };

  const discard = async () => {
    const sure = await confirm({
      title: 'Discard this session?',
      message: 'Nothing will be logged. The workout itself stays.',
      confirmLabel: 'Yes, discard',
      cancelLabel: 'Keep going',
      destructive: true,
    });
    if (sure) {
      close();
    }
  };

  return {finish, discard};
}
