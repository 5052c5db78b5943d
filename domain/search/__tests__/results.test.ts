import fc from 'fast-check';
import {
  car,
  flat,
  idsOf,
  market,
  NOW,
  published,
  SEEDED,
} from '../../__tests__/samples';
import { STANDARD_PACKAGES } from '../../boost/boost';
import { memorySource } from '../../guide/__tests__/memorySource';
import { filterFields } from '../../listing/fields';
import { applyMove } from '../../listing/lifecycle';
import { DAY, MINUTE } from '../../time';
import { countResults } from '../count';
import { indexedCardOf } from '../index/card';
import { matches } from '../matches';
import { firstCursor, readResults } from '../page';
import { decodeSearch, tidySearch } from '../params';
import { planSearch } from '../plan';
import { searchForText } from '../refine';
import { emptySearch, SORTS } from '../search';
import { bucketsOf, watchOf } from '../watch';
import { cardAndSearch } from './searches';

const cardsOf = states => states.map(({ listing }) => indexedCardOf(listing));
const CARDS = cardsOf(market(200));
const MARKET = memorySource(CARDS);

const allResults = async (source, request) => {
  const found = [];
  for (let cursor = firstCursor(NOW); cursor;) {
    const page = await readResults(
      source,
      { hiddenOwners: [], ...request },
      cursor,
    );
    found.push(...idsOf(page.items));
    cursor = page.next;
  }
  return found;
};

test('every sort finds each match once, and a count is right or withheld', async () => {
  await fc.assert(
    fc.asyncProperty(
      cardAndSearch(CARDS),
      fc.constantFrom(...SORTS),
      async ({ search }, sort) => {
        const request = { search, sort, hiddenOwners: ['seller-0'] };
        const expected = idsOf(
          CARDS.filter(
            card => card.ownerId !== 'seller-0' && matches(search, card),
          ),
        );
        expect((await allResults(MARKET, request)).sort()).toEqual(
          expected.sort(),
        );
        expect([
          null,
          { value: expected.length, atLeast: false },
        ]).toContainEqual(await countResults(MARKET, request));
      },
    ),
    { ...SEEDED, numRuns: 200 },
  );
});

