import { randomUUID } from 'node:crypto';
import { seededRandom } from '../../dev/demo/adverts/random';
import { DAY } from '../../domain/time';
import {
  expireBoosts,
  expireListings,
} from '../../functions/src/listings/expiry';
import { CAR, GROUNDS } from '../support/market';
import { newWorld, outcome } from '../support/world';

/** The moves that the specification allows, apart from staying put. */
const ALLOWED = {
  pending: ['live', 'rejected', 'removed', 'deleted'],
  rejected: ['pending', 'removed', 'deleted'],
  live: ['sold', 'expired', 'removed', 'deleted'],
  expired: ['live', 'removed', 'deleted'],
  sold: ['removed', 'deleted'],
  removed: ['deleted'],
};

const faceOf = ({ priceAED, title, mediaIds }) => ({
  priceAED,
  title,
  mediaIds,
});

test.each([1, 2])(
  'random owner, moderator and clock actions keep every promise (seed %i)',
  async seed => {
    const world = newWorld();
    const { server, read, readCard } = world;
    const random = seededRandom(seed);
    const [seller, moderator] = await Promise.all([
      world.member({ walletBalanceFils: 10_000_000 }),
      world.moderator(),
    ]);
    const moves = new Set();
    let listing, written, approved;
    let suspended = false;

    const edit = async changes => {
      const next = { ...written, ...changes };
      await seller.call('editListing', {
        id: listing.id,
        listing: { ...CAR, ...next },
      });
      written = faceOf(next);
    };
    const change = move => () =>
      seller.call('changeListing', { id: listing.id, move });
    const judge =
      (grounds, behind = 0) =>
      async () => {
        await moderator.call('judgeListing', {
          id: listing.id,
          version: listing.version - behind,
          grounds,
        });
        approved = grounds ? approved : written;
      };
    const toggleSuspension = async () => {
      await moderator.call('setSuspension', {
        userId: seller.id,
        grounds: suspended ? null : GROUNDS,
      });
      suspended = !suspended;
      await world.runTasks();
    };
    const letTimePass = async () => {
      world.pass(random.integer(20, 100) * DAY);
      await expireBoosts(server);
      await expireListings(server);
    };
    const actions = [
      [() => edit({ priceAED: random.integer(1, 99) * 1000 }), 3],
      [() => edit({ title: `Camry number ${random.integer(1, 999)}` }), 2],
      [() => edit({ mediaIds: [world.upload(seller)] }), 2],
      [() => edit({ description: `Note ${random.integer(1, 999)}` }), 1],
      [judge(null), 6],
      [judge(null, 1), 1],
      [judge(GROUNDS), 3],
      [change('markSold'), 1],
      [change('renew'), 3],
      [change('delete'), 1],
      [
        () =>
          moderator.call('removeListing', { id: listing.id, grounds: GROUNDS }),
        0.5,
      ],
      [
        () =>
          seller.call('buyBoost', {
            key: randomUUID(),
            listingId: listing.id,
            tier: 'vip',
            cardToken: null,
            shown: { priceAED: 249, boostUntil: listing.boostUntil },
          }),
        1,
      ],
      [toggleSuspension, 1],
      [letTimePass, 5],
    ];

    for (let step = 0; step < 130; step++) {
      if (suspended && (!listing || random.chance(0.4))) {
        await toggleSuspension();
      }
      if (!listing) {
        listing = await world.submit(seller);
        [written, approved] = [faceOf(listing), null];
      }
      const { id, status: before, publishedAt } = listing;
      await outcome(random.weighted(actions)());
      listing = await read('listings', id);
      const card = await readCard(id);
      const after = listing?.status ?? 'deleted';
      const isShown = ['live', 'sold', 'expired'].includes(after);

      moves.add(`${before} ${after}`);
      expect([before, ...ALLOWED[before]]).toContain(after);
      expect(isShown ? faceOf(listing) : approved).toEqual(approved);
      expect(
        card && [card.priceAED, card.title, card.coverUrl.split('/').at(-1)],
      ).toEqual(
        after === 'live' && !suspended
          ? [approved.priceAED, approved.title, approved.mediaIds[0]]
          : undefined,
      );
      expect(publishedAt && (listing?.publishedAt ?? publishedAt)).toBe(
        publishedAt,
      );
      if (ALLOWED[after]?.length <= 2 && random.chance(0.3)) {
        listing = undefined;
      }
    }
    expect(moves.size).toBeGreaterThan(10);
  },
);
