import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import {
  type DocumentReference,
  type Firestore,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { User } from '../../../domain/account/user';
import type {
  CallAccess,
  CallInput,
  CallName,
  CallOutput,
} from '../../../domain/calls/contract';
import { ensure } from '../../../domain/calls/errors';
import type { CollectionName, Documents } from '../../../domain/data/documents';
import type { Source } from '../../../domain/data/query';
import type { Millis } from '../../../domain/time';
import type { Providers } from '../providers/providers';
import { collectionOf, sourceOf } from './store';

/** Everything outside itself that a function uses. */
export interface Server {
  db: Firestore;
  auth: Auth;
  source: Source;
  providers: Providers;
  now(): Millis;
  /** Without an id, a new document. */
  doc<Name extends CollectionName>(
    name: Name,
    id?: string,
    parentId?: string,
  ): DocumentReference<Documents[Name]>;
}

export const createServer = (
  app: App,
  providers: Providers,
  now: () => Millis,
): Server => {
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    source: sourceOf(db),
    providers,
    now,
    doc: (name, id, parentId) => {
      const collection = collectionOf(db, name, parentId);
      return id === undefined ? collection.doc() : collection.doc(id);
    },
  };
};

/** The server inside one transaction. Firestore wants every read before any write. */
export interface Work extends Server {
  tx: Transaction;
  find<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Documents[Name] | undefined>;
  /** Refuses with `not-found` when the document is missing. */
  get<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Documents[Name]>;
}

export const transact = <Result>(
  server: Server,
  run: (work: Work) => Promise<Result>,
): Promise<Result> =>
  server.db.runTransaction(tx => {
    const find: Work['find'] = async (name, id) =>
      (await tx.get(server.doc(name, id))).data();
    const get: Work['get'] = async (name, id) => {
      const found = await find(name, id);
      ensure(found, 'not-found');
      return found;
    };
    return run({ ...server, source: sourceOf(server.db, tx), tx, find, get });
  });

export const provider = <Name extends keyof Providers>(
  { providers }: Server,
  name: Name,
): NonNullable<Providers[Name]> => {
  const found = providers[name];
  ensure(found, 'no-provider');
  return found;
};

export interface Caller<Account = User> {
  user: Account;
  /** The network address, for limits on callers without an account. */
  address: string;
}

export type Handler<Name extends CallName> = (
  server: Server,
  caller: Caller<
    CallAccess<Name> extends 'anyone' ? Pick<User, 'id'> | undefined : User
  >,
  input: CallInput<Name>,
) => Promise<CallOutput<Name>>;
