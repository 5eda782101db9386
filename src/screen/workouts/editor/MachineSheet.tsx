import {OptionSheet, Pending, Sheet} from '../../../components';
import type {Machine} from '../../../domain/machines/machine';
import {useHomeClub} from '../../../hooks/clubs/useClubs';
import {useClubMachines} from '../../../hooks/machines/useClubMachines';

interface MachineSheetProps {
  onPick(machine: Machine): void;
  onClose(): void;
}

const MachineSheet = ({onPick, onClose}: MachineSheetProps) => {
  const club = useHomeClub();
  const source = useClubMachines(club.id);
  const machines = source.data;
  const title = `Machines at ${club.name}`;

  if (!machines) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Pending source={source} />
      </Sheet>
    );
  }

  const pick = (machineId: string) => {
    const machine = machines.find(({id}) => id === machineId);
    if (machine) {
      onPick(machine);
    }
  };

  return (
    <OptionSheet
      title={title}
      options={machines.map(({id, name, qrCode}) => ({
        value: id,
        label: name,
        caption: qrCode,
      }))}
      chosen={[]}
      onChoose={pick}
      onClose={onClose}
    />
  );
};

export default MachineSheet;
