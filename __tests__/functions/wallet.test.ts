import { randomUUID } from 'node:crypto';
import { actor } from '../../dev/demo/actors';
import { STANDARD_PACKAGES } from '../../domain/boost/boost';
import { QUERIES } from '../../domain/data/queries';
import { DAY, MINUTE } from '../../domain/time';
import { expireBoosts } from '../../functions/src/listings/expiry';
import { reconcilePayments } from '../../functions/src/wallet/cardPayment';
import { COMMANDS } from '../../scripts/operator/commands';
import { newWorld, outcome, race } from '../support/world';

let world, server, seller, listing;

const topUp = (
  amountAED,
  { key = randomUUID(), cardToken = 'succeed', as = seller } = {},
) => as.call('topUp', { key, amountAED, cardToken });
const boost = (
  tier,
  {
    key = randomUUID(),
    cardToken = null,
    listingId = listing.id,
    as = seller,
    ...shown
  } = {},
) =>
  as.call('buyBoost', {
    key,
    listingId,
    tier,
    cardToken,
    shown: {
      priceAED: STANDARD_PACKAGES[tier].priceAED,
      boostUntil: null,
      ...shown,
    },
  });
const charges = () =>
  server.providers.payments.taken().map(({ amountFils }) => amountFils);
const balance = () => world.balance(seller);
const current = () => world.read('listings', listing.id);

/** The seller, calling a server whose processor does something else as it charges. */
const interrupted = charge =>
  actor({ ...server, providers: { payments: { charge } } }, seller.id);

beforeEach(async () => {
  world = newWorld();
  server = world.server;
  seller = await world.member();
  listing = await world.publish(seller);
});

test('VIP on 50 AED is refused, and changes nothing', async () => {
  await topUp(50);
  expect(await outcome(boost('vip'))).toBe('insufficient-balance');
  expect([await balance(), (await current()).boostTier]).toEqual([5000, null]);
});

test('a replayed top-up and two taps on VIP are one charge, one boost and 51 AED', async () => {
  expect([
    await topUp(300, { key: 'one' }),
    await topUp('٣٠٠', { key: 'one' }),
  ]).toEqual(['succeeded', 'succeeded']);
  expect([
    await boost('vip', { key: 'two' }),
    await boost('vip', { key: 'two' }),
    await outcome(boost('vip')),
  ]).toEqual(['succeeded', 'succeeded', 'checkout-changed']);
  expect([charges(), await balance()]).toEqual([[30_000], 5100]);
  expect(await world.readCard(listing.id)).toMatchObject({
    boostTier: 'vip',
    rankWeight: 3,
    boostUntil: server.now() + 30 * DAY,
  });
});

test('a key cannot be reused for something else', async () => {
  await topUp(300, { key: 'one' });
  expect([
    await outcome(topUp(400, { key: 'one' })),
    await outcome(boost('vip', { key: 'one' })),
  ]).toEqual(['key-reused', 'key-reused']);
});

test('ten simultaneous top-ups with one key are one charge and one credit', async () => {
  expect(await race(10, () => topUp(100, { key: 'one' }))).toEqual({ ok: 10 });
  await reconcilePayments(server);
  expect([charges(), await balance()]).toEqual([[10_000], 10_000]);
});

test('of ten listings racing for VIP on 300 AED, one wins and 51 AED remain', async () => {
  await topUp(300);
  const ids = [];
  while (ids.length < 10) {
    ids.push((await world.publish(seller)).id);
  }
  expect(
    await race(10, index => boost('vip', { listingId: ids[index] })),
  ).toEqual({ ok: 1, 'insufficient-balance': 9 });
  expect(await balance()).toBe(5100);
  expect(await world.all(QUERIES.boostedCards('car', ['vip']))).toHaveLength(1);
});

test('bad amounts are refused with their cause, and change nothing', async () => {
  for (const [amount, code] of [
    [9.99, 'out-of-range'],
    ['10,000.01', 'out-of-range'],
    [-50, 'out-of-range'],
    [10.001, 'fraction-of-fils'],
    ['ten', 'not-a-number'],
  ]) {
    await expect(topUp(amount)).rejects.toMatchObject({
      details: { problems: { amountAED: { code } } },
    });
  }
  expect(await outcome(topUp(NaN))).toBe('invalid-input');
  expect([charges(), await world.all(QUERIES.ledger(seller.id))]).toEqual([
    [],
    [],
  ]);
});

