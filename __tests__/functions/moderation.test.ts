import { QUERIES } from '../../domain/data/queries';
import { DAY } from '../../domain/time';
import { IDENTITY_PARTS } from '../../domain/trust/identity';
import { sweepMedia } from '../../functions/src/media/media';
import { COMMANDS } from '../../scripts/operator/commands';
import { GROUNDS } from '../support/market';
import { newWorld, outcome, race } from '../support/world';

const world = newWorld();
const { read, readCard, submit, publish, report, server } = world;
let seller, moderator;

beforeEach(async () => {
  [seller, moderator] = await Promise.all([world.member(), world.moderator()]);
});

test('an edit racing an approval publishes nothing unreviewed', async () => {
  const listing = await submit(seller);
  const { id, version } = listing;
  await race(2, index =>
    index
      ? moderator.call('judgeListing', { id, version, grounds: null })
      : seller.call('editListing', {
          id,
          listing: { ...listing, priceAED: 1 },
        }),
  );
  expect((await readCard(id))?.priceAED).not.toBe(1);
  expect((await read('listings', id)).queuedAt).not.toBeNull();
  expect(
    await outcome(
      moderator.call('judgeListing', { id, version, grounds: null }),
    ),
  ).toBe('stale-verdict');
});

test('two moderators on one item give one verdict', async () => {
  const { id, version } = await submit(seller);
  const judges = [moderator, await world.moderator()];
  expect(
    await race(2, index =>
      judges[index].call('judgeListing', {
        id,
        version,
        grounds: index ? GROUNDS : null,
      }),
    ),
  ).toEqual({ ok: 1, 'stale-verdict': 1 });
  expect(await world.inbox(seller)).toHaveLength(1);
  expect(await world.all(QUERIES.historyAbout(seller.id))).toHaveLength(1);
});

test('nobody moderates their own item', async () => {
  const { id, version } = await submit(moderator);
  expect(
    await outcome(
      moderator.call('judgeListing', { id, version, grounds: null }),
    ),
  ).toBe('own-item');
  expect((await read('listings', id)).status).toBe('pending');
});

test('the operator grants and revokes the role, with effect at once', async () => {
  const isAdmitted = () => outcome(seller.call('missingProviders', {}));
  expect(await isAdmitted()).toBe('not-allowed');
  await COMMANDS.grant(server, seller.email.toUpperCase());
  expect(await isAdmitted()).toBe('ok');
  await COMMANDS.revoke(server, seller.phone);
  expect(await isAdmitted()).toBe('not-allowed');
  await expect(COMMANDS.grant(server, 'nobody@example.com')).rejects.toThrow(
    'register first',
  );
});

test('a suspended user is refused at once, and is out of search until restored', async () => {
  const { id } = await publish(seller);
  await moderator.call('resolveReport', {
    id: await report('user', seller.id),
    grounds: GROUNDS,
  });
  expect(await outcome(submit(seller))).toBe('suspended');
  await world.runTasks();
  expect(await readCard(id)).toBeUndefined();
  await moderator.call('setSuspension', { userId: seller.id, grounds: null });
  await world.runTasks();
  expect(await readCard(id)).toBeDefined();
});

test('acting on a report removes the listing or request for good', async () => {
  const [listing, request] = [
    await publish(seller),
    await world.request(seller, 'Nissan Patrol'),
  ];
  const id = await report('listing', listing.id);
  await moderator.call('resolveReport', { id, grounds: GROUNDS });
  await moderator.call('resolveReport', {
    id: await report('request', request.id),
    grounds: GROUNDS,
  });

  expect(
    await outcome(moderator.call('resolveReport', { id, grounds: null })),
  ).toBe('stale-verdict');
  expect(await world.all(QUERIES.reportsAbout(listing.id))).toMatchObject([
    { status: 'actioned' },
  ]);
  expect(
    await outcome(world.edit(seller, listing.id, { title: 'Another try' })),
  ).toBe('wrong-status');
  expect(
    await outcome(seller.call('editRequest', { id: request.id, request })),
  ).toBe('wrong-status');
});

test('a dismissed report changes nothing', async () => {
  const { id } = await publish(seller);
  await moderator.call('resolveReport', {
    id: await report('listing', id),
    grounds: null,
  });
  expect((await read('listings', id)).status).toBe('live');
  expect(await world.all(QUERIES.reportsAbout(id))).toMatchObject([
    { status: 'dismissed' },
  ]);
});

test('identity: rejected, tried again, verified, and the images gone thirty days later', async () => {
  const listing = await publish(seller);
  const attempt = async grounds => {
    await seller.call('submitIdentity', world.identityImages(seller));
    expect(
      await outcome(
        seller.call('submitIdentity', world.identityImages(seller)),
      ),
    ).toBe('wrong-status');
    const [check] = await world.all(QUERIES.identityQueue());
    expect(await outcome(seller.call('identityImages', check))).toBe(
      'not-allowed',
    );
    expect(Object.keys(await moderator.call('identityImages', check))).toEqual(
      IDENTITY_PARTS,
    );
    expect((await read('profiles', seller.id)).verified).toBe(false);
    await moderator.call('judgeIdentity', { ...check, grounds });
    return check;
  };
  await attempt(GROUNDS);
  expect(await read('users', seller.id)).toMatchObject({
    verification: 'rejected',
    verificationGrounds: GROUNDS,
  });
  const { selfieMediaId } = await attempt(null);
  await world.runTasks();
  expect([
    (await read('profiles', seller.id)).verified,
    (await readCard(listing.id)).ownerVerified,
  ]).toEqual([true, true]);

  const linkAfter = async days => {
    world.pass(days * DAY);
    await sweepMedia(server);
    return server.providers.media.briefLink(selfieMediaId);
  };
  await expect(linkAfter(29)).resolves.toContain(selfieMediaId);
  await expect(linkAfter(1)).rejects.toThrow();
});

test('a review needs a chat, is given once, and survives a block', async () => {
  const { id: listingId } = await publish(seller);
  const review = (author, stars) =>
    outcome(
      author.call('postReview', {
        sellerId: seller.id,
        stars,
        text: 'As described',
      }),
    );
  const [first, second] = await Promise.all([world.member(), world.member()]);
  await first.call('startChat', { listingId });
  expect([await review(first, 5), await review(seller, 5)]).toEqual([
    'chat-required',
    'own-item',
  ]);

  await Promise.all(
    [first, second].map(buyer =>
      buyer.say({ listingId, buyerId: buyer.id }, 'Hello'),
    ),
  );
  await world.block(seller, second);
  expect([
    await review(first, 6),
    await review(first, 5),
    await review(first, 1),
    await review(second, 2),
  ]).toEqual(['invalid-input', 'ok', 'already-reviewed', 'ok']);
  expect(await read('profiles', seller.id)).toMatchObject({
    ratingAvg: 3.5,
    ratingCount: 2,
    ratingSpread: [0, 1, 0, 0, 1],
  });
});

test('the operator’s reindex rebuilds a card', async () => {
  const { id } = await publish(seller);
  const card = await readCard(id);
  await server.doc('listingCards', id, 'car').update({ 'index.words': [] });
  await COMMANDS.reindex(server, '');
  expect(await readCard(id)).toEqual(card);
});
