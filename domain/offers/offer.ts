import { ensure } from '../calls/errors';
import { checkAll, type CheckedForm, checkInteger } from '../input/checks';
import { PRICE_FIELD } from '../listing/fields/common';
import type { Millis } from '../time';

export type OfferStatus =
  'open' | 'accepted' | 'rejected' | 'countered' | 'superseded';

export interface Offer {
  id: string;
  conversationId: string;
  parties: string[];
  fromId: string;
  amountAED: number;
  status: OfferStatus;
  parentOfferId: string | null;
  createdAt: Millis;
}

export const STATUS_AFTER = {
  accept: 'accepted',
  reject: 'rejected',
  counter: 'countered',
} as const satisfies Record<string, OfferStatus>;

export const checkOffer = (input: {
  amountAED: unknown;
}): CheckedForm<{ amountAED: number }> =>
  checkAll({ amountAED: checkInteger(input.amountAED, PRICE_FIELD) });

export const ensureRecipient = (offer: Offer, userId: string): void =>
  ensure(
    offer.parties.includes(userId) && offer.fromId !== userId,
    'not-allowed',
  );

/** Round figures a little under the asking price, to start a bargain with. */
export const openingOffers = (priceAED: number): number[] => {
  const step = 10 ** Math.max(0, Math.floor(Math.log10(priceAED)) - 2) * 5;
  const amounts = [0.95, 0.9, 0.85].map(
    share => Math.round((priceAED * share) / step) * step,
  );
  return [...new Set(amounts)].filter(
    amount => amount > 0 && amount < priceAED,
  );
};
