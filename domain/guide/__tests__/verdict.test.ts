import { priceVerdict } from '../verdict';

const guide = {
  low: 90_000,
  typical: 100_000,
  high: 115_000,
  agrees: true,
  comparables: [],
};

test.each([
  [59_999, 'suspicious'],
  [60_000, 'low'],
  [89_999, 'low'],
  [90_000, 'fair'],
  [115_000, 'fair'],
  [115_001, 'high'],
])('AED %d is %s, but only if the comparables agree', (price, verdict) => {
  expect(priceVerdict(guide, price)).toBe(verdict);
  expect(priceVerdict({ ...guide, agrees: false }, price)).toBeNull();
});