test('a matching search always shares a bucket with the listing, and can afford it', () => {
  fc.assert(
    fc.property(cardAndSearch(CARDS), ({ card, search }) => {
      const { buckets, maxPrice } = watchOf(search);
      expect(matches(search, card)).toBe(true);
      expect(
        bucketsOf(card).filter(bucket => buckets.includes(bucket)),
      ).not.toEqual([]);
      expect(maxPrice).toBeGreaterThanOrEqual(card.sortPrice);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});

test('however much is ticked, a plan keeps within Firestore’s limits', () => {
  const ticks = filterFields('car')
    .filter(({ options }) => options)
    .map(({ key, options }) => [key, fc.subarray([...options])]);
  const ranged = decodeSearch(
    'category=car&priceAED=20000-90000&year=2015-2020&mileage=-90000&words=clean',
  );

  fc.assert(
    fc.property(
      fc.record(Object.fromEntries(ticks)),
      fc.constantFrom(...SORTS),
      (choices, sort) => {
        const { where, orderBy } = planSearch(
          tidySearch({ ...ranged, choices }),
          sort,
        ).query;
        const disjunctions = where.reduce(
          (product, [, , value]) => product * [value].flat().length,
          1,
        );
        expect(disjunctions).toBeLessThanOrEqual(30);
        expect(
          disjunctions * where.length + orderBy.length + 2,
        ).toBeLessThanOrEqual(100);
      },
    ),
    SEEDED,
  );
});

test('a range that nothing can fit needs no query', () =>
  expect(
    planSearch(decodeSearch('category=car&year=2024-2020'), 'newest'),
  ).toBeNull());

describe('a model narrows only its own make, and an area its own city', () => {
  const cards = cardsOf(
    [
      ...['nissan-patrol', 'nissan-sunny', 'toyota-camry', 'kia-sportage'].map(
        model =>
          car({ id: model, attrs: { make: model.split('-')[0], model } }),
      ),
      ...[
        'dubai-dubai-marina',
        'dubai-al-barari',
        'sharjah-muwailih-commercial',
      ].map(area =>
        flat({
          id: area,
          emirate: area.split('-')[0],
          attrs: { city: area.split('-')[0], area },
        }),
      ),
    ].map(advert => published(advert)),
  );

  test.each([
    ['toyota or nissan patrol', ['nissan-patrol', 'toyota-camry']],
    ['toyota or nissan patrol clean', ['nissan-patrol', 'toyota-camry']],
    ['nissan patrol', ['nissan-patrol']],
    ['corolla or patrol', ['nissan-patrol']],
    [
      'flat in sharjah or dubai marina',
      ['dubai-dubai-marina', 'sharjah-muwailih-commercial'],
    ],
  ])('%s', async (text, expected) => {
    const search = searchForText(text, 'car');
    const { buckets } = watchOf(search);
    const alerting = cards.filter(
      card =>
        matches(search, card) &&
        bucketsOf(card).some(bucket => buckets.includes(bucket)),
    );

    expect(
      (
        await allResults(memorySource(cards), { search, sort: 'newest' })
      ).sort(),
    ).toEqual(expected);
    expect(idsOf(alerting)).toEqual(expected);
  });

  test('and Firestore alone can count them', async () =>
    expect(
      await countResults(memorySource(cards), {
        search: searchForText('toyota or nissan patrol', 'car'),
        hiddenOwners: [],
      }),
    ).toEqual({ value: 2, atLeast: false }));
});

test('Featured takes one trip for a page while no boost has lapsed', async () => {
  const source = memorySource(
    cardsOf(
      market(200).map((state, index) =>
        index % 30
          ? state
          : applyMove(
              state,
              { type: 'boost', pack: STANDARD_PACKAGES.vip },
              NOW,
            ),
      ),
    ),
  );
  await readResults(
    source,
    { search: emptySearch('car'), sort: 'featured', hiddenOwners: [] },
    firstCursor(NOW),
  );
  expect(source.cost).toEqual({ reads: 20, trips: 1 });
});

describe('order', () => {
  const search = emptySearch('property');
  const BOOSTS = {
    3: ['featured', NOW],
    5: ['vip', NOW - 30 * DAY - MINUTE],
    7: ['vip', NOW],
    9: ['free', NOW],
    22: ['vip', NOW],
  };
  // The lower its id, the newer and cheaper a flat is. The boost of 5 has lapsed.
  const flats = memorySource(
    cardsOf(
      Array.from({ length: 24 }, (_, index) => {
        const state = published(
          flat({ id: String(index), priceAED: 50_000 + index }),
          NOW - index,
        );
        const [tier, at] = BOOSTS[index] ?? [];
        return tier
          ? applyMove(
              state,
              { type: 'boost', pack: STANDARD_PACKAGES[tier] },
              at,
            )
          : state;
      }),
    ),
  );

  test.each(['newest', 'priceAsc'])(
    '%s puts VIP, then featured, first in each 20',
    async sort => {
      const ids = await allResults(flats, { search, sort });
      expect(ids.slice(0, 7).join()).toBe('7,3,0,1,2,4,5');
      expect(ids.slice(20).join()).toBe('22,20,21,23');
    },
  );

  test('featured goes by running weight, then by newest', async () => {
    const ids = await allResults(flats, { search, sort: 'featured' });
    expect(ids.slice(0, 10).join()).toBe('7,22,3,9,0,1,2,4,5,6');
    expect(ids).toHaveLength(24);
  });

  test('rents compare as yearly figures', async () => {
    const source = memorySource(
      cardsOf([
        published(
          flat({
            id: 'monthly',
            priceAED: 6000,
            attrs: { rentPeriod: 'monthly' },
          }),
        ),
        published(flat({ id: 'yearly', priceAED: 70_000 })),
      ]),
    );
    expect(await allResults(source, { search, sort: 'priceAsc' })).toEqual([
      'yearly',
      'monthly',
    ]);
  });
});
