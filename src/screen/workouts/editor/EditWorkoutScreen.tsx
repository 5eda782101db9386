import {StackActions, type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {
  Card,
  FormFrame,
  showSuccess,
  Tag,
  TextField,
  useConfirm,
  type Question,
} from '../../../components';
import {
  blankWorkout,
  workoutSchema,
  workoutValues,
} from '../../../domain/workouts/form';
import {useForm} from '../../../hooks/useForm';
import {useDraft} from '../../../hooks/workouts/useDraft';
import {
  useWorkout,
  useWorkoutActions,
} from '../../../hooks/workouts/useWorkouts';
import StorageWarning from '../sync/StorageWarning';
import ExerciseCards from './ExerciseCards';

const REPLACE_NEWER: Question = {
  title: 'Replace the newer version?',
  message:
    'This workout has changed since you began editing, and saving replaces those changes. To keep them instead, go back and discard this edit.',
  confirmLabel: 'Replace it',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Give it NEW_WORKOUT as the id to create one. */
const EditWorkoutScreen = ({route}: StaticScreenProps<{workoutId: string}>) => {
  const {workoutId} = route.params;
  const confirm = useConfirm();
  const saved = useWorkout(workoutId).data ?? null;
  const {saveWorkout} = useWorkoutActions();
  const [initialValues] = useState(() =>
    saved ? workoutValues(saved) : blankWorkout(),
  );

  const form = useForm({
    schema: workoutSchema,
    initialValues,
    async onSubmit(plan, close) {
      if (draft.isOutdated && !(await confirm(REPLACE_NEWER))) {
        return;
      }
      await saveWorkout(plan);
      draft.drop();
      showSuccess('Workout saved');
      close(StackActions.popTo('Workout', {workoutId: plan.id}));
    },
  });
  const draft = useDraft(workoutId, saved, form);

  return (
    <FormFrame
      title={saved ? 'Edit workout' : 'New workout'}
      form={form}
      submitLabel="Save workout"
      worksOffline
      onDiscard={draft.drop}>
      <StorageWarning />
      <Card>
        {draft.wasRestored && (
          <Tag label="Your unsaved draft is back" tone="primary" />
        )}
        <TextField
          name="name"
          label="Workout name"
          placeholder="Such as Leg day"
        />
      </Card>
      <ExerciseCards />
      <Card>
        <TextField name="notes" label="Notes (optional)" multiline />
      </Card>
    </FormFrame>
  );
};

export default EditWorkoutScreen;
