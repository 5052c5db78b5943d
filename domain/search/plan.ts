import { entriesOf } from '../collections';
import type { Filter, Order, Query } from '../data/query';
import { type Field, type FieldKey, FIELDS } from '../listing/fields';
import { isAlwaysGiven } from '../listing/fields/field';
import { stepsAround } from './index/steps';
import { termChoices, type TermKind } from './index/terms';
import { isImpliedByChild, leftWhole } from './narrowing';
import type { Search, Sort } from './search';

export const SORT_ORDERS: Record<Sort, Order[]> = {
  newest: [['publishedAt', 'desc']],
  priceAsc: [['sortPrice', 'asc']],
  priceDesc: [['sortPrice', 'desc']],
  popular: [
    ['popularity', 'desc'],
    ['publishedAt', 'desc'],
  ],
  featured: [
    ['rankWeight', 'desc'],
    ['publishedAt', 'desc'],
  ],
};

/** Firestore's limits on a query once its any-of filters are multiplied out. */
const MAX_DISJUNCTIONS = 30;
const MAX_COMPONENTS = 100;
/** Two sort fields, the document id and the parent path. */
const FIXED_COMPONENTS = 4;

export const termsPath = (kind: TermKind): string => `index.${kind}`;

export const stepPath = (slot: string): string => `index.steps.${slot}`;

export const choicePath = (key: FieldKey): string =>
  key === 'emirate' ? key : `attrs.${key}`;

export const sortsByPrice = (sort: Sort): boolean =>
  sort === 'priceAsc' || sort === 'priceDesc';

export interface Plan {
  query: Query<'listingCards'>;
  /** False when the query lets through cards that the phone must still reject. */
  exact: boolean;
}

const choiceFilter = (key: FieldKey, values: string[]): Filter => {
  if (FIELDS[key].type === 'flag') {
    return [choicePath(key), '==', true];
  }
  return values.length === 1
    ? [choicePath(key), '==', values[0]]
    : [choicePath(key), 'in', values];
};

/** Choices that every card passes anyway, and that would only multiply the query. */
const goesWithoutSaying = (search: Search, key: FieldKey): boolean => {
  const field: Field = FIELDS[key];
  return field.type === 'choice'
    ? isAlwaysGiven(field) &&
        field.options.length === search.choices[key]?.length
    : isImpliedByChild(search, key);
};

const widthOf = ([, , value]: Filter): number =>
  Array.isArray(value) ? value.length : 1;

/** As many filters as Firestore will take, the narrowest first. */
const withinLimits = (filters: Filter[]): Filter[] => {
  let disjunctions = 1;
  return [...filters]
    .sort((a, b) => widthOf(a) - widthOf(b))
    .filter((filter, index) => {
      disjunctions *= widthOf(filter);
      return (
        disjunctions <= MAX_DISJUNCTIONS &&
        disjunctions * (index + 1) + FIXED_COMPONENTS <= MAX_COMPONENTS
      );
    });
};

/** The indexed query that comes closest to a search. Null if nothing can match. */
export const planSearch = (
  search: Search,
  sort: Sort,
  ownerId?: string,
): Plan | null => {
  const ranges = entriesOf(search.ranges);
  if (ranges.some(([, { min = 0, max = Infinity }]) => min > max)) {
    return null;
  }
  const price = sortsByPrice(sort) ? search.ranges.priceAED : undefined;
  const steps = ranges
    .filter(([key]) => !price || key !== 'priceAED')
    .map(([key, bounds]) => stepsAround(search.category, key, bounds));
  const [term, ...otherTerms] = termChoices(search);

  const wanted: Filter[] = [
    ...entriesOf(search.choices)
      .filter(
        ([key]) =>
          FIELDS[key].type !== 'tags' &&
          !leftWhole(search, key) &&
          !goesWithoutSaying(search, key),
      )
      .map(([key, values]) => choiceFilter(key, values)),
    ...steps.flatMap(({ slots }) =>
      slots.map(([slot, value]): Filter => [stepPath(slot), '==', value]),
    ),
  ];
  if (term) {
    wanted.push([termsPath(term.kind), 'array-contains-any', term.anyOf]);
  }
  if (ownerId) {
    wanted.push(['ownerId', '==', ownerId]);
  }
  const where = withinLimits(wanted);
  const [from, to] =
    sort === 'priceDesc' ? [price?.max, price?.min] : [price?.min, price?.max];

  return {
    query: {
      collection: 'listingCards',
      parentId: search.category,
      where,
      orderBy: SORT_ORDERS[sort],
      from,
      to,
    },
    exact:
      where.length === wanted.length &&
      steps.every(({ exact }) => exact) &&
      (term?.exact ?? true) &&
      otherTerms.length === 0,
  };
};
