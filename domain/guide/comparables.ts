import type { Cursor, Page, Source } from '../data/query';
import { scan } from '../data/scan';
import type { ListingCard, ListingFacts } from '../listing/listing';
import { type IndexedCard, withoutIndex } from '../search/index/card';
import { matches } from '../search/matches';
import { planSearch } from '../search/plan';
import type { Search } from '../search/search';
import { repeatFilter } from './repeats';
import { YARDSTICKS } from './yardsticks';

export const GUIDE_READ_BUDGET = 30;

/** For each round trip, the share of the remaining reads that it may spend. */
const TRIP_SHARES = [0.5, 0.5, 1];

/** With this many, more aren't worth another round trip. */
const ENOUGH = 10;

/** It has no price, since the wizard asks for a guide before one is typed. */
export type GuideSubject = Pick<
  ListingFacts,
  'category' | 'emirate' | 'attrs'
> & { id?: string; ownerId?: string };

/** A filter that passes each of other sellers' adverts within the search once. */
const comparableFilter = (
  { id = '', ownerId = '', ...facts }: GuideSubject,
  search: Search,
  hiddenOwners: readonly string[],
): ((card: ListingCard) => boolean) => {
  const isNew = repeatFilter({ ...facts, id, ownerId, title: '', priceAED: 0 });
  return card =>
    card.id !== id &&
    card.ownerId !== ownerId &&
    !hiddenOwners.includes(card.ownerId) &&
    matches(search, card) &&
    isNew(card);
};

/** Live listings like the subject, from ever wider searches until there are enough. */
export const readComparables = async (
  source: Source,
  subject: GuideSubject,
  hiddenOwners: readonly string[],
): Promise<ListingCard[]> => {
  const searches = YARDSTICKS[subject.category].searches(subject.attrs);
  const widest = searches.at(-1);
  if (!widest) {
    return [];
  }
  const keep = comparableFilter(subject, widest, hiddenOwners);
  const queries = searches.flatMap(
    search => planSearch(search, 'newest')?.query ?? [],
  );
  const found: ListingCard[] = [];
  let budget = GUIDE_READ_BUDGET;
  let query = queries.shift();
  let after: Cursor | null = null;

  for (const share of TRIP_SHARES) {
    if (!query || found.length >= ENOUGH) {
      break;
    }
    const size = Math.floor(budget * share);
    const page: Page<IndexedCard> & { reads: number } = await scan(
      source,
      query,
      { after, keep, size, budget: size },
    );
    found.push(...page.items.map(withoutIndex));
    // Firestore bills one read for a query that finds nothing.
    budget -= Math.max(1, page.reads);
    // Widen only at a search's end, or one dealer's batch would fill every page.
    after = page.next;
    query = after ? query : queries.shift();
  }
  return found;
};
