import fc from 'fast-check';
import { checkOffer, ensureRecipient, openingOffers } from '../offer';

test('only the party who did not make an offer can answer it', () => {
  const offer = { parties: ['buyer', 'seller'], fromId: 'buyer' };
  expect(() => ensureRecipient(offer, 'seller')).not.toThrow();
  expect(() => ensureRecipient(offer, 'buyer')).toThrow('not-allowed');
  expect(() => ensureRecipient(offer, 'stranger')).toThrow('not-allowed');
});

test.each([0, -1, 0.5, 1_000_000_001, '5,5'])('%p is no offer', amountAED =>
  expect(checkOffer({ amountAED }).problems).toHaveProperty('amountAED'),
);

test('suggested offers are valid, and a little under the asking price', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1_000_000_000 }), price => {
      expect(openingOffers(price)).not.toEqual([]);
      for (const amountAED of openingOffers(price)) {
        expect(checkOffer({ amountAED }).value).toEqual({ amountAED });
        expect(amountAED).toBeLessThan(price);
        expect(amountAED).toBeGreaterThan(price * 0.8);
      }
    }),
    { seed: 971 },
  );
});
