import {ListFrame} from '../../components';
import {useRetiredMachines} from '../../hooks/machines/useClubMachines';
import MachineRow from './MachineRow';
import type {MachineListProps} from './MachinesInUse';

const RetiredMachines = ({club, clubSelector, tabs}: MachineListProps) => {
  const machines = useRetiredMachines(club.id);
  return (
    <ListFrame
      title="Machines"
      trailing={clubSelector}
      above={tabs}
      heading="Retired machines"
      source={machines}
      empty={{
        icon: 'archive-outline',
        title: 'Nothing retired',
        hint: 'A machine that you retire waits here, and can be brought back.',
      }}
      renderItem={machine => <MachineRow machine={machine} />}
    />
  );
};

export default RetiredMachines;
