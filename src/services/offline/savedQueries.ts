import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query} from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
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

const KEY = 'queries';

/** A copy in another format is dropped and fetched again. */
const FORMAT = '1';

function isSaved({meta, state}: Pick<Query, 'meta' | 'state'>): boolean {
  const save = meta?.save;
  if (!save || state.data === undefined) {
    return false;
  }
  return save === 'always' || save.until > Date.now();
}

/** Only the data is worth keeping: a failed refresh is old news after a restart. */
function withoutErrors({clientState, ...client}: PersistedClient) {
  const queries = clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return {...client, clientState: {...clientState, queries}};
}

/** An unreadable copy counts as none: the server has it all. */
function parseOrNothing(json: string) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function removeSavedQueries(storage: AccountStorage): Promise<void> {
  return storage.removeItem(KEY);
}

export function savedQueryOptions(
  storage: AccountStorage,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        ...storage,
        // Saves lag by up to a second, so one could undo a sign-out's clearing.
        setItem: (key, json) => isSignedIn() && storage.setItem(key, json),
      },
      key: KEY,
      retry: removeOldestQuery,
      serialize: client => JSON.stringify(withoutErrors(client)),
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
