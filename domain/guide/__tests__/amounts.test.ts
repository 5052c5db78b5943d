import fc from 'fast-check';
import { quantile, roundEstimate, weightedQuantile } from '../amounts';

test('equal weights give the ordinary median', () => {
  expect(quantile([30, 10, 20], 0.5)).toBe(20);
  expect(quantile([40, 10, 30, 20], 0.5)).toBe(25);
});

test('a heavier amount draws the median to itself', () => {
  const amounts = [
    { amount: 100, weight: 3 },
    { amount: 200, weight: 1 },
  ];
  expect(weightedQuantile(amounts, 0.5)).toBe(125);
});

test('quantiles rise from the least amount to the greatest', () => {
  const anyAmounts = fc.array(
    fc.record({ amount: fc.nat(), weight: fc.integer({ min: 1, max: 100 }) }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(anyAmounts, amounts => {
      const values = amounts.map(({ amount }) => amount);
      const found = [0, 0.1, 0.5, 0.9, 1].map(share =>
        weightedQuantile(amounts, share),
      );
      expect(found).toEqual([...found].sort((a, b) => a - b));
      expect([found[0], found[4]]).toEqual([
        Math.min(...values),
        Math.max(...values),
      ]);
    }),
    { seed: 7 },
  );
});

test.each([
  [0.2, 1],
  [42.4, 42],
  [8456, 8460],
  [1_234_567, 1_230_000],
])('%d rounds to %d', (amount, rounded) => {
  expect(roundEstimate(amount)).toBe(rounded);
});
