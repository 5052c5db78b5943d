import {
  hashKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { Refusal } from '../../../domain/calls/errors';
import type { CollectionName, Documents } from '../../../domain/data/documents';
import { PAGE_SIZE, type Query } from '../../../domain/data/query';
import { SECOND } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import {
  type Observer,
  type Stop,
  watchDoc,
  watchRows,
} from '../../services/firestore/watch';
import type { CacheKey, Loadable, Paged } from './loadable';
import { useOnline } from './useOnline';

const PATIENCE = 15 * SECOND;

/** What a listener last put in the cache. */
export const useCached = <Data>(key: CacheKey): Data | undefined =>
  useQuery<Data>({ queryKey: key, queryFn: skipToken }).data;

/** Feeds a listener into the cache, which shows its last answer while offline. */
export const useLive = <Data>(
  key: CacheKey,
  listen: (observer: Observer<Data>) => Stop,
  enabled: boolean,
): Loadable<Data> => {
  const queryClient = useQueryClient();
  const online = useOnline();
  const [error, setError] = useState<unknown>(null);
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const hash = hashKey(key);

  const start = useEffectEvent(() => {
    setError(null);
    // A listener that can't connect never says so. It keeps trying behind the error.
    const timer = setTimeout(
      () => setError(new Refusal('unreachable')),
      PATIENCE,
    );
    const settle = (failure: unknown): void => {
      clearTimeout(timer);
      setError(failure);
    };
    const stop = listen({
      next: value => {
        settle(null);
        queryClient.setQueryData(key, value);
      },
      error: settle,
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  });
  useEffect(
    () => (enabled && online ? start() : undefined),
    [attempt, enabled, hash, online],
  );

  return { data: useCached<Data>(key), error, refetch };
};

export const useLiveDoc = <Name extends CollectionName>(
  name: Name,
  id: string | null,
  enabled = true,
): Loadable<Documents[Name] | null> => {
  const { backend } = useEnvironment();
  return useLive(
    [name, id],
    observer => watchDoc(backend, name, id ?? '', observer),
    enabled && id !== null,
  );
};

export const useLiveList = <Name extends CollectionName>(
  query: Query<Name>,
  enabled: boolean,
  pageSize = PAGE_SIZE,
): Paged<Documents[Name]> => {
  const { backend } = useEnvironment();
  const [size, setSize] = useState(pageSize);
  const live = useLive<Documents[Name][]>(
    [query.collection, 'live', query],
    observer =>
      watchRows(backend, query, size, {
        ...observer,
        next: rows => observer.next(rows.map(({ item }) => item)),
      }),
    enabled,
  );
  const hasMore = (live.data?.length ?? 0) >= size;
  return {
    ...live,
    hasMore,
    isLoadingMore: false,
    isStalled: false,
    loadMore: () => {
      if (hasMore) {
        // A wider listener reads its rows anew, so doubling keeps the total in proportion.
        setSize(size * 2);
        live.refetch();
      }
    },
  };
};
