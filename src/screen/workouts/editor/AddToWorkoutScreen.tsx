import {type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {
  Card,
  FormFrame,
  InlineError,
  SelectField,
  showSuccess,
  TextField,
} from '../../../components';
import {newId} from '../../../domain/ids';
import {Refusal} from '../../../domain/refusal';
import {countOf} from '../../../domain/text';
import {
  addToWorkoutSchema,
  blankExercise,
  NEW_WORKOUT,
} from '../../../domain/workouts/form';
import {withExercise} from '../../../domain/workouts/workout';
import {useForm} from '../../../hooks/useForm';
import {
  useWorkoutActions,
  useWorkouts,
} from '../../../hooks/workouts/useWorkouts';
import AmountFields from './AmountFields';
import {useExerciseFields} from './useExerciseFields';

const AddToWorkoutScreen = ({
  route,
}: StaticScreenProps<{machineId: string; machineName: string}>) => {
  const {machineId, machineName} = route.params;
  const {data: workouts = [], error, refetch} = useWorkouts();
  const {saveWorkout} = useWorkoutActions();
  const [initialValues] = useState(() => ({
    workoutId: workouts[0]?.id ?? NEW_WORKOUT,
    newName: '',
    exercise: {...blankExercise(), machineId, name: machineName},
  }));

  const form = useForm({
    schema: addToWorkoutSchema,
    initialValues,
    async onSubmit({workoutId, newName, exercise}, close) {
      const plan =
        workoutId === NEW_WORKOUT
          ? {id: newId(), name: newName, notes: '', exercises: []}
          : workouts.find(({id}) => id === workoutId);
      if (!plan) {
        throw new Refusal('not-found', 'Choose a workout.', 'workoutId');
      }
      await saveWorkout(withExercise(plan, exercise));
      showSuccess(`Added to ${plan.name}`);
      close();
    },
  });
  const {inputProps} = useExerciseFields(
    form.values.exercise,
    exercise => form.setFieldValue('exercise', exercise),
    form.submitCount > 0,
  );

  const options = [
    {value: NEW_WORKOUT, label: 'A new workout'},
    ...workouts.map(({id, name, exercises}) => ({
      value: id,
      label: name,
      caption: countOf(exercises.length, 'exercise'),
    })),
  ];

  return (
    <FormFrame
      title="Add to workout"
      form={form}
      submitLabel="Add exercise"
      worksOffline>
      <Card>
        <InlineError error={error} onRetry={refetch} />
        <SelectField name="workoutId" label="Workout" options={options} />
        {form.values.workoutId === NEW_WORKOUT && (
          <TextField
            name="newName"
            label="Workout name"
            placeholder="Such as Leg day"
          />
        )}
      </Card>
      <Card title={machineName}>
        <AmountFields place={machineName} inputProps={inputProps} />
      </Card>
    </FormFrame>
  );
};

export default AddToWorkoutScreen;
