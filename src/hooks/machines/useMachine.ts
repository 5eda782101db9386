import {useIsFocused} from '@react-navigation/native';
import {useBackend} from '../../core/dependencies';
import type {Machine} from '../../domain/machines/machine';
import {liveMachine} from '../../services/machines';
import type {Loadable} from '../../utils/loadable';
import {useHomeClub} from '../clubs/useClubs';
import {useLiveWhile} from '../data/useLive';
import {useClubMachines} from './useClubMachines';

/**
 * A machine of the home club is already on the phone. Any other is asked for,
 * so null always means that the server knows no such machine.
 */
export function useMachine(machineId: string): Loadable<Machine | null> {
  const focused = useIsFocused();
  const homeMachines = useClubMachines(useHomeClub().id);
  const saved = homeMachines.data?.find(({id}) => id === machineId);
  const fetched = useLiveWhile(
    liveMachine(useBackend(), machineId),
    focused && !saved,
  );
  return saved ? {...homeMachines, data: saved} : fetched;
}
