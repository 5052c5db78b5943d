import { actor } from '../../dev/demo/actors';
import { seededRandom } from '../../dev/demo/adverts/random';
import {
  BOOST_TIERS,
  runningBoostEnd,
  STANDARD_PACKAGES,
} from '../../domain/boost/boost';
import { ensure } from '../../domain/calls/errors';
import { unique } from '../../domain/collections';
import { QUERIES } from '../../domain/data/queries';
import { HOUR, MINUTE } from '../../domain/time';
import { reconcilePayments } from '../../functions/src/wallet/cardPayment';
import { newWorld, outcome } from '../support/world';

const OPERATIONS = Number(process.env.WALLET_OPERATIONS ?? 200);

const sum = rows =>
  rows.reduce((total, { amountFils }) => total + amountFils, 0);

test(
  `${OPERATIONS} random operations, a tenth of them failing somewhere, lose and invent no money`,
  async () => {
    const world = newWorld();
    const { server } = world;
    const { payments } = server.providers;
    const random = seededRandom(5);
    const sellers = await Promise.all([
      world.member(),
      world.member(),
      world.member(),
    ]);
    const listings = new Map();
    const made = [];
    let faults = 0;

    /** A server that dies just before or just after one of its steps, and stays dead. */
    const failingAt = point => {
      let reached = 0;
      const check = () => {
        faults += Number(reached === point);
        ensure(reached++ < point, 'unreachable');
      };
      const mortal = step => async input => {
        check();
        const result = await step(input);
        check();
        return result;
      };
      const db = Object.create(server.db, {
        runTransaction: { value: mortal(run => server.db.runTransaction(run)) },
      });
      return {
        ...server,
        db,
        providers: {
          payments: {
            charge: mortal(payments.charge),
            lookUp: mortal(payments.lookUp),
          },
        },
      };
    };

    const card = () =>
      random.weighted([
        ['succeed', 8],
        ['decline', 1],
        ['time-out', 0.5],
        ['lose-reply', 1],
      ]);
    const operationFor = async seller => {
      const listing = await world.read('listings', listings.get(seller));
      const tier = random.pick(BOOST_TIERS);
      const shown = {
        priceAED: STANDARD_PACKAGES[tier].priceAED,
        boostUntil: runningBoostEnd(listing, server.now()),
      };
      const key = `key-${made.length}`;
      return random.weighted([
        [
          [
            seller,
            'topUp',
            {
              key,
              amountAED: random.integer(1000, 20_000) / 100,
              cardToken: card(),
            },
          ],
          4,
        ],
        [
          [
            seller,
            'buyBoost',
            {
              key,
              listingId: listing.id,
              tier,
              shown,
              cardToken: random.chance(0.5) ? card() : null,
            },
          ],
          5,
        ],
        [made.at(-random.integer(1, 5)), made.length < 5 ? 0 : 2],
      ]);
    };

    while (made.length < OPERATIONS) {
      const seller = random.pick(sellers);
      if (listings.has(seller) && random.chance(0.08)) {
        await seller.call('changeListing', {
          id: listings.get(seller),
          move: 'markSold',
        });
        listings.delete(seller);
      }
      listings.set(
        seller,
        listings.get(seller) ?? (await world.publish(seller)).id,
      );
      const somehow = () =>
        random.chance(0.1) ? failingAt(random.integer(0, 5)) : server;
      const [caller, name, input] = await operationFor(seller);
      made.push([caller, name, input]);
      await outcome(actor(somehow(), caller.id).call(name, input));
      world.pass(random.integer(1, 60) * MINUTE);
      if (random.chance(0.1)) {
        await Promise.allSettled([reconcilePayments(somehow())]);
      }
    }
    world.pass(HOUR);
    await reconcilePayments(server);

    let held = 0;
    for (const seller of sellers) {
      const [balance, rows] = [
        await world.balance(seller),
        await world.all(QUERIES.ledger(seller.id)),
      ];
      expect(Number.isInteger(balance) && balance >= 0).toBe(true);
      expect(rows.filter(({ status }) => status === 'pending')).toEqual([]);
      expect(balance).toBe(
        sum(rows.filter(({ status }) => status === 'succeeded')),
      );
      held += balance - sum(rows.filter(({ type }) => type === 'boost'));
    }
    const taken = payments.taken();
    expect(sum(taken)).toBe(held);
    expect(unique(taken.map(({ reference }) => reference))).toHaveLength(
      taken.length,
    );
    expect(faults).toBeGreaterThan(OPERATIONS / 25);
  },
  OPERATIONS * 600,
);
