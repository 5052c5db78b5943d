import fs from 'node:fs';
import {
  deleteDoc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { unique } from '../../domain/collections';
import { collectionPath } from '../../domain/data/documents';
import { overNetwork } from '../../src/services/failure';
import { refOf } from '../../src/services/firestore/compile';
import { sourceOf } from '../../src/services/firestore/read';
import { CASES, CHAT, ROLES, SERVER_TIME } from '../support/accessTable';
import { clientOf, closeClients } from '../support/client';
import { newWorld, outcome } from '../support/world';

const world = newWorld();
const clients = Object.fromEntries(
  ROLES.map(role => [
    role,
    clientOf(world.projectId, role === 'guest' ? undefined : role),
  ]),
);

const stamped = (data, stamp) =>
  Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      value === SERVER_TIME ? stamp : value,
    ]),
  );

beforeAll(async () => {
  await Promise.all(
    ROLES.slice(1).map(id =>
      world.member({ id, role: id === 'moderator' ? 'moderator' : 'user' }),
    ),
  );
  await world.server.doc('conversations', 'car_owner').set(CHAT);
});
afterAll(closeClients);

test('every collection has a case', () => {
  const [, body] = /interface Documents \{(.*?)\n\}/s.exec(
    fs.readFileSync('domain/data/documents.ts', 'utf8'),
  );
  expect(unique(CASES.map(({ name }) => name)).sort()).toEqual(
    body.match(/(?<=^ {2})\w+(?=:)/gm).sort(),
  );
});

test.each(CASES.map(entry => [`${entry.name} ${entry.note ?? ''}`, entry]))(
  '%s',
  async (_, entry) => {
    const {
      name,
      id = 'one',
      parentId,
      filter,
      change = { note: 'changed' },
    } = entry;
    const data = { id, ...entry.data };
    const stored = world.server.db
      .collection(collectionPath(name, parentId))
      .doc(id);
    const restore = () => stored.set(stamped(data, new Date()));
    const ref = client => refOf(client, name, id, parentId);
    const operations = {
      get: client => getDocFromServer(ref(client)),
      list: client =>
        sourceOf(client).read(
          {
            collection: name,
            parentId,
            where: filter ? [filter] : [],
            orderBy: [],
          },
          20,
          null,
        ),
      create: client =>
        stored
          .delete()
          .then(() => setDoc(ref(client), stamped(data, serverTimestamp()))),
      update: client =>
        updateDoc(ref(client), stamped(change, serverTimestamp())),
      delete: client => deleteDoc(ref(client)),
    };

    for (const [operation, attempt] of Object.entries(operations)) {
      const results = {};
      for (const role of ROLES) {
        await restore();
        results[role] = await outcome(
          overNetwork(() => attempt(clients[role])),
        );
      }
      const expected = Object.fromEntries(
        ROLES.map(role => [
          role,
          entry[operation]?.includes(role) ? 'ok' : 'not-allowed',
        ]),
      );
      expect({ [operation]: results }).toEqual({ [operation]: expected });
    }
    await restore();
  },
);
