import fc from 'fast-check';
import { checkTopUp, topUpToCover } from '../wallet';

test.each([
  ['10', 1000],
  ['10,000', 1_000_000],
  ['٣٠٠', 30_000],
  ['19.99', 1999],
])('a top-up of %s is %d fils', (amountAED, fils) =>
  expect(checkTopUp({ amountAED }).value).toBe(fils),
);

test.each([
  ['9.99', 'out-of-range'],
  ['10000.01', 'out-of-range'],
  [-50, 'out-of-range'],
  [Infinity, 'out-of-range'],
  [10.005, 'fraction-of-fils'],
  ['', 'required'],
])('a top-up of %p is refused as %s', (amountAED, code) =>
  expect(checkTopUp({ amountAED }).problems.amountAED.code).toBe(code),
);

test('no fils is lost to floating point', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 1_000_000 }), fils => {
      expect(checkTopUp({ amountAED: (fils / 100).toFixed(2) }).value).toBe(
        fils,
      );
    }),
    { seed: 971 },
  );
});

test.each([
  [5000, 199],
  [4950, 199.5],
  [24_800, 10],
])('with %d fils, VIP takes a top-up of %d', (balance, amount) =>
  expect(topUpToCover(249, balance)).toBe(amount),
);
