import type { Source } from '../data/query';
import { readFirst } from '../data/scan';
import type { ListingCard, ListingFacts } from '../listing/listing';
import { twinKeys } from '../moderation/hints';
import { withoutIndex } from '../search/index/card';
import { matches } from '../search/matches';
import { planSearch } from '../search/plan';
import { YARDSTICKS } from './yardsticks';

export const GUIDE_READ_BUDGET = 30;

/** With this many, a wider search isn't worth its round trip. */
const ENOUGH = 10;

/** It has no price, since the wizard asks for a guide before one is typed. */
export type GuideSubject = Pick<
  ListingFacts,
  'category' | 'emirate' | 'attrs'
> & { id?: string; ownerId?: string };

/** Other sellers' live listings that are like the subject, each advert once. */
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
  const plans = searches.flatMap(search => planSearch(search, 'newest') ?? []);
  const seen = new Set(
    twinKeys({ id: '', ownerId: '', title: '', priceAED: 0, ...subject }),
  );
  const found: ListingCard[] = [];
  let budget = GUIDE_READ_BUDGET;

  for (const [index, { query }] of plans.entries()) {
    const cards = await readFirst(
      source,
      query,
      index === plans.length - 1 ? budget : Math.floor(budget / 2),
    );
    budget -= Math.max(1, cards.length);
    for (const card of cards) {
      const keys = card.index.twins;
      if (
        card.id !== subject.id &&
        card.ownerId !== subject.ownerId &&
        !hiddenOwners.includes(card.ownerId) &&
        !keys.some(key => seen.has(key)) &&
        matches(widest, card)
      ) {
        keys.forEach(key => seen.add(key));
        found.push(withoutIndex(card));
      }
    }
    if (found.length >= ENOUGH) {
      break;
    }
  }
  return found;
};
