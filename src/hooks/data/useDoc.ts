import { skipToken, useQuery } from '@tanstack/react-query';
import type { CollectionName, Documents } from '../../../domain/data/documents';
import { useEnvironment } from '../../context/EnvironmentContext';
import { readDoc } from '../../services/firestore/read';
import type { Loadable } from './loadable';

/** Shows the cached copy at once. A row in a list turns `fresh` off, to spare a read. */
export const useDoc = <Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
  { moderating = false, fresh = true } = {},
): Loadable<Documents[Name] | null> => {
  const { backend } = useEnvironment();
  return useQuery<Documents[Name] | null>({
    queryKey: moderating ? ['moderation', name, id] : [name, id],
    queryFn: id ? () => readDoc(backend, name, id) : skipToken,
    ...(fresh && { staleTime: 0 }),
  });
};
