import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {showSuccess} from '../../components';
import {newId} from '../../domain/ids';
import type {MachineDetails} from '../../domain/machines/machine';
import {useCall} from '../../hooks/data/useCall';
import MachineForm from './MachineForm';

const BLANK: MachineDetails = {
  name: '',
  category: 'strength',
  videoUrl: '',
  tips: [],
  safety: '',
};

const NewMachineScreen = ({route}: StaticScreenProps<{clubId: string}>) => {
  const {clubId} = route.params;
  const [requestId] = useState(newId);
  const add = useCall('addMachine');

  const save = async (details: MachineDetails) => {
    const {qrCode} = await add.mutateAsync({...details, clubId, requestId});
    showSuccess(`Added as ${qrCode}`);
  };

  return (
    <MachineForm
      title="New machine"
      submitLabel="Add machine"
      initial={BLANK}
      onSave={save}
    />
  );
};

export default NewMachineScreen;
