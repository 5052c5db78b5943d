import { QUERIES } from '../data/queries';
import type { Source } from '../data/query';
import { scan } from '../data/scan';
import type { ListingCard } from '../listing/listing';
import { withoutIndex } from '../search/index/card';
import { matches } from '../search/matches';
import type { ResultsRequest } from '../search/page';
import type { Millis } from '../time';
import { activeTier, type PaidTier } from './boost';

export const SHOWCASES = {
  carousel: { tiers: ['vip'], places: 5 },
  strip: { tiers: ['vip', 'featured'], places: 8 },
} satisfies Record<string, { tiers: PaidTier[]; places: number }>;

export type Showcase = keyof typeof SHOWCASES;

interface Turn extends Omit<ResultsRequest, 'sort'> {
  showcase: Showcase;
  /** The last listing that this phone showed there; anything, the first time. */
  afterId: string;
}

/**
 * Boosted listings stand in a ring, by id. Each turn takes up where the last one
 * stopped, so that every boost is shown once before any is shown again.
 */
export const nextTurn = async (
  source: Source,
  { showcase, search, hiddenOwners, afterId }: Turn,
  now: Millis,
): Promise<ListingCard[]> => {
  const { tiers, places } = SHOWCASES[showcase];
  const ring = QUERIES.boostedCards(search.category, tiers);
  const keep = (card: ListingCard): boolean =>
    activeTier(card, now) !== null &&
    !hiddenOwners.includes(card.ownerId) &&
    matches(search, card);

  const { items: tail } = await scan(source, ring, {
    after: [afterId],
    size: places,
    keep,
  });
  const size = places - tail.length;
  const head =
    size > 0
      ? (
          await scan(
            source,
            { ...ring, to: afterId },
            { after: null, size, keep },
          )
        ).items
      : [];
  return [...tail, ...head].map(withoutIndex);
};
