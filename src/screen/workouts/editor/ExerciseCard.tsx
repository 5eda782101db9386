import {memo, useEffect, useState} from 'react';
import {IconButton, Ordinal, TextButton} from '../../../components';
import {
  exerciseSchema,
  type ExerciseValues,
} from '../../../domain/workouts/form';
import {exerciseSummary} from '../../../utils/workoutWording';
import FoldingCard from '../FoldingCard';
import AmountFields from './AmountFields';
import ExerciseNameField from './ExerciseNameField';
import {useExerciseFields} from './useExerciseFields';

interface ExerciseCardProps {
  exercise: ExerciseValues;
  index: number;
  isLast: boolean;
  submitCount: number;
  onChange(exercise: ExerciseValues): void;
  onMove(exercise: ExerciseValues, to: number): void;
  onRemove(exercise: ExerciseValues): void;
}

const ExerciseCard = ({
  exercise,
  index,
  isLast,
  submitCount,
  onChange,
  onMove,
  onRemove,
}: ExerciseCardProps) => {
  const {isValid, inputProps} = useExerciseFields(
    exercise,
    onChange,
    submitCount > 0,
  );
  const [open, setOpen] = useState(!isValid);
  const place = `exercise ${index + 1}`;
  const title = exercise.name.trim() || `Exercise ${index + 1}`;
  const summary = isValid
    ? exerciseSummary(exerciseSchema.cast(exercise))
    : 'Not complete yet';

  // A save that this exercise blocks has to show the field at fault.
  useEffect(() => {
    if (!isValid) {
      setOpen(true);
    }
  }, [isValid, submitCount]);

  return (
    <FoldingCard
      leading={<Ordinal index={index} />}
      title={title}
      caption={open ? undefined : summary}
      open={open}
      onToggle={() => setOpen(!open)}
      actions={
        <>
          <IconButton
            icon="arrow-up"
            label={`Move ${title} up`}
            tone={index === 0 ? 'outline' : 'primary'}
            disabled={index === 0}
            onPress={() => onMove(exercise, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${title} down`}
            tone={isLast ? 'outline' : 'primary'}
            disabled={isLast}
            onPress={() => onMove(exercise, index + 1)}
          />
        </>
      }>
      <ExerciseNameField
        exercise={exercise}
        place={place}
        input={inputProps('name')}
        onChange={onChange}
      />
      <AmountFields place={place} inputProps={inputProps} />
      <TextButton
        label="Remove exercise"
        spokenLabel={`Remove ${title}`}
        tone="error"
        onPress={() => onRemove(exercise)}
      />
    </FoldingCard>
  );
};

// It reads nothing from Formik's context, which changes on every keystroke.
export default memo(ExerciseCard);
