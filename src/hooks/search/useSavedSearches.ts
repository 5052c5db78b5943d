import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { QUERIES } from '../../../domain/data/queries';
import { readAll } from '../../../domain/data/scan';
import type { SavedSearch } from '../../../domain/search/watch';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useUserId } from '../../context/SessionContext';
import {
  removeSavedSearch,
  writeSearchAlerts,
} from '../../services/firestore/ownWrites';
import type { Loadable } from '../data/loadable';

interface SavedSearches {
  searches: Loadable<SavedSearch[]>;
  remove(id: string): void;
  setAlerts(id: string, alerts: boolean): void;
}

export const useSavedSearches = (): SavedSearches => {
  const { backend, source } = useEnvironment();
  const { toastError } = useFeedback();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const queryKey = ['savedSearches', userId];
  const searches = useQuery({
    queryKey,
    queryFn: userId
      ? async () =>
          (await readAll(source, QUERIES.searchesOf(userId))).sort(
            (a, b) => b.createdAt - a.createdAt,
          )
      : skipToken,
  });

  const showWhile = (
    write: Promise<void>,
    change: (all: SavedSearch[]) => SavedSearch[],
  ): void => {
    const before = searches.data;
    queryClient.setQueryData(queryKey, before && change(before));
    write.catch(error => {
      queryClient.setQueryData(queryKey, before);
      toastError(error);
    });
  };

  return {
    searches,
    remove: id =>
      showWhile(removeSavedSearch(backend, id), all =>
        all.filter(saved => saved.id !== id),
      ),
    setAlerts: (id, alerts) =>
      showWhile(writeSearchAlerts(backend, id, alerts), all =>
        all.map(saved => (saved.id === id ? { ...saved, alerts } : saved)),
      ),
  };
};
