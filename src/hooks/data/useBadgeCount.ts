import {MOST_ON_BADGE} from '../../services/firebase/counts';
import type {Live} from '../../services/firebase/live';
import {useLive} from './useLive';

/** How many items a live list has, as far as a badge shows it. */
export function useBadgeCount<Item>(
  firstItems: (count: number) => Live<Item[]>,
): number {
  return useLive(firstItems(MOST_ON_BADGE)).data?.length ?? 0;
}
