import { unique } from '../collections';
import type { Category } from '../listing/category';
import type { FieldKey } from '../listing/fields';
import type { ListingFacts } from '../listing/listing';
import type { Millis } from '../time';
import { numberChoices, numberTerms } from './index/numberTerms';
import { choiceValues } from './matches';
import { leftWhole } from './narrowing';
import type { Search } from './search';

export const SAVED_SEARCH_LIMIT = 20;
const BUCKET_LIMIT = 60;

/**
 * How a new listing finds the searches that could match it without reading the
 * others: a matching search shares a bucket with it and can afford it.
 */
export interface Watch {
  buckets: string[];
  maxPrice: number;
}

export interface SavedSearch extends Watch {
  id: string;
  userId: string;
  /** As `encodeSearch` writes it. */
  search: string;
  alerts: boolean;
  createdAt: Millis;
}

type Facet = FieldKey | 'numberTerm';

/** A bucket names one facet of each list: the first that the search sets, or none. */
const AXES: Record<Category, Facet[][]> = {
  car: [['model', 'make', 'body'], ['year'], ['emirate']],
  property: [
    ['area', 'city', 'emirate'],
    ['bedrooms', 'propertyType'],
    ['purpose'],
  ],
  number: [['numberTerm', 'digitCount', 'plateEmirate', 'kind']],
};

const ANY = '*';

const crossed = (buckets: string[], parts: string[]): string[] =>
  buckets.flatMap(bucket => parts.map(part => `${bucket}|${part}`));

const wantedValues = (search: Search, facet: Facet): string[] => {
  if (facet === 'numberTerm') {
    return numberChoices(search)[0]?.anyOf ?? [];
  }
  if (leftWhole(search, facet)) {
    return [];
  }
  const { min = 0, max } = search.ranges[facet] ?? {};
  return search.choices[facet] ?? (min === max ? [String(min)] : []);
};

export const watchOf = (search: Search): Watch => ({
  buckets: AXES[search.category].reduce<string[]>(
    (buckets, facets) =>
      crossed(
        buckets,
        facets
          .map(facet => wantedValues(search, facet))
          .find(
            ({ length }) =>
              length > 0 && length * buckets.length <= BUCKET_LIMIT,
          ) ?? [ANY],
      ),
    [search.category],
  ),
  maxPrice: search.ranges.priceAED?.max ?? Number.MAX_SAFE_INTEGER,
});

export const bucketsOf = (listing: ListingFacts): string[] =>
  AXES[listing.category].reduce<string[]>(
    (buckets, facets) =>
      crossed(
        buckets,
        unique([
          ANY,
          ...facets.flatMap(facet =>
            facet === 'numberTerm'
              ? Object.values(numberTerms(listing)).flat()
              : choiceValues(listing, facet),
          ),
        ]),
      ),
    [listing.category],
  );
