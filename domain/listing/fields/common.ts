import type { FieldShape } from './field';

/** Price and emirate sit on the listing itself rather than in its `attrs`. */
export const PRICE_FIELD = {
  key: 'priceAED',
  type: 'integer',
  min: 1,
  max: 1_000_000_000,
  filter: true,
} as const satisfies FieldShape;

export const EMIRATE_FIELD = {
  key: 'emirate',
  type: 'catalog',
  catalog: 'emirate',
  filter: true,
} as const satisfies FieldShape;

export const SELLER_TYPE_FIELD = {
  key: 'sellerType',
  type: 'choice',
  options: ['owner', 'dealer'],
  filter: true,
} as const satisfies FieldShape;
