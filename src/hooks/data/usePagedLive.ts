import {hashKey} from '@tanstack/react-query';
import {useState} from 'react';
import type {Live} from '../../services/firebase/live';
import type {LoadableList} from '../../utils/loadable';
import {useLive} from './useLive';

const PAGE_SIZE = 20;

/** A live list that grows by a page as its end comes into view. */
export function usePagedLive<Item>(
  firstItems: (count: number) => Live<Item[]>,
  pageSize = PAGE_SIZE,
): LoadableList<Item> {
  const firstPage = firstItems(pageSize);
  const list = hashKey(firstPage.key);
  const [reached, setReached] = useState<{list: string; items: Item[]}>();
  const earlier = reached?.list === list ? reached.items : undefined;
  const count = (earlier?.length ?? 0) + pageSize;

  // Only the first page is kept on the phone.
  const page = useLive(
    earlier ? {...firstItems(count), save: undefined} : firstPage,
  );
  const {data} = page;

  return {
    ...page,
    data: data ?? earlier,
    loadMore:
      data?.length === count
        ? () => setReached({list, items: data})
        : undefined,
  };
}
