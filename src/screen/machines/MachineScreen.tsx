import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  Button,
  Card,
  EmptyState,
  PendingFrame,
  ScrollFrame,
} from '../../components';
import {useMachine} from '../../hooks/machines/useMachine';
import MachineFacts from './MachineFacts';
import MachineGuide from './MachineGuide';
import MachineVideo from './MachineVideo';

const MachineScreen = ({route}: StaticScreenProps<{machineId: string}>) => {
  const {machineId} = route.params;
  const navigation = useNavigation();
  const source = useMachine(machineId);
  const machine = source.data;

  if (machine === undefined) {
    return <PendingFrame title="Machine" source={source} />;
  }
  if (machine === null) {
    return (
      <ScrollFrame
        title="Machine"
        footer={
          <Button label="Try another code" onPress={navigation.goBack} />
        }>
        <Card>
          <EmptyState
            icon="qrcode-remove"
            title="Machine not found"
            hint={`No machine has the code ${machineId}. Check the label, or ask at the desk.`}
          />
        </Card>
      </ScrollFrame>
    );
  }
  if (machine.retired) {
    return (
      <ScrollFrame title={machine.name}>
        <Card>
          <EmptyState
            icon="archive-outline"
            title="No longer in use"
            hint="The club has retired this machine. Ask a coach what to use instead."
          />
        </Card>
        <MachineFacts machine={machine} />
      </ScrollFrame>
    );
  }

  const addToWorkout = () =>
    navigation.navigate('AddToWorkout', {machineId, machineName: machine.name});

  return (
    <ScrollFrame
      title={machine.name}
      footer={
        <Button label="Add to workout" icon="plus" onPress={addToWorkout} />
      }>
      {machine.videoUrl === '' ? (
        <Card>
          <EmptyState
            icon="video-outline"
            title="No video yet"
            hint="A coach will gladly show you this machine."
          />
        </Card>
      ) : (
        <MachineVideo url={machine.videoUrl} />
      )}
      <MachineFacts machine={machine} />
      <MachineGuide tips={machine.tips} safety={machine.safety} />
    </ScrollFrame>
  );
};

export default MachineScreen;
