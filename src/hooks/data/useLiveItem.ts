import {useQueryClient} from '@tanstack/react-query';
import type {Live} from '../../services/firebase/live';
import type {Loadable} from '../../utils/loadable';
import {useLive} from './useLive';

/**
 * One live document that starts from its copy in a list whose key begins with
 * `listKey`, so a tapped row opens at once.
 */
export function useLiveItem<Item extends {id: string}>(
  live: Live<Item | null>,
  listKey: string,
  itemId: string,
): Loadable<Item | null> {
  const client = useQueryClient();
  const item = useLive(live);
  if (item.data !== undefined) {
    return item;
  }
  const seenInList = client
    .getQueriesData<Item[]>({queryKey: [listKey]})
    .flatMap(([, items]) => items ?? [])
    .find(({id}) => id === itemId);
  return {...item, data: seenInList};
}
