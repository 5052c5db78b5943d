import { unique } from '../../domain/collections';
import {
  type CollectionName,
  EXPIRING_COLLECTIONS,
} from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import type { Filter, Order, Query } from '../../domain/data/query';
import { CATEGORIES } from '../../domain/listing/category';
import { filterFields } from '../../domain/listing/fields';
import { REQUEST_ORDERS } from '../../domain/requests/browse';
import { stepsOf } from '../../domain/search/index/steps';
import { TERM_KINDS } from '../../domain/search/index/terms';
import {
  choicePath,
  SORT_ORDERS,
  sortsByPrice,
  stepPath,
  termsPath,
} from '../../domain/search/plan';
import { type Sort, SORTS } from '../../domain/search/search';

export interface IndexField {
  fieldPath: string;
  order?: 'ASCENDING' | 'DESCENDING';
  arrayConfig?: 'CONTAINS';
}

interface Index {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  ttl?: true;
  indexes: (Omit<IndexField, 'fieldPath'> & Pick<Index, 'queryScope'>)[];
}

export interface IndexFile {
  indexes: Index[];
  fieldOverrides: FieldOverride[];
}

const equality = (path: string): Filter => [path, '==', null];
const membership = (path: string): Filter => [path, 'array-contains', null];

/** Firestore merges these, so that one for each filter and sort serves any mix of filters. */
const mergeable = (
  collection: CollectionName,
  filters: Filter[],
  orderBy: Order[],
): Query[] => filters.map(filter => ({ collection, where: [filter], orderBy }));

const searchQueries = (sort: Sort): Query[] => {
  const choices = CATEGORIES.flatMap(filterFields).filter(
    ({ type }) => type !== 'integer' && type !== 'tags',
  );
  const steps = CATEGORIES.flatMap(stepsOf).filter(
    ({ key }) => key !== 'priceAED' || !sortsByPrice(sort),
  );
  // A seller's fitting cards are listed newest first, and a blocked one's counted by price.
  const owner = sort === 'newest' || sort === 'priceAsc' ? ['ownerId'] : [];
  const paths = [
    ...owner,
    ...choices.map(({ key }) => choicePath(key)),
    ...steps.map(({ slot }) => stepPath(slot)),
  ];
  const orderBy = SORT_ORDERS[sort];
  return [
    { collection: 'listingCards', where: [], orderBy },
    ...mergeable(
      'listingCards',
      [...paths.map(equality), ...TERM_KINDS.map(termsPath).map(membership)],
      orderBy,
    ),
  ];
};

const requestQueries = (orderBy: Order[]): Query[] =>
  mergeable(
    'requests',
    [...['status', 'category', 'emirate'].map(equality), membership('topics')],
    orderBy,
  );

/** Only a query's shape matters here, so its arguments are left out. */
export const namedQueries = (): Query[] =>
  Object.values(QUERIES).map(build => (build as () => Query)());

const indexesFor = ({ collection, group, where, orderBy }: Query): Index[] => {
  const filters = where.map(([fieldPath, operator]): IndexField =>
    operator.startsWith('array')
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: 'ASCENDING' },
  );
  const sorts = orderBy.map(([fieldPath, direction]): IndexField => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  const lists =
    sorts.length > 0 ? [[...filters, ...sorts]] : filters.map(field => [field]);
  return lists.map(fields => ({
    collectionGroup: collection,
    queryScope: group ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields,
  }));
};

/** The indexes that the app and the functions need. Every other field is exempted. */
export const indexFile = (): IndexFile => {
  const queries = [
    ...SORTS.flatMap(searchQueries),
    ...Object.values(REQUEST_ORDERS).flatMap(requestQueries),
    ...namedQueries(),
  ];
  const needed = unique(
    queries.flatMap(indexesFor).map(index => JSON.stringify(index)),
  ).map((text): Index => JSON.parse(text));

  const overrides = new Map<string, FieldOverride>();
  const overrideFor = (
    collectionGroup: string,
    fieldPath: string,
  ): FieldOverride => {
    const override = overrides.get(`${collectionGroup}/${fieldPath}`) ?? {
      collectionGroup,
      fieldPath,
      indexes: [],
    };
    overrides.set(`${collectionGroup}/${fieldPath}`, override);
    return override;
  };
  for (const { collectionGroup, queryScope, fields } of needed) {
    overrideFor(collectionGroup, '*');
    for (const { fieldPath, ...kind } of fields.length === 1 ? fields : []) {
      overrideFor(collectionGroup, fieldPath).indexes.push({
        ...kind,
        queryScope,
      });
    }
  }
  EXPIRING_COLLECTIONS.forEach(
    name => (overrideFor(name, 'deleteAt').ttl = true),
  );

  return {
    indexes: needed.filter(({ fields }) => fields.length > 1),
    fieldOverrides: [...overrides.values()],
  };
};
