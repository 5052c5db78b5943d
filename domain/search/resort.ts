import { totalOrder } from '../data/query';
import type { Millis } from '../time';
import type { SortableCard } from './index/card';
import { groupByBoost, hasLapsed } from './page';
import { SORT_ORDERS } from './plan';
import type { Sort } from './search';

const sortValue = (
  card: SortableCard,
  path: string,
  now: Millis,
): number | string => {
  if (path === 'rankWeight' && hasLapsed(card, now)) {
    return 0;
  }
  return path === '__name__'
    ? card.id
    : Number(card[path as keyof SortableCard]);
};

/** All of a search's results, which fit one page, as Firestore would give them in another sort. */
export const resorted = (
  cards: readonly SortableCard[],
  sort: Sort,
  now: Millis,
): SortableCard[] => {
  const order = totalOrder({ orderBy: SORT_ORDERS[sort] });
  const compare = (a: SortableCard, b: SortableCard): number => {
    for (const [path, direction] of order) {
      const [left, right] = [sortValue(a, path, now), sortValue(b, path, now)];
      if (left !== right) {
        return left < right === (direction === 'asc') ? -1 : 1;
      }
    }
    return 0;
  };
  return groupByBoost([...cards].sort(compare), now);
};
