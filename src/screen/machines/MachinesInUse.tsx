import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {Button, InlineError, ListFrame, SearchBox} from '../../components';
import type {Club} from '../../domain/clubs/club';
import {countOf, matchesSearch} from '../../domain/text';
import {useOnline} from '../../hooks/data/useOnline';
import {useClubMachines} from '../../hooks/machines/useClubMachines';
import {CATEGORY_NAMES} from '../../utils/machineWording';
import MachineRow from './MachineRow';
import {useShareLabels} from './useShareLabels';

const NO_MACHINES = {
  icon: 'dumbbell',
  title: 'No machines yet',
  hint: 'Add a machine to get its QR label.',
} as const;

const NO_MATCH = {
  icon: 'magnify',
  title: 'No machine matches',
  hint: 'Try another name or code.',
} as const;

export interface MachineListProps {
  club: Club;
  clubSelector: ReactNode;
  tabs: ReactNode;
}

const MachinesInUse = ({club, clubSelector, tabs}: MachineListProps) => {
  const navigation = useNavigation();
  const online = useOnline();
  const machines = useClubMachines(club.id);
  const [search, setSearch] = useState('');
  const found = machines.data?.filter(({name, qrCode, category}) =>
    matchesSearch(`${name} ${qrCode} ${CATEGORY_NAMES[category]}`, search),
  );
  const sharing = useShareLabels(club, found ?? []);

  return (
    <ListFrame
      title="Machines"
      trailing={clubSelector}
      offlineNote="Reconnect to change machines."
      above={
        <>
          {tabs}
          <SearchBox label="Name or code" value={search} onChange={setSearch} />
          <InlineError error={sharing.error} onRetry={sharing.mutate} />
        </>
      }
      heading={found?.length ? countOf(found.length, 'machine') : undefined}
      headingAction={{
        label: 'Share labels',
        onPress: sharing.mutate,
        disabled: sharing.isPending,
      }}
      source={{...machines, data: found}}
      empty={search === '' ? NO_MACHINES : NO_MATCH}
      renderItem={machine => <MachineRow machine={machine} />}
      footer={
        <Button
          label="New machine"
          icon="plus"
          disabled={!online}
          onPress={() => navigation.navigate('NewMachine', {clubId: club.id})}
        />
      }
    />
  );
};

export default MachinesInUse;
