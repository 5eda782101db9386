import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useBackend} from '../../core/dependencies';
import type {Session} from '../../domain/booking/session';
import {liveSession, TIMETABLE_KEY} from '../../services/timetable';
import type {Loadable} from '../../utils/loadable';
import {useLive} from '../data/useLive';

function seenInTimetable(
  client: QueryClient,
  sessionId: string,
): Session | undefined {
  return client
    .getQueriesData<Session[]>({queryKey: [TIMETABLE_KEY]})
    .flatMap(([, sessions]) => sessions ?? [])
    .find(({id}) => id === sessionId);
}

/** Starts from the timetable's copy, so a tapped row opens at once. */
export function useSession(sessionId: string): Loadable<Session | null> {
  const client = useQueryClient();
  const session = useLive(liveSession(useBackend(), sessionId));
  return session.data === undefined
    ? {...session, data: seenInTimetable(client, sessionId)}
    : session;
}
