import {
  type CollectionReference,
  type DocumentData,
  type Firestore,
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
  type Query,
  type Source,
  totalOrder,
} from '../../../domain/data/query';

export const collectionOf = <Name extends CollectionName>(
  db: Firestore,
  name: Name,
  conversationId?: string,
): CollectionReference<Documents[Name]> => {
  const stamped = TIMESTAMP_FIELDS[name];
  return db
    .collection(collectionPath(name, conversationId))
    .withConverter<Documents[Name]>({
      toFirestore: (data: DocumentData) =>
        stamped
          ? { ...data, [stamped]: Timestamp.fromMillis(data[stamped]) }
          : data,
      fromFirestore: snapshot => fromStored(name, snapshot.data()),
    });
};

const compile = <Name extends CollectionName>(
  db: Firestore,
  query: Query<Name>,
  after: Cursor | null,
): FirestoreQuery<Documents[Name]> => {
  let compiled: FirestoreQuery<Documents[Name]> = collectionOf(
    db,
    query.collection,
    query.conversationId,
  );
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
      cursor: [...query.orderBy.map(([path]) => doc.get(path)), doc.id],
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
