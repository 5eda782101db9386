import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useBackend} from '../../core/dependencies';
import type {Session} from '../../domain/booking/session';
import type {Club} from '../../domain/clubs/club';
import {daysFrom, HOUR, type CalendarDate} from '../../domain/time';
import {liveTimetable, TIMETABLE_KEY} from '../../services/timetable';
import {liveQueryOptions, useLive} from '../data/useLive';

const REFETCH_WEEK_AFTER_MS = 12 * HOUR;

export function useTimetable(club: Club, date: CalendarDate) {
  return useLive(liveTimetable(useBackend(), club, date));
}

/** Fetches the week ahead once, so that each day opens at once and offline. */
export function usePrefetchWeek(club: Club, today: CalendarDate): void {
  const backend = useBackend();
  const client = useQueryClient();

  useEffect(() => {
    for (const date of daysFrom(today, 7)) {
      const day = liveQueryOptions(liveTimetable(backend, club, date));
      client.prefetchQuery({...day, staleTime: REFETCH_WEEK_AFTER_MS});
    }
  }, [backend, client, club, today]);
}

/** The sessions of every timetable day that is already on the phone. */
export function useSeenSessions(): Session[] {
  return useQueryClient()
    .getQueriesData<Session[]>({queryKey: [TIMETABLE_KEY]})
    .flatMap(([, sessions]) => sessions ?? []);
}
