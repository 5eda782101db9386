import {useIsFocused} from '@react-navigation/native';
import {type QueryKey, useQuery} from '@tanstack/react-query';
import {DAY, type Instant} from '../../domain/time';

/** Asked again on return to the screen, and kept on the phone until its month is over. */
export function useMonthCount(
  queryKey: QueryKey,
  monthStart: Instant,
  count: () => Promise<number>,
) {
  return useQuery({
    queryKey,
    queryFn: count,
    enabled: useIsFocused(),
    meta: {save: {until: monthStart + 32 * DAY}},
  });
}
