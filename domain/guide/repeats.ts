import type { Attrs } from '../listing/fields';
import type { ListingFacts } from '../listing/listing';
import { twinKeys } from '../moderation/hints';

type Advert = ListingFacts & {
  id: string;
  ownerId: string;
  /** A stored card brings its twin keys, which saves folding its title again. */
  index?: { twins: string[] };
};

/** Many cars show 0 or 80,000 km, but one that shows 81,342 twice is one car. */
const isExactReading = ({ mileage = 0 }: Attrs): boolean =>
  mileage > 1000 && mileage % 100 !== 0;

/**
 * Adverts that share one of these count once. The moderators' twins are widened
 * to other accounts, since several agents often post one flat or one car.
 */
const repeatKeys = (advert: Advert): string[] => {
  const { attrs, priceAED } = advert;
  const { model, year, mileage, area, propertyType, bedrooms, sizeSqft } =
    attrs;
  const offers = [
    model && [model, year, mileage, isExactReading(attrs) ? '' : priceAED],
    area && [area, propertyType, bedrooms, sizeSqft, priceAED],
  ];
  return [
    ...(advert.index?.twins ?? twinKeys(advert)),
    ...offers.flatMap(parts => (parts ? parts.join(':') : [])),
  ];
};

/** A filter that passes each advert once, and none that repeats the given ones. */
export const repeatFilter = (
  ...known: Advert[]
): ((advert: Advert) => boolean) => {
  const seen = new Set(known.flatMap(repeatKeys));
  return advert => {
    const keys = repeatKeys(advert);
    const isNew = !keys.some(key => seen.has(key));
    keys.forEach(key => seen.add(key));
    return isNew;
  };
};
