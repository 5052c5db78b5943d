import type { Source } from '../data/query';
import { comparablePrice, type ListingCard } from '../listing/listing';
import { MIN_PRICES, roundEstimate, weightedQuantile } from './amounts';
import { type GuideSubject, readComparables } from './comparables';
import { likenessOf } from './likeness';
import { YARDSTICKS } from './yardsticks';

export type { GuideSubject };

/** The share of the weight that lies beyond each end of the usual range. */
const TAIL = 0.1;
/** A price this close to the typical one is usual, however alike the others are. */
const LEAST_MARGIN = 0.05;
/** The ratio of high to low past which the range supports no verdict. */
const WIDEST_AGREEMENT = 1.7;

/** Asking prices in AED; for a rent, in the subject's own period. */
export interface PriceGuide {
  typical: number;
  low: number;
  high: number;
  /** False where the comparables disagree too much to support a verdict. */
  agrees: boolean;
  /** Nearest first. */
  comparables: ListingCard[];
}

/** What listings like this one ask. Null when there are too few to tell. */
export const priceGuide = async (
  source: Source,
  subject: GuideSubject,
  hiddenOwners: readonly string[],
): Promise<PriceGuide | null> => {
  const cards = await readComparables(source, subject, hiddenOwners);
  if (cards.length < MIN_PRICES) {
    return null;
  }
  const { category, attrs } = subject;
  const nearest = cards
    .map(card => ({
      card,
      ...likenessOf(YARDSTICKS[category].traits, attrs, card.attrs),
    }))
    .sort((a, b) => a.distance - b.distance);
  const periodsInYear = comparablePrice({ priceAED: 1, attrs });
  const prices = nearest.map(({ card, distance, priceFactor }) => ({
    amount: (comparablePrice(card) * priceFactor) / periodsInYear,
    weight: 1 / (1 + distance) ** 2,
  }));

  const typical = weightedQuantile(prices, 0.5);
  const low = Math.min(
    weightedQuantile(prices, TAIL),
    typical * (1 - LEAST_MARGIN),
  );
  const high = Math.max(
    weightedQuantile(prices, 1 - TAIL),
    typical * (1 + LEAST_MARGIN),
  );
  return {
    typical: roundEstimate(typical),
    low: roundEstimate(low),
    high: roundEstimate(high),
    agrees: high <= low * WIDEST_AGREEMENT,
    comparables: nearest.map(({ card }) => card),
  };
};
