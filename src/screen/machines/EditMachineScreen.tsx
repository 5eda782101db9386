import type {StaticScreenProps} from '@react-navigation/native';
import {showSuccess} from '../../components';
import type {Machine, MachineDetails} from '../../domain/machines/machine';
import {useCall} from '../../hooks/data/useCall';
import LabelCard from './LabelCard';
import MachineForm from './MachineForm';
import RetirementCard from './RetirementCard';

const EditMachineScreen = ({route}: StaticScreenProps<{machine: Machine}>) => {
  const {machine} = route.params;
  const edit = useCall('editMachine');

  const save = async (details: MachineDetails) => {
    await edit.mutateAsync({...details, machineId: machine.id});
    showSuccess('Machine saved');
  };

  return (
    <MachineForm
      title={`Edit ${machine.qrCode}`}
      submitLabel="Save changes"
      initial={machine}
      onSave={save}>
      <LabelCard machine={machine} />
      <RetirementCard machine={machine} />
    </MachineForm>
  );
};

export default EditMachineScreen;
