import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../../core/dependencies';
import type {Person} from '../../domain/desk/person';
import {call} from '../../services/firebase/call';
import type {LoadableList} from '../../utils/loadable';

/** Asks again on return to the screen, which shows a role just changed. */
export function useTeam(clubId: string): LoadableList<Person> {
  const backend = useBackend();
  return useQuery({
    queryKey: ['team', clubId],
    queryFn: () => call(backend, 'listTeam', {clubId}),
    enabled: useIsFocused(),
  });
}
