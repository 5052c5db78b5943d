import fc from 'fast-check';
import {
  APPROVE,
  bodyFrom,
  car,
  flat,
  NOW,
  published,
  SEEDED,
  submitted,
} from '../../__tests__/samples';
import { activeTier, BOOST_TIERS, STANDARD_PACKAGES } from '../../boost/boost';
import { DAY } from '../../time';
import { applyMove } from '../lifecycle';

const grounds = { reason: 'poor-photos', note: 'Too dark' };
const REJECT = { type: 'judge', grounds };
const REMOVE = { type: 'remove', grounds };
const [SELL, RENEW, EXPIRE] = ['markSold', 'renew', 'expire'].map(type => ({
  type,
}));
const edit = changes => ({ type: 'edit', body: bodyFrom(car(changes)) });
const boost = tier => ({ type: 'boost', pack: STANDARD_PACKAGES[tier] });

const day = count => NOW + count * DAY;
const after = (start, moves, at = day(9)) =>
  moves.reduce((state, move) => applyMove(state, move, at), start);

const pending = submitted(car());
const live = published(car());

test('a listing waits for approval, and then runs for 90 days', () => {
  expect(pending.listing).toMatchObject({
    status: 'pending',
    publishedAt: null,
  });
  expect(after(pending, [APPROVE]).listing).toMatchObject({
    status: 'live',
    publishedAt: day(9),
    remindAt: day(92),
    expiresAt: day(99),
  });
});

test('a rejected listing carries its reason until it is resubmitted', () => {
  expect(after(pending, [REJECT]).listing).toMatchObject({
    status: 'rejected',
    rejectReason: 'poor-photos',
  });
  expect(after(pending, [REJECT, edit()]).listing).toMatchObject({
    status: 'pending',
    rejectReason: null,
  });
});

test.each([
  ['boosting a pending listing', pending, [boost('vip')]],
  ['selling a pending listing', pending, [SELL]],
  ['approving twice', live, [APPROVE]],
  ['renewing a sold listing', live, [SELL, RENEW]],
  ['resubmitting a removed listing', live, [REMOVE, edit()]],
])('%s is refused', (_, start, moves) =>
  expect(() => after(start, moves)).toThrow('wrong-status'),
);

test('a renewal restarts the 90 days without a bump', () =>
  expect(after(live, [EXPIRE, RENEW], day(100)).listing).toMatchObject({
    status: 'live',
    publishedAt: NOW,
    expiresAt: day(190),
  }));

describe('editing a live listing', () => {
  test.each([
    { priceAED: 50_000 },
    { title: 'Another title' },
    { mediaIds: ['new'] },
    { attrs: { year: 2024 } },
    { description: 'Call 050 123 4567' },
  ])('%j shows only once approved, and is no bump', changes => {
    const waiting = after(live, [edit(changes)]);
    expect(waiting.listing).toMatchObject({
      ...bodyFrom(car()),
      shelves: ['live', 'pending'],
    });
    expect(after(waiting, [APPROVE]).listing).toMatchObject({
      ...changes,
      shelves: ['live'],
      publishedAt: NOW,
    });
  });

  test.each([{ description: 'New tyres' }, { attrs: { mileage: 81_000 } }])(
    '%j shows at once',
    changes =>
      expect(after(live, [edit(changes)])).toMatchObject({
        listing: changes,
        revision: null,
      }),
  );

  test('a rejected edit leaves the approved version live', () =>
    expect(after(live, [edit({ priceAED: 1 }), REJECT]).listing).toMatchObject({
      status: 'live',
      priceAED: 55_000,
      shelves: ['live', 'rejected'],
    }));

  test('the category never changes', () =>
    expect(() =>
      after(live, [{ type: 'edit', body: bodyFrom(flat()) }]),
    ).toThrow('invalid-input'));
});

describe('a boost', () => {
  test.each([
    ['free', 0, 3, 1],
    ['featured', 99, 14, 2],
    ['vip', 249, 30, 3],
  ])(
    '%s costs %d and runs %d days at weight %d, replacing the last',
    (tier, price, days, rankWeight) => {
      const { listing } = after(live, [boost('vip'), boost(tier)], NOW);
      expect(STANDARD_PACKAGES[tier].priceAED).toBe(price);
      expect(listing).toMatchObject({ boostUntil: day(days), rankWeight });
      expect(activeTier(listing, day(days) - 1)).toBe(tier);
      expect(activeTier(listing, day(days))).toBeNull();
    },
  );

  test('is free only once, through edits and renewals', () =>
    expect(() =>
      after(live, [boost('free'), edit(), EXPIRE, RENEW, boost('free')]),
    ).toThrow('free-boost-used'));

  test('that was paid for outlasts the 90 days', () =>
    expect(after(live, [boost('vip')], day(80)).listing.expiresAt).toBe(
      day(110),
    ));
});

test('no order of moves bumps a listing, boosts it off the market or shows an unreviewed price', () => {
  const moves = fc.constantFrom(
    APPROVE,
    APPROVE,
    REJECT,
    SELL,
    RENEW,
    EXPIRE,
    edit(),
    edit({ priceAED: 1 }),
    ...BOOST_TIERS.map(boost),
  );
  const attempt = (state, move, at) => {
    try {
      return applyMove(state, move, at);
    } catch {
      return state;
    }
  };

  fc.assert(
    fc.property(fc.array(moves, { minLength: 8 }), sequence => {
      let state = live;
      sequence.forEach((move, index) => {
        const before = state.listing;
        state = attempt(state, move, day(index));
        const { listing, revision } = state;
        expect(listing.publishedAt).toBe(NOW);
        expect(listing.status === 'live' || !listing.boostTier).toBe(true);
        expect(move === APPROVE || listing.priceAED === before.priceAED).toBe(
          true,
        );
        expect(listing.queuedAt !== null).toBe(revision?.rejectReason === null);
      });
    }),
    SEEDED,
  );
});
