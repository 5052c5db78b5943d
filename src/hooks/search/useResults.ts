import { useQuery } from '@tanstack/react-query';
import { MARKET_SETTINGS_ID } from '../../../domain/data/documents';
import type { ListingCard } from '../../../domain/listing/listing';
import { countResults, type Tally } from '../../../domain/search/count';
import {
  firstCursor,
  readResults,
  type ResultsCursor,
} from '../../../domain/search/page';
import { withChoices } from '../../../domain/search/refine';
import type { Search, Sort } from '../../../domain/search/search';
import { HOUR } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { readDoc } from '../../services/firestore/read';
import { useHiddenOwners } from '../account/useHiddenOwners';
import type { Paged } from '../data/loadable';
import { usePages } from '../data/usePages';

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

export const useResults = (
  wanted: Search,
  sort: Sort,
  enabled = true,
): Paged<ListingCard> => {
  const { source } = useEnvironment();
  const { hiddenOwners, known } = useHiddenOwners();
  const request = { search: useOpenSearch(wanted), sort, hiddenOwners };
  return usePages<ListingCard, ResultsCursor>(
    ['results', request],
    cursor => readResults(source, request, cursor ?? firstCursor(Date.now())),
    {
      enabled: enabled && known,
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
