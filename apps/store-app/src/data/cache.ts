import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/query-persist-client-core';
import { routes } from '@windoor/contract';

/** Android reads at most 2 MB a row, and a Chinese character takes three bytes. */
const MAX_STORED_CHARACTERS = 600_000;

/** What pricing and forms need without a connection, however long ago it was read. */
export const ESSENTIAL_READS = ['listSeries', 'listServices', 'listStaff'] as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A read that fails shows what is cached, or says why; it never waits unseen.
      networkMode: 'always',
      retry: false,
      gcTime: Infinity,
    },
  },
});

/** Reads again whatever is on screen, and marks the rest as out of date. */
export const refreshReads = () =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => isApiRead(queryKey) });

const isApiRead = ([name]: readonly unknown[]) => String(name) in routes;

function newestThatFit(client: PersistedClient): string {
  const rank = ({ queryKey, state }: PersistedClient['clientState']['queries'][number]) =>
    ESSENTIAL_READS.some((name) => name === queryKey[0]) ? Number.MAX_VALUE : state.dataUpdatedAt;
  let size = 0;
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(b) - rank(a))
    .filter((query) => (size += JSON.stringify(query).length) <= MAX_STORED_CHARACTERS)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Loads one user's cached reads and keeps storing them, until the result is called. */
export async function openCache(owner: string): Promise<() => void> {
  const options = {
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `reads:v1:${owner}`,
      serialize: newestThatFit,
    }),
  };
  queryClient.clear();
  // An unreadable cache is thrown away, and the app starts without it.
  await persistQueryClientRestore(options).catch(() => undefined);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        isApiRead(queryKey) && state.data !== undefined,
    },
  });
}
