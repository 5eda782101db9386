import {useState} from 'react';
import {ClubSelector, Tabs} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import MachinesInUse from './MachinesInUse';
import RetiredMachines from './RetiredMachines';

const TABS = ['In use', 'Retired'] as const;

const ManageMachinesScreen = () => {
  const staffClub = useStaffClub();
  const [tab, setTab] = useState<(typeof TABS)[number]>('In use');
  const List = tab === 'In use' ? MachinesInUse : RetiredMachines;

  return (
    <List
      club={staffClub.club}
      clubSelector={<ClubSelector {...staffClub} />}
      tabs={<Tabs labels={TABS} selected={tab} onSelect={setTab} />}
    />
  );
};

export default ManageMachinesScreen;
