import { OTHER } from '../../catalog';
import type { Attrs } from '../../listing/fields';
import { emptySearch } from '../../search/search';
import { around, sameAs, type Yardstick } from './yardstick';

const REACHES = [
  { rooms: 0, sizeRatio: 1.05 },
  { rooms: 0, sizeRatio: 1.4 },
  { rooms: 1, sizeRatio: 2 },
];

/** A year of short stays costs far more than a tenancy, so the two never meet. */
const periodsLike = ({ rentPeriod }: Attrs): string[] =>
  rentPeriod === 'daily' || rentPeriod === 'weekly'
    ? ['daily', 'weekly']
    : ['monthly', 'yearly'];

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
    {
      of: ({ sizeSqft }) => sizeSqft && Math.log(sizeSqft),
      distance: 4,
      premium: 0.5,
    },
    { of: ({ bedrooms }) => bedrooms, distance: 1, premium: 0.12 },
    { of: ({ bathrooms }) => bathrooms, distance: 0.3 },
    {
      of: ({ furnishing }) => furnishing && Number(furnishing === 'furnished'),
      distance: 0.5,
      premium: 0.1,
    },
    { of: ({ rentPeriod }) => rentPeriod, distance: 1 },
  ],
};
