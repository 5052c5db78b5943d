import { EMIRATE_NAMES } from '../../domain/catalog/emirates';
import { cleanCode } from '../../domain/listing/checkAttrs';
import { placeIn } from './cells';
import type { Source } from './source';

const COLUMNS = ['emirate', 'code', 'number', 'price'] as const;

export const PLATES: Source<(typeof COLUMNS)[number]> = {
  file: 'plates.csv',
  columns: COLUMNS,
  columnOf: {
    priceAED: 'price',
    plateEmirate: 'emirate',
    plateCode: 'code',
    digits: 'number',
  },
  listingOf: row => {
    const place = placeIn(row.emirate);
    const issuer = place.emirate ? EMIRATE_NAMES[place.emirate].en : '';
    // No emirate has a code 0: it marks a plate without one.
    const plateCode = cleanCode(row.code).replace(/^0$/, '');
    const digits = cleanCode(row.number);
    return {
      ...place,
      category: 'number',
      title: `${issuer} plate ${digits}${plateCode && `, code ${plateCode}`}`,
      description: '',
      priceAED: row.price,
      attrs: {
        kind: 'plate',
        plateEmirate: place.emirate,
        plateCode,
        digits,
        vehicleType: 'car',
        plateType: 'private',
        sellerType: 'dealer',
      },
    };
  },
};
