import { activeTier, paidTier } from '../boost/boost';
import { type Cursor, PAGE_SIZE, type Query, type Source } from '../data/query';
import { READ_BUDGET, scan } from '../data/scan';
import type { Millis } from '../time';
import {
  type IndexedCard,
  type SortableCard,
  withoutIndex,
} from './index/card';
import { matches } from './matches';
import { planSearch, SORT_ORDERS } from './plan';
import type { Search, Sort } from './search';

export interface ResultsCursor {
  /** Set once Featured has met a lapsed boost. */
  split: boolean;
  leg: number;
  after: Cursor | null;
  /** Fixed at the first page, so that a boost which ends later isn't met twice. */
  asOf: Millis;
}

export interface ResultsPage {
  items: SortableCard[];
  /** Null at the true end. A short page with a cursor ran out of reads. */
  next: ResultsCursor | null;
}

export interface ResultsRequest {
  search: Search;
  sort: Sort;
  hiddenOwners: readonly string[];
}

/** A few more reads cost less than the second round trip that they usually save. */
const SPARE_READS = 8;

interface Leg {
  query: Query<'listingCards'>;
  takes(card: IndexedCard): boolean;
}

/** A card keeps its weight for the few minutes until a job clears it. */
export const hasLapsed = (card: SortableCard, now: Millis): boolean =>
  card.rankWeight >= 1 && activeTier(card, now) === null;

/** Split, it reads the running boosts and then all else by date, lapsed ones included. */
const legsOf = (
  query: Query<'listingCards'>,
  { split, asOf }: ResultsCursor,
): Leg[] => {
  if (!split) {
    return [{ query, takes: () => true }];
  }
  const isRaised = (card: IndexedCard): boolean =>
    card.rankWeight >= 1 && !hasLapsed(card, asOf);
  return [
    { query: { ...query, to: 1 }, takes: isRaised },
    {
      query: { ...query, orderBy: SORT_ORDERS.newest },
      takes: card => !isRaised(card),
    },
  ];
};

/** VIP, then featured, then the rest, each in the order that it came. */
export const groupByBoost = (
  cards: SortableCard[],
  now: Millis,
): SortableCard[] =>
  (['vip', 'featured', null] as const).flatMap(tier =>
    cards.filter(card => paidTier(card, now) === tier),
  );

export const firstCursor = (now: Millis): ResultsCursor => ({
  split: false,
  leg: 0,
  after: null,
  asOf: now,
});

export const readResults = async (
  source: Source,
  request: ResultsRequest,
  cursor: ResultsCursor,
): Promise<ResultsPage> => {
  const { search, sort, hiddenOwners } = request;
  const { asOf } = cursor;
  const plan = planSearch(search, sort);
  if (!plan) {
    return { items: [], next: null };
  }
  const legs = legsOf(plan.query, cursor);
  const cards: IndexedCard[] = [];
  let { leg, after } = cursor;
  let budget = READ_BUDGET;

  for (const { query, takes } of legs.slice(leg)) {
    const found = await scan(source, query, {
      after,
      budget,
      size: PAGE_SIZE - cards.length,
      spare: plan.exact ? 0 : SPARE_READS,
      keep: card =>
        takes(card) &&
        !hiddenOwners.includes(card.ownerId) &&
        matches(search, card),
    });
    cards.push(...found.items);
    budget -= found.reads;
    after = found.next;
    leg += after ? 0 : 1;
    if (after || budget <= 0 || cards.length === PAGE_SIZE) {
      break;
    }
  }
  if (
    sort === 'featured' &&
    !cursor.split &&
    cards.some(card => hasLapsed(card, asOf))
  ) {
    return readResults(source, request, { ...cursor, split: true });
  }
  return {
    items: groupByBoost(cards.map(withoutIndex), asOf),
    next: leg < legs.length ? { ...cursor, leg, after } : null,
  };
};
