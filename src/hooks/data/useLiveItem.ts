import {useQuery} from '@tanstack/react-query';
import type {Instant} from '../../domain/time';
import type {Live} from '../../services/firebase/live';
import type {Loadable} from '../../utils/loadable';
import {useListedCopy} from './useListedCopy';
import {liveQueryOptions, useLive} from './useLive';

/**
 * One live document, or its copy in a list whose key begins with `listKey`
 * while that is newer. So a tapped row opens at once, and offline too it opens
 * on what the row said.
 */
export function useLiveItem<Item extends {id: string}>(
  live: Live<Item | null>,
  listKey: string,
  itemId: string,
): Loadable<Item | null> & {confirmedAt: Instant} {
  const own = useLive(live);
  const {dataUpdatedAt} = useQuery({...liveQueryOptions(live), enabled: false});
  const listed = useListedCopy<Item>([listKey], ({id}) => id === itemId);

  return listed && listed.confirmedAt > dataUpdatedAt
    ? {...own, data: listed.item, confirmedAt: listed.confirmedAt}
    : {...own, confirmedAt: dataUpdatedAt};
}
