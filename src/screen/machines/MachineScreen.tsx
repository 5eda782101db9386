import type {StaticScreenProps} from '@react-navigation/native';
import {ScrollFrame} from '../../components';

const MachineScreen = (_props: StaticScreenProps<{machineId: string}>) => (
  <ScrollFrame title="Machine">{null}</ScrollFrame>
);

export default MachineScreen;
