import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {Button, Tag} from '../../../components';
import {
  blankExercise,
  type ExerciseValues,
  type WorkoutValues,
} from '../../../domain/workouts/form';
import {
  TOO_MANY_EXERCISES,
  WORKOUT_LIMITS,
} from '../../../domain/workouts/workout';
import ExerciseCard from './ExerciseCard';

const ExerciseCards = () => {
  const {values, submitCount, setValues} = useFormikContext<WorkoutValues>();
  const count = values.exercises.length;
  const wasSubmitted = submitCount > 0;

  // These keep their identity, so that a keystroke redraws only its own card.
  const actions = useMemo(() => {
    // Each card checks itself, so the whole form is checked only after a save.
    const update = (change: (all: ExerciseValues[]) => ExerciseValues[]) =>
      setValues(
        form => ({...form, exercises: change(form.exercises)}),
        wasSubmitted,
      );
    return {
      add: () => update(all => [...all, blankExercise()]),
      change: (changed: ExerciseValues) =>
        update(all => all.map(one => (one.id === changed.id ? changed : one))),
      remove: ({id}: ExerciseValues) =>
        update(all => all.filter(one => one.id !== id)),
      move: (moved: ExerciseValues, to: number) =>
        update(all => {
          const others = all.filter(one => one.id !== moved.id);
          return [...others.slice(0, to), moved, ...others.slice(to)];
        }),
    };
  }, [setValues, wasSubmitted]);

  return (
    <>
      {values.exercises.map((exercise, index) => (
        <ExerciseCard
          key={exercise.id}
          exercise={exercise}
          index={index}
          isLast={index === count - 1}
          submitCount={submitCount}
          onChange={actions.change}
          onMove={actions.move}
          onRemove={actions.remove}
        />
      ))}
      {count < WORKOUT_LIMITS.exercises ? (
        <Button
          label="Add exercise"
          icon="plus"
          look="outlined"
          onPress={actions.add}
        />
      ) : (
        <Tag label={TOO_MANY_EXERCISES} />
      )}
    </>
  );
};

export default ExerciseCards;
