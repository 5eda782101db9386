import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Input, TextButton} from '../../../components';
import type {ExerciseValues} from '../../../domain/workouts/form';
import {space} from '../../../utils/spacing';
import MachineSheet from './MachineSheet';
import type {FieldInput} from './useExerciseFields';

interface ExerciseNameFieldProps {
  exercise: ExerciseValues;
  place: string;
  input: FieldInput;
  onChange(exercise: ExerciseValues): void;
}

/** A name that is typed, or taken from a machine that is then linked. */
const ExerciseNameField = ({
  exercise,
  place,
  input,
  onChange,
}: ExerciseNameFieldProps) => {
  const [picking, setPicking] = useState(false);
  const isLinked = exercise.machineId !== null;

  const action = isLinked ? (
    <TextButton
      label="Unlink"
      spokenLabel={`Unlink the machine, ${place}`}
      onPress={() => onChange({...exercise, machineId: null})}
    />
  ) : (
    <TextButton
      label="Machines"
      spokenLabel={`Pick from the machines, ${place}`}
      onPress={() => {
        Keyboard.dismiss();
        setPicking(true);
      }}
    />
  );

  return (
    <>
      <Input
        {...input}
        label="Name"
        aria-label={`Name, ${place}`}
        placeholder="Type or pick"
        hint={isLinked ? 'Linked to a machine and its video.' : undefined}
        trailing={<View style={styles.action}>{action}</View>}
      />
      {picking && (
        <MachineSheet
          onPick={({id, name}) => onChange({...exercise, machineId: id, name})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default ExerciseNameField;

const styles = StyleSheet.create({
  action: {marginRight: space.sm},
});
