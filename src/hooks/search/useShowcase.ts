import { useQuery } from '@tanstack/react-query';
import { activeTier } from '../../../domain/boost/boost';
import { nextTurn, type Showcase } from '../../../domain/boost/showcase';
import type { Category } from '../../../domain/listing/category';
import type { ListingCard } from '../../../domain/listing/listing';
import { emptySearch } from '../../../domain/search/search';
import { useEnvironment } from '../../context/EnvironmentContext';
import { turnsStore } from '../../services/storage/stores';
import { newId } from '../../utils/newId';
import { useHiddenOwners } from '../account/useHiddenOwners';
import { useOpenSearch } from './useResults';

/** The boosted listings whose turn it is. Undefined while they load. */
export const useShowcase = (
  showcase: Showcase,
  category: Category,
): ListingCard[] | undefined => {
  const { source } = useEnvironment();
  const { hiddenOwners, known } = useHiddenOwners();
  const turn = {
    showcase,
    search: useOpenSearch(emptySearch(category)),
    hiddenOwners,
  };

  const { data, isError, isPaused } = useQuery({
    queryKey: ['showcase', turn],
    enabled: known,
    queryFn: async () => {
      const place = `${showcase}/${category}`;
      const afterId = (await turnsStore().read())[place] ?? newId();
      const cards = await nextTurn(source, { ...turn, afterId }, Date.now());
      void turnsStore().update(turns => ({
        ...turns,
        [place]: cards.at(-1)?.id ?? afterId,
      }));
      return cards;
    },
  });
  return (
    data?.filter(card => activeTier(card, Date.now())) ??
    (isError || isPaused ? [] : undefined)
  );
};
