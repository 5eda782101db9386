import {useBackend} from '../../core/dependencies';
import type {Session} from '../../domain/booking/session';
import {liveSession} from '../../services/timetable';
import type {Loadable} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {useSeenSessions} from './useTimetable';

/** Starts from the timetable's copy, so a tapped row opens at once. */
export function useSession(sessionId: string): Loadable<Session | null> {
  const seen = useSeenSessions().find(({id}) => id === sessionId);
  const session = useLive(liveSession(useBackend(), sessionId));
  return session.data === undefined ? {...session, data: seen} : session;
}
