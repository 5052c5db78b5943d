import { useQuery } from '@tanstack/react-query';
import {
  type GuideSubject,
  priceGuide,
  type PriceGuide,
} from '../../../domain/guide/priceGuide';
import { HOUR } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useHiddenOwners } from '../account/useHiddenOwners';

/** Null while it loads and when there is none: nothing ever waits for a guide. */
export const usePriceGuide = ({
  id,
  ownerId,
  category,
  emirate,
  attrs,
}: GuideSubject): PriceGuide | null => {
  const { source } = useEnvironment();
  const { hiddenOwners, known } = useHiddenOwners();
  const subject = { id, ownerId, category, emirate, attrs };
  return (
    useQuery({
      queryKey: ['guide', subject, hiddenOwners],
      queryFn: () => priceGuide(source, subject, hiddenOwners),
      enabled: known,
      staleTime: HOUR,
    }).data ?? null
  );
};
