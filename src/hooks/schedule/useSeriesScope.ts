import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useBackend} from '../../core/dependencies';
import type {Session} from '../../domain/booking/session';
import type {Scope} from '../../domain/schedule/calls';
import {countOf} from '../../domain/text';
import {countLaterSessions} from '../../services/schedule';

export interface SeriesScope {
  scope: Scope;
  onChoose(scope: Scope): void;
  /** False for a single session, and for the last of a weekly repeat. */
  hasChoice: boolean;
  /** "3 later sessions", or "all later sessions" until they are counted. */
  laterText: string;
}

/** How far along its weekly repeat a change to a session reaches. */
export function useSeriesScope(session: Session): SeriesScope {
  const backend = useBackend();
  const [chosen, onChoose] = useState<Scope>('one');
  const repeats = session.seriesId !== null;
  const {data: count} = useQuery({
    queryKey: ['laterSessions', session.id],
    queryFn: () => countLaterSessions(backend, session),
    enabled: repeats,
  });
  const hasChoice = repeats && count !== 0;

  return {
    scope: hasChoice ? chosen : 'one',
    onChoose,
    hasChoice,
    laterText:
      count === undefined
        ? 'all later sessions'
        : countOf(count, 'later session'),
  };
}
