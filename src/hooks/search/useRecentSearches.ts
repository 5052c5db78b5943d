import { useUserId } from '../../context/SessionContext';
import {
  type RecentSearch,
  recentSearchesStore,
} from '../../services/storage/stores';
import { useStored } from '../data/useStored';

const KEPT = 6;

interface RecentSearches {
  recent: RecentSearch[];
  remember(search: RecentSearch): void;
  clear(): void;
}

export const useRecentSearches = (): RecentSearches => {
  const store = recentSearchesStore(useUserId());
  return {
    recent: useStored(store) ?? [],
    remember: search =>
      store.update(all =>
        [search, ...all.filter(({ text }) => text !== search.text)].slice(
          0,
          KEPT,
        ),
      ),
    clear: () => store.update(() => []),
  };
};
