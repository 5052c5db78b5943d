import type { Category } from '../../../domain/listing/category';
import { launchStore } from '../../services/storage/stores';
import { useStored } from '../data/useStored';

/** Home opens on the category that it was left on. */
export const useHomeCategory = (): [Category, (category: Category) => void] => {
  const store = launchStore();
  return [
    useStored(store)?.category ?? 'car',
    category => store.update(launch => ({ ...launch, category })),
  ];
};
