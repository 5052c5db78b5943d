import { catalogEntry } from '../catalog';
import { entriesOf } from '../collections';
import type { Category } from '../listing/category';
import { type Field, type FieldKey, filterFields } from '../listing/fields';
import { tidySearch } from './params';
import type { Bounds, DigitRules, Search } from './search';
import { parseQueryIn } from './text/parseQuery';

/** What typed text means, in the category that it names or else the current one. */
export const searchForText = (text: string, current: Category): Search =>
  tidySearch(parseQueryIn(text, current));

/** Whether listings that fit the search so far can have this field at all. */
export const canFilterBy = (search: Search, field: Field): boolean =>
  Object.entries(field.shownWhen ?? {}).every(
    ([key, allowed]) =>
      search.choices[key as FieldKey]?.some(value => allowed.includes(value)) ??
      true,
  );

/** Also drops what depended on the old choice: a make's models, a rent's cheques. */
export const withChoices = (
  search: Search,
  key: FieldKey,
  values: string[],
): Search => {
  const next = tidySearch({
    ...search,
    choices: { ...search.choices, [key]: values },
  });
  for (const field of filterFields(search.category)) {
    if (!canFilterBy(next, field)) {
      delete next.choices[field.key];
      delete next.ranges[field.key];
    } else if (field.type === 'catalog' && field.parent === key) {
      next.choices[field.key] = next.choices[field.key]?.filter(id =>
        values.includes(catalogEntry(field.catalog, id)?.parent ?? ''),
      );
    }
  }
  return tidySearch(next);
};

export const withRange = (
  search: Search,
  key: FieldKey,
  bounds: Bounds,
): Search =>
  tidySearch({ ...search, ranges: { ...search.ranges, [key]: bounds } });

export const withDigitRule = (
  search: Search,
  rule: keyof DigitRules,
  digits: string,
): Search =>
  tidySearch({ ...search, digits: { ...search.digits, [rule]: digits } });

/** One removable part of a search. */
export type SearchPart =
  | { type: 'choice'; key: FieldKey; value: string }
  | { type: 'range'; key: FieldKey; bounds: Bounds }
  | { type: 'digits'; rule: keyof DigitRules; value: string }
  | { type: 'word'; value: string };

export const partsOf = (search: Search): SearchPart[] => {
  const [price, emirate, ...specifications] = filterFields(search.category).map(
    ({ key }): SearchPart[] => {
      const bounds = search.ranges[key];
      return bounds
        ? [{ type: 'range', key, bounds }]
        : (search.choices[key] ?? []).map(value => ({
            type: 'choice',
            key,
            value,
          }));
    },
  );
  return [
    ...specifications.flat(),
    ...entriesOf(search.digits).map(([rule, value]): SearchPart => ({
      type: 'digits',
      rule,
      value,
    })),
    ...(emirate ?? []),
    ...(price ?? []),
    ...search.words.map((value): SearchPart => ({ type: 'word', value })),
  ];
};

export const withoutPart = (search: Search, part: SearchPart): Search => {
  switch (part.type) {
    case 'choice':
      return withChoices(
        search,
        part.key,
        (search.choices[part.key] ?? []).filter(value => value !== part.value),
      );
    case 'range':
      return withRange(search, part.key, {});
    case 'digits':
      return withDigitRule(search, part.rule, '');
    case 'word':
      return {
        ...search,
        words: search.words.filter(word => word !== part.value),
      };
  }
};
