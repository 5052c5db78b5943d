import type { User } from '../../domain/account/user';
import { STANDARD_PACKAGES } from '../../domain/boost/boost';
import { pick } from '../../domain/collections';
import { bodyOf } from '../../domain/listing/edit';
import {
  applyMove,
  type ListingState,
  type Move,
} from '../../domain/listing/lifecycle';
import type { ListingContent } from '../../domain/listing/listing';
import {
  noInterest,
  tallied,
  withInterest,
} from '../../domain/listing/popularity';
import { DAY, HOUR, type Millis, uaeDay } from '../../domain/time';
import { LOGINS } from '../logins';
import type { LocalServer } from '../stack/localServer';
import { seedActivity } from './activity';
import { demoAdverts } from './adverts';
import { seededRandom } from './adverts/random';
import { addMember, published, stock, submitted } from './stock';

const DEMO_SIZE = 400;
const DEMO_SEED = 7;

const SELLER_NAMES = {
  owner: [
    'أبو راشد',
    'Mariam',
    'خالد',
    'Priya',
    'أم سيف',
    'Daniel',
    'حمد',
    'Noura',
  ],
  car: ['Demo Motors', 'معرض التجربة للسيارات', 'Sample Auto Gallery'],
  property: ['Demo Homes', 'التجربة للعقارات', 'Sample Properties'],
  number: ['Demo Plates', 'التجربة للأرقام المميزة'],
};

const addSellers = async (
  server: LocalServer,
  group: string,
  names: string[],
  offset: number,
): Promise<User[]> =>
  Promise.all(
    names.map((displayName, index) =>
      addMember(server, {
        id: `${group}-${index}`,
        displayName,
        phone: `+97150000${1000 + offset * 100 + index}`,
        verification:
          group !== 'owner' || index % 2 === 0 ? 'verified' : 'none',
        createdAt: server.now() - (100 + index * 90) * DAY,
      }),
    ),
  );

const withBoost = (
  state: ListingState,
  index: number,
  now: Millis,
): ListingState => {
  const tier = ({ 3: 'vip', 14: 'featured' } as const)[index % 23];
  return tier
    ? applyMove(
        state,
        { type: 'boost', pack: STANDARD_PACKAGES[tier] },
        now - (index % 5) * DAY,
      )
    : state;
};

/** Views and saves, so that Most popular has an order of its own. */
const seedInterest = async (
  server: LocalServer,
  market: ListingState[],
): Promise<void> => {
  const [random, now, batch] = [
    seededRandom(DEMO_SEED),
    server.now(),
    server.db.batch(),
  ];
  for (const {
    listing: { id, category },
  } of market.slice(1, DEMO_SIZE)) {
    const kinds = Array.from({ length: random.integer(5, 300) }, () =>
      random.chance(0.06) ? 'saves' : 'views',
    );
    const { interest, popularity } = tallied(
      kinds.reduce(
        (sum, kind) =>
          withInterest(sum, { kind, change: 1, day: uaeDay(now) }, now),
        noInterest(id),
      ),
      now,
    );
    batch.set(server.doc('interest', id), interest);
    batch.update(server.doc('listings', id), {
      popularity,
      ...pick(interest, ['views', 'saves']),
    });
    batch.update(server.doc('listingCards', id, category), { popularity });
  }
  await batch.commit();
};

/** The test seller's listings: some live, and one in every other state. */
const sellersListings = (owner: User, now: Millis): ListingState[] => {
  const adverts = demoAdverts(60, DEMO_SEED + 1, now).map(advert => ({
    ...advert,
    contact: { call: true, whatsapp: true, chat: true },
  }));
  const post = (
    id: string,
    category: string,
    days: number,
    ...moves: ((state: ListingState) => Move)[]
  ): ListingState => {
    const [advert] = adverts.splice(
      adverts.findIndex(candidate => candidate.category === category),
      1,
    ) as [ListingContent];
    const at = now - days * DAY;
    return moves.reduce(
      (state, move) => applyMove(state, move(state), at),
      submitted({ id, owner, advert, seed: adverts.length + 1, at }),
    );
  };
  const approve = (): Move => ({ type: 'judge', grounds: null });
  return [
    post('demo-car', 'car', 2, approve),
    post('demo-home', 'property', 1.5, approve, () => ({
      type: 'boost',
      pack: STANDARD_PACKAGES.free,
    })),
    post('demo-number', 'number', 12, approve),
    post('demo-edited', 'car', 1, approve, ({ listing }) => ({
      type: 'edit',
      body: { ...bodyOf(listing), priceAED: listing.priceAED - 2000 },
    })),
    post('demo-pending-home', 'property', 0.2),
    post('demo-pending-number', 'number', 0.1),
    post('demo-rejected', 'car', 3, () => ({
      type: 'judge',
      grounds: {
        reason: 'poor-photos',
        note: 'Please add a photo of the interior.',
      },
    })),
    post('demo-sold', 'car', 20, approve, () => ({ type: 'markSold' })),
    post('demo-expired', 'property', 95, approve, () => ({ type: 'expire' })),
  ];
};

/** Fills the emulators with the given adverts, or the demo's own, and the test accounts. */
export const seedDemo = async (
  server: LocalServer,
  adverts = demoAdverts(DEMO_SIZE, DEMO_SEED, server.now()),
): Promise<void> => {
  const now = server.now();
  const createdAt = now - 200 * DAY;
  await addMember(server, { ...LOGINS.buyer, createdAt });
  await addMember(server, {
    ...LOGINS.moderator,
    createdAt,
    role: 'moderator',
  });
  const seller = await addMember(server, {
    ...LOGINS.seller,
    createdAt,
    verification: 'verified',
  });

  const sellers: Record<string, User[]> = {};
  for (const [offset, [group, names]] of Object.entries(
    SELLER_NAMES,
  ).entries()) {
    sellers[group] = await addSellers(server, group, names, offset);
  }
  const market = adverts.map((advert, index) => {
    const group =
      sellers[
        advert.attrs.sellerType === 'dealer' ? advert.category : 'owner'
      ] ?? [];
    // The golden ratio spreads neighbouring rows evenly over the last sixty days.
    const at =
      now - HOUR - Math.round(((index * 0.618034) % 1) ** 2 * 60 * DAY);
    return withBoost(
      published({
        id: `advert-${index}`,
        owner: group[index % group.length] ?? seller,
        advert,
        seed: index,
        at,
      }),
      index,
      now,
    );
  });

  await stock(server, [...market, ...sellersListings(seller, now)]);
  await seedInterest(server, market);
  await seedActivity(server);
};
