import { OTHER } from '../../domain/catalog';
import { findEntry } from '../../domain/catalog/lookup';
import { parseAmount } from '../../domain/input/amount';
import { plainText } from '../../domain/input/text';
import { FIELDS, isShown } from '../../domain/listing/fields';
import { optionIn, placeIn, shortTitle } from './cells';
import type { Source } from './source';
import type { Row } from './table';

const COLUMNS = [
  'address',
  'price',
  'type',
  'bedrooms',
  'bathrooms',
  'size',
  'furnishing',
  'area',
  'city',
  'lat',
  'lng',
] as const;

type Column = (typeof COLUMNS)[number];

const TYPES = {
  'hotel apartment': 'hotelApartment',
  'villa compound': 'compound',
  plot: 'land',
};
const FURNISHINGS = {
  'partly furnished': 'partly',
  'semi furnished': 'partly',
  'not furnished': 'unfurnished',
};

/** Degrees never reach a thousand, so a comma in them is a decimal mark. */
const degreesIn = (cell: string): number | null => {
  const degrees = Number(plainText(cell).replace(/[,٫]/, '.'));
  return cell === '' || Number.isNaN(degrees) ? null : degrees;
};

const subjectOf = (row: Row<Column>, propertyType: string): string => {
  if (!isShown(FIELDS.bedrooms, { propertyType })) {
    return row.type;
  }
  const bedrooms = parseAmount(row.bedrooms);
  return `${bedrooms ? `${bedrooms}-bed` : 'Studio'} ${row.type.toLowerCase()}`;
};

/** An address starts with its building, which tells like flats apart. */
const titleOf = (row: Row<Column>, propertyType: string): string => {
  const [building = ''] = row.address.split(',');
  const places = building.includes(row.area)
    ? [building]
    : [building, row.area];
  return shortTitle(
    `${subjectOf(row, propertyType)} in ${places.filter(Boolean).join(', ') || row.city}`,
  );
};

export const RENTALS: Source<Column> = {
  file: 'rentals.csv',
  columns: COLUMNS,
  columnOf: { priceAED: 'price', propertyType: 'type', sizeSqft: 'size' },
  listingOf: row => {
    const { city, ...place } = placeIn(row.city);
    const propertyType = optionIn('propertyType', row.type, TYPES);
    const pinned = row.lat !== '' || row.lng !== '';
    return {
      ...place,
      ...(pinned && { lat: degreesIn(row.lat), lng: degreesIn(row.lng) }),
      category: 'property',
      title: titleOf(row, propertyType),
      description: row.address,
      priceAED: row.price,
      attrs: {
        purpose: 'rent',
        rentPeriod: 'yearly',
        propertyType,
        city,
        area: findEntry('area', row.area, city)?.id ?? OTHER,
        bedrooms: row.bedrooms.replace(/^studio$/i, '0'),
        bathrooms: row.bathrooms,
        sizeSqft: row.size,
        furnishing: optionIn('furnishing', row.furnishing, FURNISHINGS),
        // An agent's advert needs a permit number, which the file lacks.
        sellerType: 'owner',
      },
    };
  },
};
