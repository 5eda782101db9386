import type {Machine} from '../../domain/machines/machine';
import type {LoadableList} from '../../utils/loadable';

export function useClubMachines(_clubId: string): LoadableList<Machine> {
  return {data: [], error: null, refetch: async () => {}};
}
