import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useBackend} from '../../core/dependencies';
import type {Person} from '../../domain/desk/person';
import {call} from '../../services/firebase/call';
import type {LoadableList} from '../../utils/loadable';
import {useStaffClub} from '../clubs/useStaffClub';

const TYPING_PAUSE_MS = 250;

/** Asks the server once typing pauses, and again on return to the screen. */
export function usePeopleSearch(typed: string): LoadableList<Person> {
  const backend = useBackend();
  const clubId = useStaffClub().club.id;
  const search = typed.trim();
  const [pausedOn, setPausedOn] = useState(search);

  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return useQuery({
    queryKey: ['people', clubId, search],
    queryFn: () =>
      search ? call(backend, 'findPeople', {clubId, search}) : [],
    initialData: search ? undefined : [],
    enabled: useIsFocused() && search === pausedOn,
  });
}
