import { joinIds } from '../../domain/data/documents';
import { cardOf } from '../../domain/listing/listing';
import {
  listingsFitting,
  readRequests,
  requestsFitting,
} from '../../domain/requests/browse';
import { encodeSearch } from '../../domain/search/params';
import { searchForText } from '../../domain/search/refine';
import { parseQuery } from '../../domain/search/text/parseQuery';
import { watchOf } from '../../domain/search/watch';
import { announceListing } from '../../functions/src/alerts/announce';
import { CAR, MOBILE } from '../support/market';
import { newWorld, outcome } from '../support/world';

const PATROL = {
  title: 'Nissan Patrol Platinum',
  priceAED: 180_000,
  attrs: { ...CAR.attrs, make: 'nissan', model: 'nissan-patrol', year: 2020 },
};

let world, buyer, seller;

const alerts = async (user, code) => {
  await world.runTasks();
  return (await world.inbox(user)).filter(
    notification => notification.code === code,
  );
};
const watch = (user, text, changes = {}) => {
  const [search, id] = [searchForText(text, 'car'), joinIds(user.id, 0)];
  return world.server.doc('savedSearches', id).set({
    ...watchOf(search),
    id,
    userId: user.id,
    search: encodeSearch(search),
    alerts: true,
    createdAt: 1,
    ...changes,
  });
};

beforeEach(async () => {
  world = newWorld();
  [buyer, seller] = await Promise.all([world.member(), world.member()]);
});

test('a budget’s minimum cannot be above its maximum', async () => {
  await expect(
    world.request(buyer, 'A villa', {
      budgetMinAED: 2_000_000,
      budgetMaxAED: 1_000_000,
    }),
  ).rejects.toMatchObject({
    details: { problems: { budgetMinAED: { code: 'min-above-max' } } },
  });
});

test('only its owner edits, closes or deletes a request, and an edit is reviewed again', async () => {
  const request = await world.request(buyer, 'Nissan Patrol');
  const { id } = request;
  const status = async () => (await world.read('requests', id))?.status;
  expect([
    await outcome(seller.call('editRequest', { id, request })),
    await outcome(seller.call('changeRequest', { id, move: 'delete' })),
  ]).toEqual(['not-allowed', 'not-allowed']);
  expect(await buyer.call('editRequest', { id, request }).then(status)).toBe(
    'pending',
  );
  expect(
    await buyer.call('changeRequest', { id, move: 'close' }).then(status),
  ).toBe('closed');
  expect(
    await buyer.call('changeRequest', { id, move: 'delete' }).then(status),
  ).toBeUndefined();
});

test('a request in Arabic hears once of a listing in English, and of nothing that misses', async () => {
  await world.request(buyer, 'مطلوب باترول ٢٠٢٠ خليجي نظيف', {
    budgetMaxAED: 200_000,
  });
  const { id } = await world.publish(seller, PATROL);
  await world.publish(seller, { ...PATROL, priceAED: 200_001 });
  await world.publish(seller);
  await world.publish(buyer, PATROL);
  await announceListing(world.server, id);
  await world.edit(seller, id, { priceAED: 170_000 });
  await world.judge(id);
  expect(await alerts(buyer, 'requestMatched')).toMatchObject([{ count: 1 }]);
});

test('requests are found in either language', async () => {
  const { id } = await world.request(buyer, 'مطلوب باترول ٢٠٢٠');
  await world.request(buyer, 'Studio in JLT');
  const find = async text =>
    (
      await readRequests(
        world.server.source,
        { criteria: parseQuery(text), sort: 'newest', hiddenOwners: [] },
        null,
      )
    ).items;
  expect(await find('nissan patrol in dubai')).toMatchObject([{ id }]);
  expect(await find('patrol 2015')).toEqual([]);
  expect(await find('')).toHaveLength(2);
});

test('a seller sees the requests that a listing fits, and answers each once', async () => {
  const request = await world.request(buyer, 'Nissan Patrol');
  const [patrol, camry] = [
    await world.publish(seller, PATROL),
    await world.publish(seller),
  ];
  const answer = ({ id }) =>
    outcome(
      seller.call('answerRequest', { requestId: request.id, listingId: id }),
    );
  expect(
    await requestsFitting(world.server.source, cardOf(patrol), []),
  ).toMatchObject([{ id: request.id }]);
  expect(
    await listingsFitting(world.server.source, request, seller.id),
  ).toMatchObject([{ id: patrol.id }]);
  expect([
    await answer(camry),
    await answer(patrol),
    await answer(patrol),
  ]).toEqual(['no-match', 'ok', 'ok']);
  expect(await alerts(buyer, 'requestAnswered')).toMatchObject([
    { refId: patrol.id },
  ]);
});

test('the alerts of one saved search are one inbox row', async () => {
  await watch(buyer, 'patrol under 200k');
  await world.publish(seller, PATROL);
  await world.publish(seller, PATROL);
  expect(await alerts(buyer, 'searchMatched')).toMatchObject([{ count: 2 }]);
});

test('no alert comes when it is off, or from one’s own or a blocked user’s listing', async () => {
  const muted = await world.member();
  await Promise.all([
    watch(buyer, 'patrol'),
    watch(seller, 'patrol'),
    watch(muted, 'patrol', { alerts: false }),
    world.block(buyer, seller),
  ]);
  await world.publish(seller, PATROL);
  for (const user of [buyer, seller, muted]) {
    expect(await alerts(user, 'searchMatched')).toEqual([]);
  }
});

test('a number pattern is watched across all emirates', async () => {
  await watch(buyer, '7X7X7');
  for (const [plateEmirate, digits] of [
    ['dubai', '71727'],
    ['fujairah', '70707'],
    ['dubai', '71728'],
  ]) {
    await world.publish(seller, {
      ...MOBILE,
      attrs: {
        kind: 'plate',
        plateEmirate,
        digits,
        vehicleType: 'car',
        plateType: 'private',
        sellerType: 'owner',
      },
    });
  }
  expect(await alerts(buyer, 'searchMatched')).toMatchObject([{ count: 2 }]);
});

test('a saver hears of a lower price once it is approved, and not of a higher one', async () => {
  const { id } = await world.publish(seller);
  await world.save(buyer, id);
  await world.edit(seller, id, { priceAED: 60_000 });
  await world.judge(id);
  await world.edit(seller, id, { priceAED: 50_000 });
  expect(await alerts(buyer, 'priceDropped')).toEqual([]);
  await world.judge(id);
  expect(await alerts(buyer, 'priceDropped')).toMatchObject([
    { refId: id, params: { amountAED: 50_000 } },
  ]);
});
