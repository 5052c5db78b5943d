import { anySearch } from '../../../__tests__/support/searches';
import { demoAdverts } from '../../../dev/demo/adverts';
import { seededRandom } from '../../../dev/demo/adverts/random';
import { catalogEntries } from '../../../domain/catalog';
import { unique } from '../../../domain/collections';
import { totalOrder } from '../../../domain/data/query';
import { CATEGORIES } from '../../../domain/listing/category';
import { filterFields } from '../../../domain/listing/fields';
import { planRequests, REQUEST_ORDERS } from '../../../domain/requests/browse';
import { searchFromParams } from '../../../domain/search/params';
import { planSearch } from '../../../domain/search/plan';
import { SORTS } from '../../../domain/search/search';
import { parseQuery } from '../../../domain/search/text/parseQuery';
import committed from '../../../firestore.indexes.json';
import { indexFile, namedQueries } from '../indexFile';

const signature = ({ fieldPath, order, arrayConfig }) =>
  `${fieldPath} ${order ?? arrayConfig}`;

/** Every index as a list of fields, single-field ones included. */
const listed = file => [
  ...file.indexes.map(index => ({
    collection: `${index.queryScope} ${index.collectionGroup}`,
    fields: index.fields.map(signature),
  })),
  ...file.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(kind => ({
      collection: `${kind.queryScope} ${collectionGroup}`,
      fields: [signature({ fieldPath, ...kind })],
    })),
  ),
];

const shapeOf = ({ collection, group, where, orderBy }) => ({
  collection: `${group ? 'COLLECTION_GROUP' : 'COLLECTION'} ${collection}`,
  filters: where.map(
    ([path, operator]) =>
      `${path} ${operator.startsWith('array') ? 'CONTAINS' : 'ASCENDING'}`,
  ),
  sorts: orderBy.map(
    ([path, direction]) =>
      `${path} ${direction === 'asc' ? 'ASCENDING' : 'DESCENDING'}`,
  ),
});

/** Firestore's rule: indexes of the scope that end in the sort are merged, and must cover each filter. */
const isServed = ({ collection, filters, sorts }, indexes) => {
  const prefixes = indexes
    .filter(
      index =>
        index.collection === collection &&
        index.fields.slice(index.fields.length - sorts.length).join() ===
          sorts.join(),
    )
    .map(({ fields }) => fields.slice(0, fields.length - sorts.length))
    .filter(prefix => prefix.every(field => filters.includes(field)));
  return (
    filters.length + sorts.length === 0 ||
    (prefixes.length > 0 &&
      filters.every(field => prefixes.flat().includes(field)))
  );
};

/** Each filter that a category has, on its own, with every step of a range. */
const singleFilters = category =>
  [
    {},
    { words: 'sea' },
    { words: 'sea view' },
    { contains: '786' },
    { mask: '7X7' },
    ...filterFields(category).flatMap(field =>
      field.type === 'integer'
        ? field.steps.map(step => ({ [field.key]: `${step}-` }))
        : [
            {
              [field.key]:
                field.options?.[0] ??
                (field.catalog
                  ? catalogEntries(field.catalog)[0].id
                  : field.pattern
                    ? 'A'
                    : 'true'),
            },
          ],
    ),
  ].map(params => searchFromParams({ ...params, category }));

const plansOf = search =>
  [
    ...SORTS.map(sort => planSearch(search, sort)),
    planSearch(search, 'newest', 'seller'),
    planSearch(search, 'priceAsc', 'seller'),
  ].flatMap(plan => plan?.query ?? []);

const SHAPES = unique(
  [
    ...CATEGORIES.flatMap(singleFilters).flatMap(plansOf),
    ...['', 'patrol in dubai'].flatMap(text =>
      Object.keys(REQUEST_ORDERS).map(sort =>
        planRequests({ criteria: parseQuery(text), sort }),
      ),
    ),
    ...namedQueries(),
  ].map(query => JSON.stringify(shapeOf(query))),
).map(text => JSON.parse(text));

const INDEXES = listed(committed);

test('the committed file is what `npm run indexes` writes', () => {
  expect(committed).toEqual(indexFile());
});

test('it stays within 450 composite indexes and 200 field settings', () => {
  expect(committed.indexes.length).toBeLessThanOrEqual(450);
  expect(committed.fieldOverrides.length).toBeLessThanOrEqual(200);
});

test('it serves every named query, and every filter under every sort', () => {
  expect(SHAPES.filter(shape => !isServed(shape, INDEXES))).toEqual([]);
});

test('it serves random mixes of filters, within the limits on a query', () => {
  const random = seededRandom(1);
  const adverts = demoAdverts(200, 1, Date.now());
  for (const query of Array.from({ length: 300 }, () =>
    anySearch(random, adverts),
  ).flatMap(plansOf)) {
    const disjunctions = query.where.reduce(
      (product, [, , value]) => product * [value].flat().length,
      1,
    );
    expect(disjunctions).toBeLessThanOrEqual(30);
    expect(
      disjunctions * query.where.length + totalOrder(query).length,
    ).toBeLessThan(100);
    expect(isServed(shapeOf(query), INDEXES)).toBe(true);
  }
});

test('removing any one index leaves some query unserved', () => {
  const spare = INDEXES.filter(removed => {
    const rest = INDEXES.filter(index => index !== removed);
    return SHAPES.filter(({ filters, sorts }) =>
      removed.fields.every(field => [...filters, ...sorts].includes(field)),
    ).every(shape => isServed(shape, rest));
  });
  expect(spare).toEqual([]);
});
