import {
  type QueryClient,
  type QueryState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { MARKET_SETTINGS_ID } from '../../../domain/data/documents';
import type { ListingCard } from '../../../domain/listing/listing';
import { countResults, type Tally } from '../../../domain/search/count';
import type { SortableCard } from '../../../domain/search/index/card';
import {
  firstCursor,
  readResults,
  type ResultsCursor,
  type ResultsRequest,
} from '../../../domain/search/page';
import { withChoices } from '../../../domain/search/refine';
import { resorted } from '../../../domain/search/resort';
import { type Search, type Sort, SORTS } from '../../../domain/search/search';
import { HOUR } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { readDoc } from '../../services/firestore/read';
import { useHiddenOwners } from '../account/useHiddenOwners';
import type { Paged } from '../data/loadable';
import { type Pages, usePages } from '../data/usePages';

export const usePhoneNumbersClosed = (enabled: boolean): boolean => {
  const { backend } = useEnvironment();
  const { data } = useQuery({
    queryKey: ['settings'],
    queryFn: () => readDoc(backend, 'settings', MARKET_SETTINGS_ID),
    staleTime: HOUR,
    enabled,
  });
  return enabled && Boolean(data?.phoneNumbersClosed);
};

/** The search, kept to plates while the operator has closed mobile numbers. */
export const useOpenSearch = (search: Search): Search =>
  usePhoneNumbersClosed(search.category === 'number')
    ? withChoices(search, 'kind', ['plate'])
    : search;

type Results = Pages<SortableCard, ResultsCursor>;

/** The latest answer to the same search, in any sort, whose first page was its last. */
const wholeAnswer = (
  queryClient: QueryClient,
  request: ResultsRequest,
): QueryState<Results> | undefined =>
  SORTS.flatMap(
    sort =>
      queryClient.getQueryState<Results>(['results', { ...request, sort }]) ??
      [],
  )
    .filter(({ data }) => data?.pages[0]?.next === null)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];

export const useResults = (
  wanted: Search,
  sort: Sort,
  enabled = true,
): Paged<ListingCard> => {
  const { source } = useEnvironment();
  const { hiddenOwners, known } = useHiddenOwners();
  const queryClient = useQueryClient();
  const request = { search: useOpenSearch(wanted), sort, hiddenOwners };
  return usePages<SortableCard, ResultsCursor>(
    ['results', request],
    cursor => readResults(source, request, cursor ?? firstCursor(Date.now())),
    {
      enabled: enabled && known,
      initialData: () => {
        const cards = wholeAnswer(queryClient, request)?.data?.pages[0]?.items;
        return (
          cards && {
            pages: [{ items: resorted(cards, sort, Date.now()), next: null }],
            pageParams: [null],
          }
        );
      },
      initialDataUpdatedAt: () => {
        const answer = wholeAnswer(queryClient, request);
        return answer?.isInvalidated ? 0 : answer?.dataUpdatedAt;
      },
    },
  );
};

/** The exact count where Firestore can give it, and otherwise what has been found so far. */
export const useTally = (wanted: Search, sort: Sort): Tally | undefined => {
  const { source } = useEnvironment();
  const { hiddenOwners, known } = useHiddenOwners();
  const request = { search: useOpenSearch(wanted), hiddenOwners };
  const counted = useQuery({
    queryKey: ['results', 'count', request],
    queryFn: () => countResults(source, request),
    enabled: known,
  }).data;
  const { data, hasMore } = useResults(wanted, sort, counted === null);

  if (data && !hasMore) {
    return { value: data.length, atLeast: false };
  }
  return (
    counted ??
    (counted === null && data?.length
      ? { value: data.length, atLeast: true }
      : undefined)
  );
};
