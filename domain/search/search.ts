import type { Category } from '../listing/category';
import type { FieldKey } from '../listing/fields';

export const SEARCH_TEXT_LIMIT = 200;

export const SORTS = [
  'newest',
  'priceAsc',
  'priceDesc',
  'popular',
  'featured',
] as const;

export type Sort = (typeof SORTS)[number];

/** Both ends are included. */
export interface Bounds {
  min?: number;
  max?: number;
}

export interface DigitRules {
  startsWith?: string;
  endsWith?: string;
  contains?: string;
  /** The whole number, with X for any digit: `7X7X7`. */
  mask?: string;
}

/** What someone is looking for. Every part must hold. */
export interface Criteria {
  /** Any one of the values. A flag that must be on is `['true']`. */
  choices: Partial<Record<FieldKey, string[]>>;
  /** Integer fields. Rents compare as yearly figures. */
  ranges: Partial<Record<FieldKey, Bounds>>;
  digits: DigitRules;
  /** Terms that the title must contain: see text/glossary.ts. */
  words: string[];
}

/** A results page, a saved search and a wanted request are each one of these. */
export interface Search extends Criteria {
  category: Category;
}

/** What typed text means. The category is null when the text doesn't settle it. */
export interface ParsedQuery extends Criteria {
  category: Category | null;
}

export const emptySearch = (category: Category): Search => ({
  category,
  choices: {},
  ranges: {},
  digits: {},
  words: [],
});
