import {
  hashKey,
  type InfiniteData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { uniqueById } from '../../../domain/collections';
import type { CollectionName, Documents } from '../../../domain/data/documents';
import { type Cursor, PAGE_SIZE, type Query } from '../../../domain/data/query';
import { scan } from '../../../domain/data/scan';
import { useEnvironment } from '../../context/EnvironmentContext';
import { firstPageOf } from '../../services/cache/persistence';
import type { CacheKey, Paged } from './loadable';

interface AnyPage<Item, Next> {
  items: Item[];
  next: Next | null;
}

export type Pages<Item, Next> = InfiniteData<AnyPage<Item, Next>, Next | null>;

interface PagesOptions<Item, Next> {
  enabled?: boolean;
  staleTime?: number;
  initialData?(): Pages<Item, Next> | undefined;
  initialDataUpdatedAt?(): number | undefined;
}

export const usePages = <Item extends { id: string }, Next>(
  key: CacheKey,
  readPage: (next: Next | null) => Promise<AnyPage<Item, Next>>,
  options: PagesOptions<Item, Next> = {},
): Paged<Item> => {
  const cache = useQueryClient().getQueryCache();
  const hash = hashKey(key);
  const query = useInfiniteQuery<
    AnyPage<Item, Next>,
    Error,
    Pages<Item, Next>,
    CacheKey,
    Next | null
  >({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(pageParam as Next | null),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
    ...options,
  });

  // A refetch reads every page that is held, so a list is cut back before it can have one.
  const cutBack = useCallback(() => {
    const held = cache.get(hash);
    held?.setState({ data: firstPageOf(held.state.data) });
  }, [cache, hash]);
  useEffect(
    () => () => {
      setTimeout(() => cache.get(hash)?.getObserversCount() || cutBack());
    },
    [cache, cutBack, hash],
  );

  const pages = query.data?.pages;
  return {
    data: useMemo(
      () => pages && uniqueById(pages.flatMap(({ items }) => items)),
      [pages],
    ),
    error: query.error,
    refetch: () => {
      cutBack();
      return query.refetch();
    },
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    isStalled:
      query.hasNextPage && (pages?.at(-1)?.items.length ?? 0) < PAGE_SIZE,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
};

type Listable = {
  [Name in CollectionName]: Documents[Name] extends { id: string }
    ? Name
    : never;
}[CollectionName];

/** A plain query, a page at a time. It is read again whenever its screen opens. */
export const useList = <Name extends Listable>(
  query: Query<Name>,
  { moderating = false, enabled = true } = {},
): Paged<Documents[Name]> => {
  const { source } = useEnvironment();
  return usePages<Documents[Name], Cursor>(
    [moderating ? 'moderation' : query.collection, query],
    after => scan(source, query, { after }),
    {
      staleTime: 0,
      enabled,
    },
  );
};
