import { patternsOf } from '../../listing/numberPatterns';
import { indexedCardOf } from '../../search/index/card';

let serial = 0;

/** Each card is newer than the last, and has a seller of its own. */
const card = (category, priceAED, attrs, rest) => {
  serial += 1;
  return indexedCardOf({
    id: `listing-${serial}`,
    ownerId: `seller-${serial}`,
    title: `Advert ${serial}`,
    publishedAt: serial,
    emirate: 'dubai',
    media: [],
    category,
    priceAED,
    attrs,
    ...rest,
  });
};

export const car = (price, attrs = {}, rest = {}) =>
  card(
    'car',
    price,
    {
      make: 'nissan',
      model: 'nissan-patrol',
      year: 2020,
      mileage: 80_000,
      regionalSpecs: 'GCC',
      ...attrs,
    },
    rest,
  );

export const home = (price, attrs = {}) =>
  card(
    'property',
    price,
    {
      purpose: 'rent',
      rentPeriod: 'yearly',
      propertyType: 'apartment',
      area: 'dubai-dubai-marina',
      bedrooms: 2,
      sizeSqft: 1100,
      ...attrs,
    },
    {},
  );

export const FOR_SALE = { purpose: 'sale', rentPeriod: undefined };

export const plate = (price, digits, attrs = {}) =>
  card(
    'number',
    price,
    {
      kind: 'plate',
      plateEmirate: 'dubai',
      plateCode: 'A',
      vehicleType: 'car',
      plateType: 'private',
      digits,
      digitCount: digits.length,
      numberType: patternsOf(digits),
      ...attrs,
    },
    {},
  );

export const mobile = (price, digits) =>
  card('number', price, { kind: 'phone', digits }, {});

/** Cards priced from 100,000 upwards in thousands, so five have a median of 102,000. */
export const several = (count, make) =>
  Array.from({ length: count }, (_, index) =>
    make(100_000 + index * 1000, index),
  );
