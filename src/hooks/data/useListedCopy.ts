import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import type {Instant} from '../../domain/time';

interface ListedCopy<Item> {
  item: Item;
  /** When the server last confirmed the list that holds it. */
  confirmedAt: Instant;
}

/** The newest copy of an item in the loaded lists whose keys begin with `listKey`. */
export function useListedCopy<Item>(
  listKey: QueryKey,
  isWanted: (item: Item) => boolean,
): ListedCopy<Item> | undefined {
  const client = useQueryClient();
  const [newest] = client
    .getQueriesData<Item[]>({queryKey: listKey})
    .flatMap(([key, items]) => {
      const item = items?.find(isWanted);
      const state = item && client.getQueryState(key);
      return state ? {item, confirmedAt: state.dataUpdatedAt} : [];
    })
    .sort((a, b) => b.confirmedAt - a.confirmedAt);
  return newest;
}
