import {useState} from 'react';
import {fieldErrors} from '../../../domain/fieldErrors';
import {
  exerciseSchema,
  type ExerciseValues,
} from '../../../domain/workouts/form';
import type {Amount} from '../amounts';

type Field = Amount | 'name';

export interface FieldInput {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Binds inputs to one exercise, with errors from that exercise alone. */
export function useExerciseFields(
  exercise: ExerciseValues,
  onChange: (exercise: ExerciseValues) => void,
  wasSubmitted: boolean,
) {
  const [visited, setVisited] = useState<Partial<Record<Field, true>>>({});
  const errors = fieldErrors(exerciseSchema, exercise);

  const inputProps = (field: Field): FieldInput => ({
    value: exercise[field],
    error: wasSubmitted || visited[field] ? errors[field] : undefined,
    onChangeText: text => onChange({...exercise, [field]: text}),
    onBlur: () => setVisited(others => ({...others, [field]: true})),
  });

  return {isValid: Object.keys(errors).length === 0, inputProps};
}
