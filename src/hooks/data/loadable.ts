import type { QueryClient } from '@tanstack/react-query';
import type { CollectionName } from '../../../domain/data/documents';

/** The first part of every cache key, by which a change marks data as stale. */
export type Topic =
  CollectionName | 'results' | 'showcase' | 'guide' | 'card' | 'moderation';

export type CacheKey = readonly [Topic, ...unknown[]];

export const LISTING_TOPICS = [
  'listings',
  'listingRevisions',
  'listingCards',
  'results',
  'showcase',
] as const;

/** Marks data as stale. What is on screen is read again now, unless it can wait. */
export const outdate = (
  queryClient: QueryClient,
  topics: readonly Topic[],
  { canWait = false } = {},
): void =>
  topics.forEach(topic =>
    queryClient.invalidateQueries({
      queryKey: [topic],
      refetchType: canWait ? 'none' : 'active',
    }),
  );

/** Data on its way. It may be there from the cache even when there is an error. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** The last page ran out of reads before it filled, so going on takes a tap. */
  isStalled: boolean;
  loadMore(): void;
}

/** A list that comes whole. */
export const unpaged = <Item>({
  data,
  error,
  refetch,
}: Loadable<Item[]>): Paged<Item> => ({
  data,
  error,
  refetch,
  hasMore: false,
  isLoadingMore: false,
  isStalled: false,
  loadMore: () => {},
});
