import {useBackend} from '../../core/dependencies';
import {liveHomeMachines} from '../../services/machines';
import {useHomeClub} from '../clubs/useClubs';
import {useLiveWhile} from '../data/useLive';

/** Gym floors often have no signal, so the machines are fetched beforehand. */
export function useSaveHomeMachines(): void {
  useLiveWhile(liveHomeMachines(useBackend(), useHomeClub().id), true);
}
