import type { PriceGuide } from './priceGuide';

/** Under this share of the range's low end, a price is too good to be true. */
const SUSPICIOUS_SHARE = 2 / 3;

/** `suspicious` is a hint for moderators, not an accusation to show buyers. */
export type PriceVerdict = 'suspicious' | 'low' | 'fair' | 'high';

/** Where a price stands, in the rent period that the guide was made for. */
export const priceVerdict = (
  { low, high, agrees }: PriceGuide,
  priceAED: number,
): PriceVerdict | null => {
  if (!agrees) {
    return null;
  }
  if (priceAED < low) {
    return priceAED < low * SUSPICIOUS_SHARE ? 'suspicious' : 'low';
  }
  return priceAED > high ? 'high' : 'fair';
};
