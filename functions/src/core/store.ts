import {
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type FirestoreDataConverter,
  type Query as FirestoreQuery,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  type CollectionName,
  collectionPath,
  type Documents,
  fromStored,
  TIMESTAMP_FIELDS,
} from '../../../domain/data/documents';
import {
  COUNT_LIMIT,
  type Cursor,
  cursorName,
  type Query,
  type Source,
  totalOrder,
} from '../../../domain/data/query';

const converterOf = <Name extends CollectionName>(
  name: Name,
): FirestoreDataConverter<Documents[Name]> => {
  const stamped = TIMESTAMP_FIELDS[name];
  return {
    toFirestore: (data: DocumentData) =>
      stamped
        ? { ...data, [stamped]: Timestamp.fromMillis(data[stamped]) }
        : data,
    fromFirestore: snapshot => fromStored(name, snapshot.data()),
  };
};

export const collectionOf = <Name extends CollectionName>(
  db: Firestore,
  name: Name,
  parentId?: string,
): CollectionReference<Documents[Name]> =>
  db
    .collection(collectionPath(name, parentId))
    .withConverter(converterOf(name));

const compile = <Name extends CollectionName>(
  db: Firestore,
  query: Query<Name>,
  after: Cursor | null,
): FirestoreQuery<Documents[Name]> => {
  let compiled: FirestoreQuery<Documents[Name]> = query.group
    ? db
        .collectionGroup(query.collection)
        .withConverter(converterOf(query.collection))
    : collectionOf(db, query.collection, query.parentId);
  for (const filter of query.where) {
    compiled = compiled.where(...filter);
  }
  for (const order of totalOrder(query)) {
    compiled = compiled.orderBy(...order);
  }
  if (after) {
    compiled = compiled.startAfter(...after);
  } else if (query.from !== undefined) {
    compiled = compiled.startAt(query.from);
  }
  return query.to === undefined ? compiled : compiled.endAt(query.to);
};

export const sourceOf = (db: Firestore, tx?: Transaction): Source => ({
  read: async (query, limit, after) => {
    const compiled = compile(db, query, after).limit(limit);
    const { docs } = await (tx ? tx.get(compiled) : compiled.get());
    return docs.map(doc => ({
      item: doc.data(),
      cursor: [
        ...query.orderBy.map(([path]) => doc.get(path)),
        cursorName(query, doc.ref),
      ],
    }));
  },
  count: async query =>
    (
      await compile(db, query, null)
        .limit(COUNT_LIMIT + 1)
        .count()
        .get()
    ).data().count,
});
