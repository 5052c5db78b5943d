import { unique } from '../collections';
import { comparablePrice, type ListingCard } from '../listing/listing';
import { MIN_PRICES, quantile, roundEstimate } from './amounts';

/** The quartiles of asking prices, which one absurd advert can't move far. */
export interface MarketFigures {
  low: number;
  typical: number;
  high: number;
  count: number;
  /** Whether the amounts are rents, each counted as its yearly figure. */
  yearlyRent: boolean;
}

const marketOf = ({ category, attrs }: ListingCard): string =>
  attrs.purpose ?? attrs.kind ?? category;

/** Null on too few cards, or on a mix whose prices mean different things. */
export const marketFigures = (
  cards: readonly ListingCard[],
): MarketFigures | null => {
  const markets = unique(cards.map(marketOf));
  if (cards.length < MIN_PRICES || markets.length > 1) {
    return null;
  }
  const prices = cards.map(comparablePrice);
  return {
    low: roundEstimate(quantile(prices, 0.25)),
    typical: roundEstimate(quantile(prices, 0.5)),
    high: roundEstimate(quantile(prices, 0.75)),
    count: cards.length,
    yearlyRent: markets[0] === 'rent',
  };
};
