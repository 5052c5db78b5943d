import { randomUUID } from 'node:crypto';
import { seededRandom } from '../../dev/demo/adverts/random';
import { ensure } from '../../domain/calls/errors';
import { chatId } from '../../domain/chat/chat';
import { joinIds } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { deliver } from '../../src/services/chat/deliver';
import { drain } from '../../src/services/chat/outbox';
import { clientOf, closeClients } from '../support/client';
import { newWorld } from '../support/world';

const world = newWorld();
let buyer, seller, conversationId;

/** A queue as a fresh start of the app finds it on disk. */
const openQueue = disk => ({
  peek: () => disk.queue,
  read: async () => disk.queue,
  update: async change => (disk.queue = change(disk.queue)),
});
const queued = (text, changes = {}) => ({
  id: randomUUID(),
  conversationId,
  text,
  opensChat: false,
  queuedAt: 0,
  refusal: null,
  ...changes,
});
const arrived = async () =>
  (await world.all(QUERIES.messages(conversationId))).reverse();

beforeEach(async () => {
  [buyer, seller] = await Promise.all([world.member(), world.member()]);
  const listingId = (await world.publish(seller)).id;
  await buyer.call('startChat', { listingId });
  conversationId = chatId({ listingId, buyerId: buyer.id });
});
afterAll(closeClients);

test('fifty queued messages arrive once and in order, through restarts and lost replies', async () => {
  const random = seededRandom(12);
  const texts = Array.from({ length: 50 }, (_, index) => `Message ${index}`);
  const disk = { queue: texts.map(text => queued(text)) };
  let starts = 0;

  for (; disk.queue.length > 0; starts++) {
    const client = clientOf(world.projectId, buyer.id);
    await drain(openQueue(disk), async message => {
      ensure(random.chance(0.9), 'unreachable');
      await deliver(client, buyer.id, message);
      ensure(random.chance(0.85), 'unreachable');
    });
  }
  expect(starts).toBeGreaterThan(5);
  expect((await arrived()).map(({ text }) => text)).toEqual(texts);
});

test('another account on the phone sends nothing, and the queue is kept', async () => {
  const disk = { queue: [queued('Mine')] };
  await drain(openQueue(disk), message =>
    deliver(clientOf(world.projectId, seller.id), buyer.id, message),
  );
  expect(await arrived()).toEqual([]);
  expect(disk.queue).toMatchObject([{ text: 'Mine', refusal: null }]);
});

test('a message that is refused for good holds up nothing', async () => {
  const disk = {
    queue: [
      queued('Nowhere', { conversationId: joinIds('gone', buyer.id) }),
      queued('Here'),
    ],
  };
  await drain(openQueue(disk), message =>
    deliver(clientOf(world.projectId, buyer.id), buyer.id, message),
  );
  expect(await arrived()).toMatchObject([{ text: 'Here' }]);
  expect(disk.queue).toMatchObject([
    { text: 'Nowhere', refusal: 'not-allowed' },
  ]);
});
