import type { Source } from '../data/query';
import { comparablePrice, type ListingCard } from '../listing/listing';
import {
  MIN_PRICES,
  quantile,
  roundEstimate,
  type WeightedAmount,
  weightedQuantile,
} from './amounts';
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
/** A verdict also needs one comparable nearer than this. */
const CLOSE_DISTANCE = 4;

/** Asking prices in AED; for a rent, in the subject's own period. */
export interface PriceGuide {
  typical: number;
  low: number;
  high: number;
  /** False where the comparables are too scattered or too unlike it for a verdict. */
  agrees: boolean;
  /** Nearest first. */
  comparables: ListingCard[];
}

interface ComparedPrice extends WeightedAmount {
  card: ListingCard;
  distance: number;
}

/** What a card would ask if it had the subject's specifications and rent period. */
const priceAs = (
  { category, attrs }: GuideSubject,
  card: ListingCard,
): ComparedPrice => {
  const { traits } = YARDSTICKS[category];
  const { distance, priceFactor } = likenessOf(traits, attrs, card.attrs);
  const periodsInYear = comparablePrice({ priceAED: 1, attrs });
  return {
    card,
    distance,
    amount: (comparablePrice(card) * priceFactor) / periodsInYear,
    weight: 1 / (1 + distance) ** 2,
  };
};

const withoutAbsurd = (
  prices: ComparedPrice[],
  ratio: number,
): ComparedPrice[] => {
  const amounts = prices.map(({ amount }) => amount);
  const median = quantile(amounts, 0.5);
  return prices.filter(
    ({ amount }) => Math.max(amount / median, median / amount) < ratio,
  );
};

/** What listings like this one ask. Null when there are too few to tell. */
export const priceGuide = async (
  source: Source,
  subject: GuideSubject,
  hiddenOwners: readonly string[],
): Promise<PriceGuide | null> => {
  const cards = await readComparables(source, subject, hiddenOwners);
  const prices = withoutAbsurd(
    cards.map(card => priceAs(subject, card)),
    YARDSTICKS[subject.category].absurdRatio,
  ).sort((a, b) => a.distance - b.distance);
  if (prices.length < MIN_PRICES) {
    return null;
  }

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
    agrees:
      high <= low * WIDEST_AGREEMENT &&
      prices.some(({ distance }) => distance < CLOSE_DISTANCE),
    comparables: prices.map(({ card }) => card),
  };
};
