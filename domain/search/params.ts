import { catalogEntry, OTHER } from '../catalog';
import { entriesOf, unique } from '../collections';
import { ungrouped } from '../input/text';
import { CATEGORIES } from '../listing/category';
import { cleanCode } from '../listing/checkAttrs';
import { type Field, filterFields } from '../listing/fields';
import {
  type Bounds,
  type DigitRules,
  emptySearch,
  type Search,
  SEARCH_TEXT_LIMIT,
} from './search';
import { termOf } from './text/glossary';

/** A search as flat text, for route params, links and storage: `year=2020-`. */
export type SearchParams = Readonly<Record<string, string | undefined>>;

export const DIGIT_RULES = [
  'mask',
  'startsWith',
  'endsWith',
  'contains',
] as const satisfies readonly (keyof DigitRules)[];

export const CHOICE_LIMIT = 30;
export const ENCODED_SEARCH_LIMIT = 6000;

export const searchToParams = (search: Search): SearchParams => ({
  category: search.category,
  ...Object.fromEntries(
    entriesOf(search.choices).map(([key, values]) => [key, values.join(',')]),
  ),
  ...Object.fromEntries(
    entriesOf(search.ranges).map(([key, { min, max }]) => [
      key,
      `${min ?? ''}-${max ?? ''}`,
    ]),
  ),
  ...search.digits,
  ...(search.words.length > 0 && { words: search.words.join(' ') }),
});

const isOption = (field: Field, value: string): boolean => {
  switch (field.type) {
    case 'choice':
    case 'tags':
      return field.options.includes(value);
    case 'catalog':
      return (
        value === OTHER || catalogEntry(field.catalog, value) !== undefined
      );
    case 'code':
      return value.length <= field.maxLength && field.pattern.test(value);
    default:
      return value === 'true';
  }
};

const readChoices = (field: Field, text: string): string[] =>
  unique((field.type === 'code' ? cleanCode(text) : text).split(','))
    .filter(value => isOption(field, value))
    .slice(0, CHOICE_LIMIT)
    .sort();

const readBounds = (text: string): Bounds | null => {
  const [, min, dash, upper] =
    /^(\d{0,12})(?:\.\d+)?(-?)(\d{0,12})(?:\.\d+)?$/.exec(text) ?? [];
  const max = dash ? upper : min;
  return min || max
    ? { ...(min && { min: Number(min) }), ...(max && { max: Number(max) }) }
    : null;
};

/** A typed digit rule in its stored form, or null if it isn't one. */
export const readDigitRule = (
  rule: keyof DigitRules,
  text: string,
): string | null => {
  const digits = ungrouped(text).replace(/[x*?؟_×]/g, 'X');
  return (rule === 'mask' ? /^[\dX]{1,10}$/ : /^\d{1,10}$/).test(digits)
    ? digits
    : null;
};

/** Keeps what the category can be searched by, in one order, and drops the rest. */
export const searchFromParams = (params: SearchParams): Search => {
  const text = (key: string): string => String(params[key] ?? '');
  const search = emptySearch(
    CATEGORIES.find(category => category === params.category) ?? 'car',
  );

  for (const field of filterFields(search.category)) {
    const bounds = field.type === 'integer' && readBounds(text(field.key));
    const choices =
      field.type === 'integer' ? [] : readChoices(field, text(field.key));
    if (bounds) {
      search.ranges[field.key] = bounds;
    } else if (choices.length > 0) {
      search.choices[field.key] = choices;
    }
  }
  for (const rule of search.category === 'number' ? DIGIT_RULES : []) {
    const digits = readDigitRule(rule, text(rule));
    if (digits) {
      search.digits[rule] = digits;
    }
  }
  search.words = unique(
    text('words')
      .slice(0, SEARCH_TEXT_LIMIT)
      .match(/[^\s&=:|]+/g)
      ?.map(termOf) ?? [],
  ).sort();
  return search;
};

/** Equal meanings give equal values, so a search can be a cache key. */
export const tidySearch = (search: Search): Search =>
  searchFromParams(searchToParams(search));

/** A tidy search holds no `&` or `=`, so nothing needs escaping. */
export const encodeSearch = (search: Search): string =>
  Object.entries(searchToParams(tidySearch(search)))
    .map(pair => pair.join('='))
    .join('&');

export const decodeSearch = (text: string): Search =>
  searchFromParams(
    Object.fromEntries(text.split('&').map(pair => pair.split('='))),
  );

/** A stored search may spell a word that the glossary has learnt since. */
export const isSameSearch = (stored: string, search: Search): boolean =>
  encodeSearch(decodeSearch(stored)) === encodeSearch(search);
