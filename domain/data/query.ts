import type { CollectionName, Documents } from './documents';

export const PAGE_SIZE = 20;
/** Counts are exact up to here. One more is counted, to know that there are more. */
export const COUNT_LIMIT = 1000;
export const ANY_OF_LIMIT = 30;

export type Filter = [
  path: string,
  operator: '==' | 'in' | 'array-contains' | 'array-contains-any',
  value: unknown,
];

export type Order = [path: string, direction: 'asc' | 'desc'];

/**
 * A query as data. The app and the functions run nothing else, so the index file
 * can be derived from these and checked against them.
 */
export interface Query<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** The chat whose messages, or the category whose cards, it reads. */
  parentId?: string;
  /** Reads the collection under every parent at once. */
  group?: true;
  where: Filter[];
  orderBy: Order[];
  /** Inclusive bounds on the first sort field, in the order of the sort. */
  from?: string | number;
  to?: string | number;
}

/** The sort with the document id added, which makes every position distinct. */
export const totalOrder = ({ orderBy }: Pick<Query, 'orderBy'>): Order[] => [
  ...orderBy,
  ['__name__', orderBy.at(-1)?.[1] ?? 'asc'],
];

/** A document's values in the total order. It survives being stored as JSON. */
export type Cursor = unknown[];

/** How a cursor names its document. In a group, only the whole path is distinct. */
export const cursorName = (
  { group }: Query,
  ref: { id: string; path: string },
): string => (group ? ref.path : ref.id);

export interface Row<Item> {
  item: Item;
  cursor: Cursor;
}

export interface Page<Item> {
  items: Item[];
  next: Cursor | null;
}

export interface Source {
  read<Name extends CollectionName>(
    query: Query<Name>,
    limit: number,
    after: Cursor | null,
  ): Promise<Row<Documents[Name]>[]>;
  /** Counts no further than one past `COUNT_LIMIT`. */
  count(query: Query): Promise<number>;
}
