import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { joinIds } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { readAll } from '../../domain/data/scan';
import { REASONS_FOR } from '../../domain/moderation/verdict';
import { NOTIFICATION_TYPES } from '../../domain/notifications/notification';
import { withRange } from '../../domain/search/refine';
import { emptySearch } from '../../domain/search/search';
import { SECOND } from '../../domain/time';
import { overNetwork } from '../../src/services/failure';
import { refOf } from '../../src/services/firestore/compile';
import {
  addSavedSearch,
  fileReport,
  markChatRead,
  writeBlock,
  writePreferences,
} from '../../src/services/firestore/ownWrites';
import { readDoc, sourceOf } from '../../src/services/firestore/read';
import { clientOf, closeClients } from '../support/client';
import { GROUNDS } from '../support/market';
import { newWorld, outcome } from '../support/world';

const world = newWorld();
let buyer, seller, listing, chat, asBuyer, asSeller;

const attempt = write => outcome(overNetwork(() => write));
const send = (client, changes = {}) => {
  const { id = randomUUID() } = changes;
  const message = {
    id,
    conversationId: chat,
    senderId: client.auth.currentUser.uid,
    kind: 'text',
    text: 'Hello',
    sentAt: serverTimestamp(),
    ...changes,
  };
  return attempt(setDoc(refOf(client, 'messages', id, chat), message));
};

beforeEach(async () => {
  [buyer, seller] = await Promise.all([world.member(), world.member()]);
  [asBuyer, asSeller] = [buyer, seller].map(({ id }) =>
    clientOf(world.projectId, id),
  );
  listing = await world.publish(seller);
  chat = (await buyer.say({ listingId: listing.id, buyerId: buyer.id }, 'Hi'))
    .conversationId;
});
afterAll(closeClients);

test('a user cannot give themselves a role, money, a badge or another login', async () => {
  for (const change of [
    { role: 'moderator' },
    { walletBalanceFils: 1 },
    { verification: 'verified' },
    { phone: '+971501234567' },
    { ratingAvg: 5 },
    { displayName: ' ' },
    { displayName: 'x'.repeat(51) },
    { locale: 'fr' },
    { muted: ['all'] },
  ]) {
    expect([
      change,
      await attempt(updateDoc(refOf(asBuyer, 'users', buyer.id), change)),
    ]).toEqual([change, 'not-allowed']);
  }
  expect(
    await outcome(
      writePreferences(asBuyer, buyer.id, {
        displayName: 'م'.repeat(50),
        locale: 'ar',
        muted: [...NOTIFICATION_TYPES],
      }),
    ),
  ).toBe('ok');
});

test('a message is its sender’s own text, within the limit', async () => {
  for (const change of [
    { senderId: seller.id },
    { kind: 'system' },
    { kind: 'offer' },
    { amountAED: 1 },
    { text: ' ' },
    { text: 'x'.repeat(2001) },
    { sentAt: new Date(0) },
    { id: 'offer_1' },
  ]) {
    expect([change, await send(asBuyer, change)]).toEqual([
      change,
      'not-allowed',
    ]);
  }
  expect(await send(asBuyer, { text: 'م'.repeat(2000) })).toBe('ok');
  expect(await send(asSeller, { text: '😀'.repeat(1000) })).toBe('ok');
});

test('a block stops messages both ways until it is lifted', async () => {
  await writeBlock(asSeller, seller.id, buyer.id, true);
  expect([await send(asBuyer), await send(asSeller)]).toEqual([
    'not-allowed',
    'not-allowed',
  ]);
  await writeBlock(asSeller, seller.id, buyer.id, false);
  expect(await send(asBuyer)).toBe('ok');
});

test('a suspended user can neither message nor report', async () => {
  await (
    await world.moderator()
  ).call('setSuspension', { userId: buyer.id, grounds: GROUNDS });
  expect(await send(asBuyer)).toBe('not-allowed');
  expect(
    await outcome(
      fileReport(asBuyer, buyer.id, {
        targetType: 'user',
        targetId: seller.id,
        ...GROUNDS,
      }),
    ),
  ).toBe('not-allowed');
});

test('a read mark is one’s own, and cannot wipe out a newer message', async () => {
  const seen = await world.read('conversations', chat);
  expect(await outcome(markChatRead(asBuyer, seller.id, seen))).toBe(
    'not-allowed',
  );
  world.pass(SECOND);
  await buyer.say(seen, 'Still there?');
  expect(await outcome(markChatRead(asSeller, seller.id, seen))).toBe(
    'not-allowed',
  );
  await markChatRead(
    asSeller,
    seller.id,
    await world.read('conversations', chat),
  );
  expect(await world.read('conversations', chat)).toMatchObject({
    unread: { [seller.id]: 0 },
    unreadBy: [],
  });
});

test('a user can list their own unread chats, and nobody else’s', async () => {
  const list = client =>
    readAll(sourceOf(client), QUERIES.unreadChats(seller.id));
  expect(await list(asSeller)).toMatchObject([{ id: chat }]);
  expect(await outcome(list(asBuyer))).toBe('not-allowed');
});

test('every reason that the app offers can be reported', async () => {
  for (const reason of [...REASONS_FOR.takedown, ...REASONS_FOR.conduct]) {
    expect(
      await outcome(
        fileReport(asBuyer, buyer.id, {
          targetType: 'listing',
          targetId: reason,
          reason,
          note: '',
        }),
      ),
    ).toBe('ok');
  }
});

test('a user has twenty saved searches and no more', async () => {
  const save = index =>
    outcome(
      addSavedSearch(
        asBuyer,
        buyer.id,
        withRange(emptySearch('car'), 'year', { min: 2000 + index }),
      ),
    );
  for (let index = 0; index < 20; index++) {
    expect(await save(index)).toBe('ok');
  }
  expect([await save(0), await save(20)]).toEqual(['ok', 'search-limit']);
  const id = joinIds(buyer.id, 20);
  const extra = {
    ...(await world.read('savedSearches', joinIds(buyer.id, 0))),
    id,
    createdAt: serverTimestamp(),
  };
  expect(
    await attempt(setDoc(refOf(asBuyer, 'savedSearches', id), extra)),
  ).toBe('not-allowed');
});

test('the catalogue cannot be downloaded in one query', async () => {
  for (const cards of [
    collection(asBuyer.db, 'categories/car/listingCards'),
    collectionGroup(asBuyer.db, 'listingCards'),
  ]) {
    expect(await attempt(getDocsFromServer(cards))).toBe('not-allowed');
  }
});

test('nothing that a guest can read holds a phone, an e-mail or a balance', async () => {
  await seller.call('topUp', {
    key: 'a',
    amountAED: 8765.43,
    cardToken: 'succeed',
  });
  await buyer.call('postReview', {
    sellerId: seller.id,
    stars: 5,
    text: 'Good',
  });
  await world.request(seller, 'Nissan Patrol');
  const guest = clientOf(world.projectId);

  const readable = await readAll(
    sourceOf(guest),
    QUERIES.sellerCards(seller.id),
  );
  expect(readable).not.toEqual([]);
  for (const each of await world.server.db.listCollections()) {
    readable.push(
      ...(await Promise.all(
        (await each.listDocuments()).map(({ id }) =>
          readDoc(guest, each.id, id),
        ),
      )),
    );
  }
  const text = JSON.stringify(readable);
  expect(text).toContain(seller.displayName);
  expect(text).not.toMatch(
    new RegExp(`${seller.phone.slice(4)}|@|:876543\\b|balance`, 'i'),
  );
});
