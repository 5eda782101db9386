import {useBackend} from '../../core/dependencies';
import type {Session} from '../../domain/booking/session';
import {startOfHour} from '../../domain/time';
import {liveSessionsEndingAfter} from '../../services/desk';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {useNow} from '../useNow';

const NOT_STARTED_SHOWN = 2;

/** A club's classes under way, then the next ones to start. */
export function useNextSessions(clubId: string): LoadableList<Session> {
  const now = useNow();
  // A desk leaves the console open all day, so the query moves on each hour.
  const source = useLive(
    liveSessionsEndingAfter(useBackend(), clubId, startOfHour(now)),
  );
  const sessions = source.data
    ?.filter(({endsAt}) => endsAt > now)
    .sort((a, b) => a.startsAt - b.startsAt);
  const underWay = sessions?.filter(({startsAt}) => startsAt <= now) ?? [];

  return {
    ...source,
    data: sessions?.slice(0, underWay.length + NOT_STARTED_SHOWN),
  };
}
