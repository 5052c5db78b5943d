import type { Weighted } from './random';

type Area = readonly [
  lat: number,
  lng: number,
  yearlyRentPerSqft: number,
  pricePerSqft: number,
];

export const AREAS = {
  'dubai-dubai-marina': [25.0805, 55.1415, 120, 1950],
  'dubai-jumeirah-village-circle': [25.06, 55.209, 92, 1250],
  'dubai-jumeirah-lake-towers': [25.071, 55.146, 108, 1500],
  'dubai-downtown-dubai': [25.194, 55.276, 165, 2900],
  'dubai-business-bay': [25.184, 55.272, 125, 2050],
  'dubai-palm-jumeirah': [25.1225, 55.1285, 175, 3900],
  'dubai-dubai-hills-estate': [25.11, 55.255, 115, 2400],
  'dubai-arabian-ranches': [25.053, 55.268, 85, 1900],
  'dubai-town-square': [25.005, 55.295, 72, 1250],
  'dubai-mirdif': [25.22, 55.42, 48, 1000],
  'dubai-deira': [25.268, 55.322, 70, 950],
  'dubai-al-quoz': [25.13, 55.232, 58, 700],
  'abu-dhabi-al-reem-island': [24.496, 54.406, 84, 1350],
  'abu-dhabi-yas-island': [24.492, 54.605, 88, 1500],
  'abu-dhabi-saadiyat-island': [24.537, 54.437, 115, 2400],
  'abu-dhabi-khalifa-city': [24.42, 54.575, 48, 900],
  'abu-dhabi-mussafah': [24.352, 54.503, 34, 400],
  'al-ain-al-jimi': [24.248, 55.73, 28, 520],
  'sharjah-al-majaz': [25.325, 55.387, 42, 650],
  'sharjah-aljada': [25.315, 55.475, 56, 1050],
  'sharjah-tilal-city': [25.27, 55.62, 42, 800],
  'ajman-al-nuaimiya': [25.388, 55.452, 34, 430],
  'ajman-al-yasmeen': [25.39, 55.59, 27, 450],
  'ras-al-khaimah-al-hamra-village': [25.69, 55.783, 56, 1050],
  'umm-al-quwain-al-salamah': [25.495, 55.59, 24, 400],
  'fujairah-al-faseel': [25.152, 56.348, 30, 520],
} satisfies Record<string, Area>;

type HomeType =
  'apartment' | 'penthouse' | 'hotelApartment' | 'villa' | 'townhouse';
export type StockType = HomeType | 'office' | 'shop' | 'warehouse' | 'land';

export interface StockProperty {
  purpose: 'rent' | 'sale';
  propertyType: StockType;
  area: keyof typeof AREAS;
  /** Taken in turn; empty for a property that is not a home. */
  bedrooms: number[];
}

type Row = [area: keyof typeof AREAS, share: number, ...bedrooms: number[]];

const market = (
  purpose: StockProperty['purpose'],
  propertyType: StockType,
  rows: Row[],
): Weighted<StockProperty> =>
  rows.map(([area, share, ...bedrooms]) => [
    { purpose, propertyType, area, bedrooms },
    share,
  ]);

/** Shares add up to 140, the properties in a demo of 400 adverts. */
export const PROPERTY_STOCK: Weighted<StockProperty> = [
  ...market('rent', 'apartment', [
    ['dubai-dubai-marina', 12, 2],
    ['dubai-jumeirah-village-circle', 11, 1],
    ['dubai-jumeirah-lake-towers', 11, 0],
    ['abu-dhabi-al-reem-island', 11, 2],
    ['dubai-dubai-marina', 3, 1, 3],
    ['dubai-jumeirah-village-circle', 2, 0, 2],
    ['dubai-jumeirah-lake-towers', 2, 1, 2],
    ['abu-dhabi-al-reem-island', 2, 1, 3],
    ['dubai-downtown-dubai', 3, 1, 2],
    ['dubai-business-bay', 2, 0, 1],
    ['abu-dhabi-khalifa-city', 2, 0, 1],
    ['sharjah-al-majaz', 4, 1, 2, 3],
    ['ajman-al-nuaimiya', 3, 0, 1, 2],
    ['fujairah-al-faseel', 2, 2, 1],
  ]),
  ...market('sale', 'villa', [
    ['dubai-dubai-hills-estate', 4, 4, 5],
    ['dubai-palm-jumeirah', 2, 5, 6],
    ['dubai-arabian-ranches', 2, 3, 4],
    ['abu-dhabi-saadiyat-island', 2, 4, 5],
    ['ajman-al-yasmeen', 3, 4, 5],
    ['ras-al-khaimah-al-hamra-village', 2, 4],
  ]),
  ...market('sale', 'apartment', [
    ['dubai-dubai-marina', 4, 2, 1],
    ['dubai-downtown-dubai', 3, 1, 2, 3],
    ['dubai-jumeirah-village-circle', 3, 1, 0],
    ['abu-dhabi-al-reem-island', 3, 1, 2],
    ['sharjah-aljada', 2, 1, 2],
    ['ras-al-khaimah-al-hamra-village', 1, 1],
  ]),
  ...market('rent', 'villa', [
    ['dubai-arabian-ranches', 2, 3, 4],
    ['dubai-mirdif', 2, 3, 4],
    ['abu-dhabi-khalifa-city', 3, 4, 5],
    ['al-ain-al-jimi', 2, 4, 5],
    ['umm-al-quwain-al-salamah', 1, 3],
  ]),
  ...market('rent', 'office', [['dubai-business-bay', 3]]),
  ...market('rent', 'townhouse', [['dubai-town-square', 3, 3, 4]]),
  ...market('sale', 'land', [
    ['sharjah-tilal-city', 1],
    ['ajman-al-yasmeen', 2],
  ]),
  ...market('sale', 'townhouse', [
    ['abu-dhabi-yas-island', 2, 3],
    ['sharjah-aljada', 2, 3, 2],
  ]),
  ...market('rent', 'shop', [
    ['dubai-deira', 1],
    ['sharjah-al-majaz', 1],
  ]),
  ...market('sale', 'penthouse', [['dubai-dubai-marina', 2, 4, 3]]),
  ...market('rent', 'warehouse', [
    ['dubai-al-quoz', 1],
    ['abu-dhabi-mussafah', 1],
  ]),
  ...market('rent', 'hotelApartment', [['dubai-business-bay', 3, 1, 2]]),
];