test('a declined card credits nothing', async () => {
  expect([
    await topUp(100, { cardToken: 'decline' }),
    await boost('vip', { cardToken: 'decline' }),
  ]).toEqual(['failed', 'failed']);
  expect([await balance(), (await current()).boostTier]).toEqual([0, null]);
});

describe('a crash', () => {
  test('before the charge takes nothing, and is closed as failed', async () => {
    expect([
      await topUp(100, { key: 'one', cardToken: 'time-out' }),
      await topUp(100, { key: 'one' }),
    ]).toEqual(['pending', 'pending']);
    world.pass(11 * MINUTE);
    await reconcilePayments(server);
    expect([
      await topUp(100, { key: 'one' }),
      charges(),
      await balance(),
    ]).toEqual(['failed', [], 0]);
  });

  test('after the charge is credited by the job, without another charge', async () => {
    await new Promise(charged =>
      topUp(100, {
        key: 'one',
        as: interrupted(charge =>
          server.providers.payments
            .charge(charge)
            .then(() => new Promise(charged)),
        ),
      }),
    );
    expect([await topUp(100, { key: 'one' }), await balance()]).toEqual([
      'pending',
      0,
    ]);
    await reconcilePayments(server);
    await reconcilePayments(server);
    expect([
      await topUp(100, { key: 'one' }),
      charges(),
      await balance(),
    ]).toEqual(['succeeded', [10_000], 10_000]);
  });

  test('after settling is answered again, and a late reply credits nothing more', async () => {
    const late = interrupted(charge =>
      server.providers.payments
        .charge(charge)
        .finally(() => reconcilePayments(server)),
    );
    expect([
      await topUp(100, { key: 'one', as: late }),
      await topUp(100, { key: 'one' }),
    ]).toEqual(['succeeded', 'succeeded']);
    expect([charges(), await balance()]).toEqual([[10_000], 10_000]);
  });
});

test('a listing sold in mid-charge is refunded to the wallet', async () => {
  const as = interrupted(charge =>
    seller
      .call('changeListing', { id: listing.id, move: 'markSold' })
      .then(() => server.providers.payments.charge(charge)),
  );
  expect(await boost('vip', { cardToken: 'succeed', as })).toBe('refunded');
  expect([charges(), await balance()]).toEqual([[24_900], 24_900]);
  expect(await world.all(QUERIES.ledger(seller.id))).toMatchObject([
    { type: 'refund', status: 'succeeded' },
  ]);
});

test('only the owner can boost, and only a live listing', async () => {
  expect(await outcome(boost('free', { as: await world.member() }))).toBe(
    'not-allowed',
  );
  expect(
    await outcome(
      boost('vip', {
        cardToken: 'succeed',
        listingId: (await world.submit(seller)).id,
      }),
    ),
  ).toBe('listing-not-live');
  expect(charges()).toEqual([]);
});

test('the price is the one in boostPackages, and checkout has to have shown it', async () => {
  await COMMANDS.packages(server, '');
  await server.doc('boostPackages', 'featured').update({ priceAED: 120 });
  await COMMANDS.packages(server, '');
  expect(await outcome(boost('featured', { cardToken: 'succeed' }))).toBe(
    'checkout-changed',
  );
  await boost('featured', { cardToken: 'succeed', priceAED: 120 });
  expect([charges(), await balance(), (await current()).boostTier]).toEqual([
    [12_000],
    0,
    'featured',
  ]);
});

test('the free boost ends with a notification, and stays used through edits and renewals', async () => {
  await boost('free');
  world.pass(3 * DAY);
  await expireBoosts(server);
  await expireBoosts(server);
  expect(await current()).toMatchObject({ boostTier: null, boostUntil: null });
  expect(
    (await world.inbox(seller)).filter(({ type }) => type === 'boost_expiry'),
  ).toHaveLength(1);
  await world.edit(seller, listing.id, { description: 'Edited' });
  await seller.call('changeListing', { id: listing.id, move: 'renew' });
  expect(await outcome(boost('free'))).toBe('free-boost-used');
});

test('a new boost replaces the old one, and the listing lasts as long as it does', async () => {
  await topUp(400);
  world.pass(80 * DAY);
  await boost('featured');
  await boost('vip', { boostUntil: server.now() + 14 * DAY });
  const end = server.now() + 30 * DAY;
  expect(await current()).toMatchObject({
    boostTier: 'vip',
    boostUntil: end,
    expiresAt: end,
  });
  expect(await balance()).toBe(5200);
});
