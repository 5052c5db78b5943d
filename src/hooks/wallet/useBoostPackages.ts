import { useQuery } from '@tanstack/react-query';
import {
  BOOST_TIERS,
  type BoostPackage,
  STANDARD_PACKAGES,
} from '../../../domain/boost/boost';
import { QUERIES } from '../../../domain/data/queries';
import { readAll } from '../../../domain/data/scan';
import { useEnvironment } from '../../context/EnvironmentContext';
import type { Loadable } from '../data/loadable';

export const useBoostPackages = (): Loadable<BoostPackage[]> => {
  const { source } = useEnvironment();
  return useQuery({
    queryKey: ['boostPackages'],
    queryFn: async () => {
      const stored = await readAll(source, QUERIES.boostPackages());
      return BOOST_TIERS.map(
        tier =>
          stored.find(pack => pack.tier === tier) ?? STANDARD_PACKAGES[tier],
      );
    },
  });
};
