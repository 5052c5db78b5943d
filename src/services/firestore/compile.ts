import {
  collection,
  collectionGroup,
  doc,
  type DocumentReference,
  endAt,
  limit,
  orderBy,
  query as firestoreQuery,
  type Query as FirestoreQuery,
  type QuerySnapshot,
  startAfter,
  startAt,
  Timestamp,
  where,
} from 'firebase/firestore';
import {
  type CollectionName,
  collectionPath,
  type Documents,
  fromStored,
} from '../../../domain/data/documents';
import {
  type Cursor,
  cursorName,
  type Query,
  type Row,
  totalOrder,
} from '../../../domain/data/query';
import type { Backend } from '../backend';

/** An id from a link is text, and must not be able to name another path. */
const asSegment = (id: string): string =>
  id.replace(/[^\w-]|^__/g, '-').slice(0, 200) || '-';

const pathOf = (name: CollectionName, parentId?: string): string =>
  collectionPath(name, parentId && asSegment(parentId));

export const refOf = (
  { db }: Backend,
  name: CollectionName,
  id: string,
  parentId?: string,
): DocumentReference => doc(db, pathOf(name, parentId), asSegment(id));

const toCursorValue = (value: unknown): unknown =>
  value instanceof Timestamp ? [value.seconds, value.nanoseconds] : value;

const fromCursorValue = (value: unknown): unknown =>
  Array.isArray(value) ? new Timestamp(value[0], value[1]) : value;

export const compile = (
  { db }: Backend,
  query: Query,
  size: number,
  after: Cursor | null = null,
): FirestoreQuery => {
  const start = query.from === undefined ? [] : [startAt(query.from)];
  return firestoreQuery(
    query.group
      ? collectionGroup(db, query.collection)
      : collection(db, pathOf(query.collection, query.parentId)),
    ...query.where.map(filter => where(...filter)),
    ...totalOrder(query).map(order => orderBy(...order)),
    ...(after ? [startAfter(...after.map(fromCursorValue))] : start),
    ...(query.to === undefined ? [] : [endAt(query.to)]),
    limit(size),
  );
};

export const rowsOf = <Name extends CollectionName>(
  query: Query<Name>,
  { docs }: QuerySnapshot,
): Row<Documents[Name]>[] =>
  docs.map(row => ({
    item: fromStored(
      query.collection,
      row.data({ serverTimestamps: 'estimate' }),
    ),
    cursor: [
      ...query.orderBy.map(([path]) => toCursorValue(row.get(path))),
      cursorName(query, row.ref),
    ],
  }));
