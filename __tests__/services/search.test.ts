import { demoAdverts } from '../../dev/demo/adverts';
import { seededRandom } from '../../dev/demo/adverts/random';
import { published, stock } from '../../dev/demo/stock';
import { newUser } from '../../domain/account/user';
import {
  BOOST_TIERS,
  paidTier,
  STANDARD_PACKAGES,
} from '../../domain/boost/boost';
import { nextTurn, SHOWCASES } from '../../domain/boost/showcase';
import { QUERIES } from '../../domain/data/queries';
import { scan } from '../../domain/data/scan';
import { priceGuide } from '../../domain/guide/priceGuide';
import { applyMove } from '../../domain/listing/lifecycle';
import { comparablePrice } from '../../domain/listing/listing';
import { countResults } from '../../domain/search/count';
import { indexedCardOf } from '../../domain/search/index/card';
import { matches } from '../../domain/search/matches';
import {
  firstCursor,
  groupByBoost,
  readResults,
} from '../../domain/search/page';
import { resorted } from '../../domain/search/resort';
import { emptySearch, SORTS } from '../../domain/search/search';
import { DAY } from '../../domain/time';
import { sourceOf } from '../../src/services/firestore/read';
import { clientOf, closeClients, counted } from '../support/client';
import { anySearch } from '../support/searches';
import { newWorld } from '../support/world';

const world = newWorld();
const now = world.server.now();
const source = sourceOf(clientOf(world.projectId));
const OWNERS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];

const random = seededRandom(3);
const listings = demoAdverts(500, 3, now).map((advert, index) => {
  // Few distinct times and scores, so that ties fall on page boundaries.
  let state = published({
    id: `listing-${index}`,
    owner: newUser(random.pick(OWNERS), now),
    advert,
    seed: index,
    at: now - random.integer(1, 12) * DAY,
  });
  if (random.chance(0.25)) {
    // Some of these have lapsed, and no job has cleared them.
    state = applyMove(
      state,
      { type: 'boost', pack: STANDARD_PACKAGES[random.pick(BOOST_TIERS)] },
      now - random.integer(0, 35) * DAY,
    );
  }
  return { ...state.listing, popularity: random.integer(0, 5) };
});

const SORT_KEYS = {
  newest: listing => [-listing.publishedAt],
  priceAsc: listing => [comparablePrice(listing)],
  priceDesc: listing => [-comparablePrice(listing)],
  popular: listing => [-listing.popularity, -listing.publishedAt],
  featured: listing => [
    listing.boostUntil > now ? -listing.rankWeight : 0,
    -listing.publishedAt,
  ],
};

const bruteForce = ({ search, sort, hiddenOwners }) =>
  listings
    .filter(
      listing =>
        matches(search, listing) && !hiddenOwners.includes(listing.ownerId),
    )
    .sort((a, b) => {
      const difference = SORT_KEYS[sort](a)
        .map((key, index) => key - SORT_KEYS[sort](b)[index])
        .find(Boolean);
      return difference ?? (a.id < b.id === (sort === 'priceAsc') ? -1 : 1);
    });

const readToEnd = async request => {
  const pages = [];
  for (
    let cursor = firstCursor(now);
    cursor;
    cursor = JSON.parse(JSON.stringify(pages.at(-1).next))
  ) {
    pages.push(await readResults(source, request, cursor));
  }
  return pages.map(({ items }) => items.map(({ id }) => id));
};

beforeAll(() =>
  stock(
    world.server,
    listings.map(listing => ({ listing, revision: null })),
  ),
);
afterAll(closeClients);

test.each(SORTS)(
  'by %s, paging gives exactly what a brute-force filter does, and no count is wrong',
  async sort => {
    const draw = seededRandom(SORTS.indexOf(sort));
    const seen = { severalPages: 0, resorted: 0, exactCounts: 0 };
    for (let round = 0; round < 24; round++) {
      const request = {
        sort,
        search: anySearch(draw, listings),
        hiddenOwners: draw.sample(OWNERS, draw.pick([0, 0, 1, 2, 7])),
      };
      const expected = bruteForce(request);
      const [pages, tally] = await Promise.all([
        readToEnd(request),
        countResults(source, request),
      ]);

      const rest = [...expected];
      const groups = pages.map(page =>
        groupByBoost(rest.splice(0, page.length), now).map(({ id }) => id),
      );
      expect({ request, pages, missed: rest }).toEqual({
        request,
        pages: groups,
        missed: [],
      });
      expect([null, { value: expected.length, atLeast: false }]).toContainEqual(
        tally,
      );
      if (pages.length === 1) {
        const shuffled = draw.sample(
          expected.map(indexedCardOf),
          expected.length,
        );
        expect(resorted(shuffled, sort, now).map(({ id }) => id)).toEqual(
          pages[0],
        );
      }
      seen.severalPages += Number(pages.length > 1);
      seen.resorted += Number(pages.length === 1 && expected.length > 1);
      seen.exactCounts += Number(tally !== null);
    }
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(3);
  },
);

test.each([
  ['app', source],
  ['server', world.server.source],
])(
  'the %s pages through a seller’s cards of every category, newest first',
  async (_, from) => {
    const own = listings.filter(({ ownerId }) => ownerId === 'a');
    const found = [];
    let after = null;
    do {
      const page = await scan(from, QUERIES.sellerCards('a'), {
        after,
        size: 7,
      });
      found.push(...page.items);
      after = JSON.parse(JSON.stringify(page.next));
    } while (after);

    expect(new Set(found.map(({ category }) => category)).size).toBe(3);
    expect(found.map(({ id }) => id).sort()).toEqual(
      own.map(({ id }) => id).sort(),
    );
    expect(found.map(({ publishedAt }) => publishedAt)).toEqual(
      own.map(({ publishedAt }) => publishedAt).sort((a, b) => b - a),
    );
  },
);

test('a price guide comes from at most thirty reads of the live cards', async () => {
  const patrol = listings.find(({ attrs }) => attrs.model === 'nissan-patrol');
  const counting = counted(source);
  const guide = await priceGuide(counting, patrol, []);
  expect(guide.comparables.length).toBeGreaterThanOrEqual(5);
  expect(counting.reads).toBeLessThanOrEqual(30);
});

test('the featured strip shows every running boost before it repeats one, and no lapsed one', async () => {
  const running = listings
    .filter(listing => listing.category === 'car' && paidTier(listing, now))
    .map(({ id }) => id);
  const shown = [];
  while (shown.length < running.length) {
    const turn = {
      showcase: 'strip',
      search: emptySearch('car'),
      hiddenOwners: [],
      afterId: shown.at(-1) ?? 'listing-3',
    };
    shown.push(...(await nextTurn(source, turn, now)).map(({ id }) => id));
  }
  expect(running.length).toBeGreaterThan(SHOWCASES.strip.places);
  expect(shown.slice(0, running.length).sort()).toEqual(running.sort());
});
