import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../../core/dependencies';
import type {Coach} from '../../domain/schedule/calls';
import {call} from '../../services/firebase/call';
import type {LoadableList} from '../../utils/loadable';

export function useCoaches(clubId: string): LoadableList<Coach> {
  const backend = useBackend();
  return useQuery({
    queryKey: ['coaches', clubId],
    queryFn: () => call(backend, 'listCoaches', {clubId}),
  });
}
