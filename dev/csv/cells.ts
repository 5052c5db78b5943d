import {
  type Emirate,
  EMIRATE_CENTRES,
  EMIRATES,
} from '../../domain/catalog/emirates';
import { findEntry } from '../../domain/catalog/lookup';
import { TITLE_LENGTH } from '../../domain/listing/checkListing';
import { type AttrKey, FIELDS } from '../../domain/listing/fields';

/** A title that fits, cut after a whole word where there is one. */
export const shortTitle = (title: string): string => {
  if (title.length <= TITLE_LENGTH.max) {
    return title;
  }
  const lastBreak = title
    .slice(0, TITLE_LENGTH.max + 1)
    .search(/[\s|/][^\s|/]*$/);
  return title
    .slice(0, lastBreak > TITLE_LENGTH.max / 2 ? lastBreak : TITLE_LENGTH.max)
    .replace(/[\s|/,،:;(&+*–-]+$/, '');
};

/**
 * The field's option that a cell names, in any case and among other words, as
 * in "GCC Specs". `synonyms` holds the wordings that contain no option.
 */
export const optionIn = (
  key: AttrKey,
  cell: string,
  synonyms: Record<string, string> = {},
): string => {
  const field = FIELDS[key];
  const options = field.type === 'choice' ? field.options : [];
  const words = ` ${cell.toLowerCase().replace(/[-/]/g, ' ')} `;
  const named = [
    ...Object.entries(synonyms),
    ...options.map(option => [option.toLowerCase(), option]),
  ].find(([wording]) => words.includes(` ${wording} `));
  return named?.[1] ?? cell;
};

interface Place {
  /** The city's id, or the cell itself when the catalogue lacks it. */
  city: string;
  emirate: Emirate | null;
  lat: number | null;
  lng: number | null;
}

/** A city's emirate, pinned at that emirate's centre. */
export const placeIn = (cell: string): Place => {
  const city = findEntry('city', cell);
  const emirate = EMIRATES.find(id => id === city?.parent);
  return city && emirate
    ? { city: city.id, emirate, ...EMIRATE_CENTRES[emirate] }
    : { city: cell, emirate: null, lat: null, lng: null };
};
