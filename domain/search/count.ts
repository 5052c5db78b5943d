import { COUNT_LIMIT, type Source } from '../data/query';
import type { ResultsRequest } from './page';
import { planSearch } from './plan';

/** Past this many, a count of each blocked seller's listings isn't worth its reads. */
const MAX_SUBTRACTED_OWNERS = 5;

/** `atLeast` reads as "20+". */
export interface Tally {
  value: number;
  atLeast: boolean;
}

export const tallyOf = (count: number): Tally => ({
  value: Math.min(count, COUNT_LIMIT),
  atLeast: count > COUNT_LIMIT,
});

/** The number of results, or null when Firestore alone can't tell it. */
export const countResults = async (
  source: Source,
  { search, hiddenOwners }: Omit<ResultsRequest, 'sort'>,
): Promise<Tally | null> => {
  // A count needs no order, and under a price sort any typed price is exact.
  const plan = planSearch(search, 'priceAsc');
  if (!plan) {
    return tallyOf(0);
  }
  const owned = hiddenOwners.flatMap(
    ownerId => planSearch(search, 'priceAsc', ownerId) ?? [],
  );
  const plans = [plan, ...owned];
  if (
    owned.length > MAX_SUBTRACTED_OWNERS ||
    !plans.every(({ exact }) => exact)
  ) {
    return null;
  }
  const [all = 0, ...hidden] = await Promise.all(
    plans.map(({ query }) => source.count(query)),
  );
  const visible = hidden.reduce((left, count) => left - count, all);
  if (all <= COUNT_LIMIT) {
    return tallyOf(visible);
  }
  return visible > 0
    ? { value: Math.min(visible, COUNT_LIMIT), atLeast: true }
    : null;
};
