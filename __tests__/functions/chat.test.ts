import { randomUUID } from 'node:crypto';
import { chatId } from '../../domain/chat/chat';
import { joinIds } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { SECOND } from '../../domain/time';
import { mirrorBlock } from '../../functions/src/chat/blocks';
import { countMessage } from '../../functions/src/chat/messages';
import { newWorld, outcome, race } from '../support/world';

const world = newWorld();
const { server, read } = world;
let buyer, seller, chat;

const offer = async (from, amountAED, id = randomUUID()) => {
  await from.call('createOffer', { ...chat, id, amountAED });
  return id;
};
const respond = (party, offerId, type, id = randomUUID()) =>
  party.call('respondOffer', {
    offerId,
    response: { type, id, amountAED: 53_000 },
  });
const transcript = async () =>
  (await world.all(QUERIES.messages(chatId(chat))))
    .reverse()
    .map(({ kind, amountAED, status }) => [kind, amountAED, status]);

beforeEach(async () => {
  [buyer, seller] = await Promise.all([world.member(), world.member()]);
  chat = { listingId: (await world.publish(seller)).id, buyerId: buyer.id };
});

test('a counter, then its acceptance, posts a system message and leaves the listing live', async () => {
  const first = await offer(buyer, '50k');
  await respond(seller, first, 'counter', 'second');
  await respond(buyer, 'second', 'accept');
  await respond(buyer, 'second', 'accept');
  expect(await transcript()).toEqual([
    ['offer', 50_000, 'countered'],
    ['offer', 53_000, 'accepted'],
    ['system', 53_000, undefined],
  ]);
  expect((await read('offers', 'second')).parentOfferId).toBe(first);
  expect((await read('listings', chat.listingId)).status).toBe('live');
  expect(
    (await world.inbox(seller)).filter(({ type }) => type === 'offer'),
  ).toMatchObject([{ code: 'offerAccepted' }]);
});

test('a new offer supersedes the same party’s open one, and no other', async () => {
  const first = await offer(buyer, 40_000);
  await offer(seller, 54_000);
  await offer(buyer, 45_000);
  expect((await transcript()).map(([, , status]) => status)).toEqual([
    'superseded',
    'open',
    'open',
  ]);
  expect(await outcome(respond(seller, first, 'accept'))).toBe('offer-closed');
});

test('only the other party can answer, and only the buyer can begin', async () => {
  const stranger = await world.member();
  expect(await outcome(offer(seller, 1))).toBe('not-allowed');
  const id = await offer(buyer, 50_000);
  for (const attempt of [
    () => respond(buyer, id, 'accept'),
    () => respond(stranger, id, 'reject'),
    () => offer(stranger, 1),
  ]) {
    expect(await outcome(attempt())).toBe('not-allowed');
  }
  expect(await outcome(seller.call('startChat', chat))).toBe('own-item');
});

test.each([0, -5, 1.5, 1_000_000_001, '5,5', 'lots'])(
  'an offer of %j is refused',
  async amount => {
    expect(await outcome(offer(buyer, amount))).toBe('invalid-input');
  },
);

test('on a sold listing an offer can only be rejected', async () => {
  const id = await offer(buyer, 50_000);
  await seller.call('changeListing', { id: chat.listingId, move: 'markSold' });
  for (const attempt of [
    () => offer(buyer, 51_000),
    () => respond(seller, id, 'accept'),
    () => respond(seller, id, 'counter'),
  ]) {
    expect(await outcome(attempt())).toBe('listing-not-live');
  }
  await respond(seller, id, 'reject');
  expect(await transcript()).toEqual([['offer', 50_000, 'rejected']]);
});

test('a block stops offers both ways, and marks the chat', async () => {
  const id = await offer(buyer, 50_000);
  await world.block(seller, buyer);
  await mirrorBlock(server, joinIds(seller.id, buyer.id));
  expect([
    await outcome(offer(buyer, 1)),
    await outcome(respond(seller, id, 'accept')),
  ]).toEqual(['blocked', 'blocked']);
  expect((await read('conversations', chatId(chat))).blocked).toBe(true);
});

test('accept racing counter has one winner', async () => {
  const id = await offer(buyer, 50_000);
  expect(
    await race(2, index => respond(seller, id, index ? 'accept' : 'counter')),
  ).toEqual({ ok: 1, 'offer-closed': 1 });
  expect(await transcript()).toHaveLength(2);
});

test('a double tap makes one offer', async () => {
  expect(await race(2, () => offer(buyer, 50_000, 'tapped-twice'))).toEqual({
    ok: 2,
  });
  expect(await transcript()).toEqual([['offer', 50_000, 'open']]);
});

test('a trigger delivered three times notifies once, and a chat is one inbox row', async () => {
  const first = await buyer.say(chat, 'Hello');
  world.pass(SECOND);
  await buyer.say(chat, 'Still there?');
  await race(3, () => countMessage(server, first));
  expect(
    (await world.inbox(seller)).filter(({ type }) => type === 'message'),
  ).toMatchObject([{ count: 2, params: { preview: 'Still there?' } }]);
  expect(await read('conversations', chatId(chat))).toMatchObject({
    unread: { [seller.id]: 2 },
    lastMessage: { text: 'Still there?' },
  });
});

test('a chat with no message is in nobody’s list', async () => {
  await buyer.call('startChat', chat);
  expect(await world.all(QUERIES.chatsOf(seller.id))).toEqual([]);
});
