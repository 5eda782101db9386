import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components';
import type {Machine} from '../../domain/machines/machine';
import {joinFacts} from '../../utils/joinFacts';
import {CATEGORY_NAMES} from '../../utils/machineWording';
import CategoryIcon from './CategoryIcon';

interface MachineRowProps {
  machine: Machine;
}

const MachineRow = ({machine}: MachineRowProps) => {
  const navigation = useNavigation();
  return (
    <Row
      leading={<CategoryIcon category={machine.category} />}
      title={machine.name}
      caption={joinFacts(
        machine.qrCode,
        CATEGORY_NAMES[machine.category],
        machine.videoUrl === '' && 'No video',
      )}
      onPress={() => navigation.navigate('EditMachine', {machine})}
    />
  );
};

export default MachineRow;
