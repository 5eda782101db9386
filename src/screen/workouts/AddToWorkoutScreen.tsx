import type {StaticScreenProps} from '@react-navigation/native';
import {ScrollFrame} from '../../components';

const AddToWorkoutScreen = (
  _props: StaticScreenProps<{machineId: string; machineName: string}>,
) => <ScrollFrame title="AddToWorkout">{null}</ScrollFrame>;

export default AddToWorkoutScreen;
