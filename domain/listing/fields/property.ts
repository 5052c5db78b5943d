import { SELLER_TYPE_FIELD } from './common';
import type { FieldShape } from './field';

const HOMES = [
  'apartment',
  'villa',
  'townhouse',
  'penthouse',
  'hotelApartment',
] as const;
const FURNISHABLE = [...HOMES, 'compound', 'floor', 'office', 'shop'] as const;
const RENTED = { purpose: ['rent'] } as const;

export const PROPERTY_FIELDS = [
  {
    key: 'purpose',
    type: 'choice',
    options: ['rent', 'sale'],
    identity: true,
    filter: true,
  },
  {
    key: 'propertyType',
    type: 'choice',
    options: [...FURNISHABLE, 'building', 'warehouse', 'land'],
    identity: true,
    filter: true,
  },
  { key: 'city', type: 'catalog', catalog: 'city', filter: true },
  {
    key: 'area',
    type: 'catalog',
    catalog: 'area',
    parent: 'city',
    allowsOther: true,
    filter: true,
  },
  // 0 is a studio.
  {
    key: 'bedrooms',
    type: 'integer',
    min: 0,
    max: 20,
    steps: [1, 2, 3, 4, 5, 6, 7],
    shownWhen: { propertyType: HOMES },
    keyFact: true,
    filter: true,
  },
  {
    key: 'bathrooms',
    type: 'integer',
    min: 1,
    max: 20,
    steps: [1, 2, 3, 4, 5, 6],
    shownWhen: { propertyType: HOMES },
    keyFact: true,
    filter: true,
  },
  {
    key: 'sizeSqft',
    type: 'integer',
    min: 50,
    max: 10_000_000,
    steps: [
      400, 500, 650, 800, 1000, 1200, 1500, 2000, 2500, 3000, 4000, 5000, 7500,
      10_000,
    ],
    keyFact: true,
    filter: true,
  },
  {
    key: 'furnishing',
    type: 'choice',
    options: ['furnished', 'unfurnished', 'partly'],
    shownWhen: { propertyType: FURNISHABLE },
    filter: true,
  },
  // The period is part of the price: 5,000 a year is not 5,000 a month.
  {
    key: 'rentPeriod',
    type: 'choice',
    options: ['yearly', 'monthly', 'weekly', 'daily'],
    shownWhen: RENTED,
    identity: true,
    filter: true,
  },
  {
    key: 'cheques',
    type: 'integer',
    min: 1,
    max: 12,
    steps: [1, 2, 4, 6, 12],
    shownWhen: { ...RENTED, rentPeriod: ['yearly'] },
    optional: true,
    filter: true,
  },
  SELLER_TYPE_FIELD,
  {
    key: 'permitNumber',
    type: 'code',
    pattern: /^[A-Z0-9][A-Z0-9/-]{3,}$/,
    maxLength: 30,
    identity: true,
    requiredWhen: { sellerType: ['dealer'], emirate: ['dubai', 'abu-dhabi'] },
  },
] as const satisfies readonly FieldShape[];
