import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query} from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type {Instant} from '../../domain/time';
import type {AccountStorage} from './accountStorage';

/** How long the phone keeps its copy of a query's data. */
export type SavePolicy = 'always' | {until: Instant};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {save?: SavePolicy};
  }
}

/** A copy in another format is dropped and fetched again. */
const FORMAT = '1';

function isSaved({meta, state}: Pick<Query, 'meta' | 'state'>): boolean {
  const save = meta?.save;
  if (!save || state.data === undefined) {
    return false;
  }
  return save === 'always' || save.until > Date.now();
}

/** An unreadable copy counts as none: the server has it all. */
function parseOrNothing(json: string) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function savedQueryOptions(
  storage: AccountStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      retry: removeOldestQuery,
      deserialize: parseOrNothing,
    }),
    buster: FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: isSaved,
      shouldDehydrateMutation: () => false,
    },
  };
}
