import { OTHER } from '../../catalog';
import type { Attrs } from '../../listing/fields';
import { emptySearch } from '../../search/search';
import { around, sameAs, type Yardstick } from './yardstick';

/** A query widens a range to the index's steps, so the first reads one size band. */
const REACHES = [
  { rooms: 0, sizeRatio: 1 },
  { rooms: 0, sizeRatio: 1.4 },
  { rooms: 1, sizeRatio: 2 },
];

/** A year of short stays costs far more than a tenancy, so the two never meet. */
const periodsLike = ({ rentPeriod }: Attrs): string[] =>
  rentPeriod === 'daily' || rentPeriod === 'weekly'
    ? ['daily', 'weekly']
    : ['monthly', 'yearly'];

const logSize = ({ sizeSqft }: Attrs): number | undefined =>
  sizeSqft && Math.log(sizeSqft);

/** A home is let by its bedrooms; sales, offices and land go by the square foot. */
const isPricedBySize = ({ purpose, bedrooms }: Attrs): boolean =>
  purpose === 'sale' || bedrooms === undefined;

export const PROPERTY_YARDSTICK: Yardstick = {
  searches: attrs => {
    const { purpose, propertyType, area, bedrooms, sizeSqft } = attrs;
    if (!purpose || !propertyType || !sizeSqft || !area || area === OTHER) {
      return [];
    }
    return REACHES.map(({ rooms, sizeRatio }) => ({
      ...emptySearch('property'),
      choices: {
        ...sameAs({ purpose, propertyType, area }),
        ...(purpose === 'rent' && { rentPeriod: periodsLike(attrs) }),
      },
      ranges: {
        sizeSqft: { min: sizeSqft / sizeRatio, max: sizeSqft * sizeRatio },
        ...(bedrooms !== undefined && { bedrooms: around(bedrooms, rooms) }),
      },
    }));
  },
  traits: [
    { of: logSize, distance: 8, premium: 0.25 },
    { of: attrs => (isPricedBySize(attrs) ? logSize(attrs) : 0), premium: 0.6 },
    { of: ({ bedrooms }) => bedrooms, distance: 2, premium: 0.19 },
    { of: ({ bathrooms }) => bathrooms, distance: 1, premium: 0.025 },
    {
      of: ({ furnishing }) => furnishing && Number(furnishing === 'furnished'),
      distance: 1,
      premium: 0.12,
    },
    { of: ({ rentPeriod }) => rentPeriod, distance: 2 },
  ],
  absurdRatio: 8,
};
