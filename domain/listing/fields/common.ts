import { type FieldShape, upToThousands } from './field';

/** Price and emirate sit on the listing itself rather than in its `attrs`. */
export const PRICE_FIELD = {
  key: 'priceAED',
  type: 'integer',
  min: 1,
  max: 1_000_000_000,
  steps: upToThousands([
    2, 5, 10, 15, 20, 25, 30, 35, 40, 50, 60, 70, 80, 90, 100, 120, 135, 150,
    175, 200, 250, 300, 400, 500, 600, 750, 1000, 1250, 1500, 2000, 2500, 3000,
    4000, 5000, 7500, 10_000, 20_000,
  ]),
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
