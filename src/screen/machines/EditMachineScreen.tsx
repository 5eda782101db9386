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
      title="Edit machine"
      submitLabel="Save machine"
      initial={machine}
      onSave={save}
      above={<LabelCard machine={machine} />}
      below={<RetirementCard machine={machine} />}
    />
  );
};

export default EditMachineScreen;
