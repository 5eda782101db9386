import {useMemo} from 'react';
import {useBackend} from '../../core/dependencies';
import type {Club} from '../../domain/clubs/club';
import {
  insightsOf,
  lastFourWeeks,
  type Insights,
} from '../../domain/insights/insights';
import {dateAt} from '../../domain/time';
import {liveHeldSessions} from '../../services/insights';
import type {Loadable} from '../../utils/loadable';
import {useLive} from '../data/useLive';
import {useNow} from '../useNow';

export function useInsights({id, timeZone}: Club): Loadable<Insights> {
  const period = lastFourWeeks(dateAt(useNow(), timeZone), timeZone);
  const held = useLive(liveHeldSessions(useBackend(), id, period));
  const data = useMemo(
    () => held.data && insightsOf(held.data, timeZone),
    [held.data, timeZone],
  );
  return {...held, data};
}
