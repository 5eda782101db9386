import {useIsFocused} from '@react-navigation/native';
import {
  hashKey,
  queryOptions,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Instant} from '../../domain/time';
import {firstValue, type Live} from '../../services/firebase/live';
import type {Loadable} from '../../utils/loadable';

export function liveQueryOptions<Value>({key, watch, save}: Live<Value>) {
  return queryOptions({
    queryKey: key,
    queryFn: ({signal}) => firstValue(watch, signal),
    meta: {save},
  });
}

/** The query holds the data and any error; a listener keeps it up to date. */
export function useLiveWhile<Value>(
  live: Live<Value>,
  active: boolean,
): Loadable<Value> {
  const client = useQueryClient();
  const query = useQuery({
    ...liveQueryOptions(live),
    enabled: active,
  });
  const {data, error, refetch} = query;

  // A listener outlasts a fetch that timed out, since the signal may return.
  // Only its own error ends it, and then the next good fetch starts another.
  const [endedAt, setEndedAt] = useState<Instant | null>(null);
  const listening =
    active && (endedAt === null || query.dataUpdatedAt > endedAt);
  const keyHash = hashKey(live.key);

  const listen = useEffectEvent(() =>
    live.watch(
      value => client.setQueryData(live.key, value),
      () => {
        setEndedAt(Date.now());
        // If the error lasts, fetching meets it too, and shows it.
        refetch({cancelRefetch: false});
      },
    ),
  );
  useEffect(
    () => (listening ? listen() : undefined),
    [listening, keyHash, endedAt],
  );

  return {data, error, refetch};
}

/** Live data for a screen. It listens only while the screen is in view. */
export function useLive<Value>(live: Live<Value>): Loadable<Value> {
  return useLiveWhile(live, useIsFocused());
}
