/** One cache for each sign-in, saved on the device so that lists show offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { Failure } from '@/lib/failure';
import { useSession } from '@/store/session';

const STORAGE_KEY = 'saved-lists';
const SAVED_PAGES = 4;
/** Android reads at most 2 MB from one stored value. */
const MOST_CHARACTERS = 1_500_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 2_000, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // What someone may no longer see must not live on in the saved copy.
        const status = error instanceof Failure ? error.details.status : undefined;
        if (status === 403 || status === 404) query.setState({ data: undefined });
      },
    }),
  });
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) }
    : data;
}

/** The app cannot start offline without the user, and a draft cannot be read again. */
const rank = ({ queryKey: [first, second] }: { queryKey: QueryKey }): number =>
  Number(first === 'me' || second === 'draft');

/** The newest answers that fit. A failed refresh does not make the saved answer a failure. */
function serialize(saved: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = saved.clientState.queries
    .sort((a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const data = firstPages(query.state.data);
      const size = JSON.stringify(data).length;
      if (size > room) return [];
      room -= size;
      const state = {
        ...query.state,
        data,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      };
      return { ...query, state };
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

export function savingFor(signInId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // A delayed save must not bring back what signing out has just wiped.
    setItem: (key: string, value: string) =>
      useSession.getState().signInId === signInId ? AsyncStorage.setItem(key, value) : undefined,
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY, serialize, throttleTime: 500 }),
    buster: signInId,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.unsaved,
    },
  };
}

export const forgetSavedLists = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEY);
