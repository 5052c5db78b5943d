import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  DehydratedState,
  DehydrateOptions,
  InfiniteData,
  QueryClient,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DAY, SECOND } from '../../../domain/time';
import { storage, userKey } from '../storage/store';

/** Raising it discards old caches, which hold nothing that can't be read again. */
const CACHE_FORMAT = '1';

/** In characters. At three bytes each, that stays under Android's 2 MB for an entry. */
export const CACHE_BUDGET = 600_000;

const SAVE_DELAY = SECOND;

/** Also a timer's delay, which overflows past 24 days. */
export const OFFLINE_AGE = 20 * DAY;

/** The user's own things, which no amount of browsing may push out. */
const KEPT_FIRST: unknown[] = ['users', 'blocks', 'saved', 'conversations'];

/** What moderators see is never written to the phone. */
const UNSTORED_TOPIC = 'moderation';

/** After a restart, everything else shows at once and is then read again. */
const SLOW_TOPIC = 'guide';

type StoredQuery = DehydratedState['queries'][number];

export const firstPageOf = <Data>(data: Data): Data => {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? ({ pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } as Data)
    : data;
};

const rankOf = ({ queryKey }: StoredQuery): number =>
  Number(KEPT_FIRST.includes(queryKey[0]));

/** The most recent answers that fit the budget. */
export const withinBudget = (queries: StoredQuery[]): StoredQuery[] => {
  let room = CACHE_BUDGET;
  const kept: StoredQuery[] = [];
  for (const query of [...queries].sort(
    (a, b) =>
      rankOf(b) - rankOf(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  )) {
    const state = {
      ...query.state,
      data: firstPageOf(query.state.data),
      status: 'success',
      isInvalidated: query.queryKey[0] !== SLOW_TOPIC,
      error: null,
      fetchFailureReason: null,
    } as const;
    const stored = { ...query, state };
    const size = JSON.stringify(stored).length + 1;
    if (size <= room) {
      room -= size;
      kept.push(stored);
    }
  }
  return kept;
};

/** Fills the cache with a user's last answers, and stores new ones until it is stopped. */
export const persistCache = async (
  queryClient: QueryClient,
  userId: string | null,
): Promise<() => void> => {
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: userKey(userId, 'cache'),
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      // Writes are throttled, and a late one must not bring back a signed-out user's data.
      setItem: async (key, text) => stopped || storage.setItem(key, text),
    },
    serialize: (client: PersistedClient) =>
      JSON.stringify({
        ...client,
        clientState: {
          mutations: [],
          queries: withinBudget(client.clientState.queries),
        },
      }),
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };

  // An unreadable cache is discarded by the library, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: OFFLINE_AGE }).catch(
    () => {},
  );
  const dehydrateOptions: DehydrateOptions = {
    shouldDehydrateQuery: ({ state, queryKey }) =>
      state.data !== undefined && queryKey[0] !== UNSTORED_TOPIC,
  };

  // The library's own subscription would copy the whole cache inside the tap that changed it.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    timer = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions });
  };
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') {
      timer ??= setTimeout(save, SAVE_DELAY);
    }
  });
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
};
