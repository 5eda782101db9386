import {
  Button,
  Card,
  InlineError,
  SideBySide,
  useConfirm,
} from '../../../components';
import {useWorkoutStore} from '../../../core/WorkoutStoreProvider';
import {Refusal} from '../../../domain/refusal';
import type {Edit} from '../../../domain/workouts/edits';

function whatFailed(edit: Edit): string {
  switch (edit.kind) {
    case 'saveWorkout':
      return `${edit.workout.name} couldn't be saved to your account. Your version is still on this phone.`;
    case 'deleteWorkout':
      return `${edit.workout.name} couldn't be deleted from your account.`;
    case 'addLog':
      return `Your ${edit.log.workoutName} session couldn't be saved to your account. It is still on this phone.`;
    case 'deleteLog':
      return `Your ${edit.log.workoutName} session couldn't be removed from your account.`;
  }
}

interface RefusedEditCardProps {
  edit: Edit;
}

const RefusedEditCard = ({edit}: RefusedEditCardProps) => {
  const confirm = useConfirm();
  const {queue} = useWorkoutStore();

  const discard = async () => {
    const sure = await confirm({
      title: 'Discard this change?',
      message: 'This phone goes back to what your account holds.',
      confirmLabel: 'Yes, discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      queue.remove(edit.id);
    }
  };

  return (
    <Card>
      <InlineError error={new Refusal('not-allowed', whatFailed(edit))} />
      <SideBySide>
        <Button label="Discard change" look="outlined" onPress={discard} />
        <Button
          label="Try again"
          onPress={() => queue.put({...edit, refused: false})}
        />
      </SideBySide>
    </Card>
  );
};

export default RefusedEditCard;
