import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useBackend} from '../../core/dependencies';
import type {Session} from '../../domain/booking/session';
import type {Scope} from '../../domain/schedule/calls';
import {fetchLaterSessions} from '../../services/schedule';
import {
  scopeOptions,
  THIS_ONE,
  type ScopeOption,
} from '../../utils/scopeWording';

export interface SeriesScope {
  options: ScopeOption[];
  chosen: ScopeOption;
  onChoose(scope: Scope): void;
}

/** How far along its weekly repeat a change to a session reaches. */
export function useSeriesScope(
  session: Session,
  timeZone: string,
): SeriesScope {
  const backend = useBackend();
  const [scope, onChoose] = useState<Scope>('one');
  const {data: later} = useQuery({
    queryKey: ['laterSessions', session.id],
    queryFn: () => fetchLaterSessions(backend, session),
    enabled: session.seriesId !== null,
  });
  const options = scopeOptions(session, later, timeZone);

  return {
    options,
    chosen: options.find(option => option.scope === scope) ?? THIS_ONE,
    onChoose,
  };
}
