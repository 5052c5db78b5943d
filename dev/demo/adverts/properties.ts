import { EMIRATES } from '../../../domain/catalog/emirates';
import { deckOf } from './deck';
import {
  askingPrice,
  type Author,
  type Draft,
  listedEntry,
  pinNear,
} from './draft';
import {
  AREAS,
  PROPERTY_STOCK,
  type StockProperty,
  type StockType,
} from './propertyStock';
import { type PropertyFacts, propertyWording } from './propertyWording';
import type { Random } from './random';

/** Square feet, and the price of one beside the area's usual rate. */
const BUILDS: Record<
  StockType,
  { base: number; perBedroom: number; rate: number }
> = {
  apartment: { base: 430, perBedroom: 420, rate: 1 },
  hotelApartment: { base: 420, perBedroom: 380, rate: 1.1 },
  penthouse: { base: 1400, perBedroom: 800, rate: 1.4 },
  townhouse: { base: 600, perBedroom: 500, rate: 0.95 },
  villa: { base: 500, perBedroom: 850, rate: 1 },
  office: { base: 1300, perBedroom: 0, rate: 1.1 },
  shop: { base: 650, perBedroom: 0, rate: 2 },
  warehouse: { base: 6500, perBedroom: 0, rate: 0.9 },
  land: { base: 6000, perBedroom: 0, rate: 0.3 },
};

const dealProperty = deckOf(PROPERTY_STOCK);

const furnishingOf = (
  type: StockType,
  random: Random,
): PropertyFacts['furnishing'] => {
  if (type === 'land' || type === 'warehouse') {
    return undefined;
  }
  return type === 'hotelApartment'
    ? 'furnished'
    : random.weighted([
        ['furnished', 5],
        ['unfurnished', 4],
        ['partly', 1],
      ] as const);
};

const rentTerms = (
  { propertyType, area }: StockProperty,
  random: Random,
): Pick<PropertyFacts, 'rentPeriod' | 'cheques'> =>
  propertyType === 'hotelApartment' ||
  (propertyType === 'apartment' && area === 'abu-dhabi-khalifa-city')
    ? { rentPeriod: 'monthly' }
    : { rentPeriod: 'yearly', cheques: random.pick([1, 2, 4, 4, 4, 6, 12]) };

const marketValue = ({ area }: StockProperty, facts: PropertyFacts): number => {
  const [, , rent, price] = AREAS[area];
  return (
    facts.sizeSqft *
    (facts.purpose === 'rent' ? rent : price) *
    BUILDS[facts.propertyType].rate *
    (facts.bedrooms === 0 ? 1.2 : 1) *
    (facts.furnishing === 'furnished' ? 1.06 : 1) *
    (facts.rentPeriod === 'monthly' ? 1.2 / 12 : 1)
  );
};

export const propertyDraft = (index: number, author: Author): Draft => {
  const { random } = author;
  const { item: stock, turn } = dealProperty(index);
  const { purpose, propertyType, area } = stock;
  const [lat, lng] = AREAS[area];
  const city = listedEntry('city', listedEntry('area', area).parent);
  const bedrooms = stock.bedrooms[turn % stock.bedrooms.length];
  const { base, perBedroom } = BUILDS[propertyType];
  const byAgent = random.chance(0.7);
  const attrs: PropertyFacts = {
    purpose,
    propertyType,
    city: city.id,
    area,
    bedrooms,
    bathrooms: bedrooms ? bedrooms + random.integer(0, 1) : 1,
    sizeSqft: Math.round(
      (base + perBedroom * (bedrooms ?? 0)) * random.between(0.87, 1.13),
    ),
    furnishing: furnishingOf(propertyType, random),
    sellerType: byAgent ? 'dealer' : 'owner',
    ...(byAgent && {
      permitNumber: `71${random.integer(10_000_000, 99_999_999)}`,
    }),
    ...(purpose === 'rent' && rentTerms(stock, random)),
  };
  return {
    ...propertyWording(attrs, author),
    ...pinNear({ lat, lng }, 0.003, random),
    priceAED: askingPrice(marketValue(stock, attrs), random),
    emirate: EMIRATES.find(emirate => emirate === city.parent) ?? null,
    attrs,
  };
};
