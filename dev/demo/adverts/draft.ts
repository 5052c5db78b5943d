import {
  type CatalogEntry,
  catalogEntry,
  type CatalogName,
} from '../../../domain/catalog';
import type { Coordinates } from '../../../domain/catalog/emirates';
import {
  type ListingInput,
  TITLE_LENGTH,
} from '../../../domain/listing/checkListing';
import type { Locale } from '../../../domain/locale';
import type { Millis } from '../../../domain/time';
import type { Random } from './random';

export interface Author {
  random: Random;
  locale: Locale;
  now: Millis;
}

export type Wording = Pick<ListingInput, 'title' | 'description'>;

/** The part of a listing that differs by category. */
export type Draft = Wording &
  Pick<ListingInput, 'priceAED' | 'emirate' | 'lat' | 'lng' | 'attrs'>;

export const listedEntry = (catalog: CatalogName, id = ''): CatalogEntry => {
  const entry = catalogEntry(catalog, id);
  if (!entry) {
    throw new Error(`The ${catalog} catalogue has no "${id}".`);
  }
  return entry;
};

export const pinNear = (
  { lat, lng }: Coordinates,
  degrees: number,
  random: Random,
): Coordinates => {
  const nudged = (value: number): number =>
    Number((value + random.between(-degrees, degrees)).toFixed(5));
  return { lat: nudged(lat), lng: nudged(lng) };
};

/** Near the market value, and as round as sellers make their prices. */
export const askingPrice = (value: number, random: Random): number => {
  const step = 10 ** Math.floor(Math.log10(value / 20));
  const markup = random.between(-0.08, 0.08) + random.between(-0.08, 0.08);
  return Math.round((value * (1 + markup)) / step) * step;
};

const GROUPING = new Intl.NumberFormat('en-US');

export const grouped = (figure: number): string => GROUPING.format(figure);

/** Joins as many of the parts as fit in a title. */
export const headline = (parts: readonly string[], separator: string): string =>
  parts.filter(Boolean).reduce((title, part) => {
    const longer = title + separator + part;
    return longer.length > TITLE_LENGTH.max ? title : longer;
  });

export const advertText = (
  opening: string,
  points: readonly string[],
  closing: string,
): string =>
  [
    opening,
    points
      .filter(Boolean)
      .map(point => `• ${point}`)
      .join('\n'),
    closing,
  ].join('\n\n');
