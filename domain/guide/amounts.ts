/** Fewer prices than this say nothing about a market. */
export const MIN_PRICES = 5;

export interface WeightedAmount {
  amount: number;
  weight: number;
}

/**
 * The amount below which this share of the weight lies. Each amount stands at
 * the middle of its own weight, and a share between two of them is interpolated.
 */
export const weightedQuantile = (
  amounts: readonly WeightedAmount[],
  share: number,
): number => {
  const rising = [...amounts].sort((a, b) => a.amount - b.amount);
  const target = share * rising.reduce((sum, { weight }) => sum + weight, 0);
  let passed = 0;
  let below = { amount: rising[0]?.amount ?? NaN, position: 0 };

  for (const { amount, weight } of rising) {
    const position = passed + weight / 2;
    if (position > target) {
      const part = (target - below.position) / (position - below.position);
      return below.amount + part * (amount - below.amount);
    }
    below = { amount, position };
    passed += weight;
  }
  return below.amount;
};

/** The ordinary quantile, by which the quartiles of five are the second and fourth. */
export const quantile = (amounts: readonly number[], share: number): number =>
  weightedQuantile(
    amounts.map(amount => ({ amount, weight: 1 })),
    (0.5 + share * (amounts.length - 1)) / amounts.length,
  );

/** Whole dirhams to three figures, since more would pass for precision. */
export const roundEstimate = (amount: number): number =>
  Math.max(1, Math.round(Number(amount.toPrecision(3))));
