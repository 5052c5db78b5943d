import { randomUUID } from 'node:crypto';
import { joinIds } from '../../domain/data/documents';
import type { Category } from '../../domain/listing/category';
import { ANYWHERE } from '../../domain/requests/request';
import { encodeSearch } from '../../domain/search/params';
import { searchForText } from '../../domain/search/refine';
import { watchOf } from '../../domain/search/watch';
import { HOUR, MINUTE } from '../../domain/time';
import type { IdentityPart } from '../../domain/trust/identity';
import { LOGINS } from '../logins';
import type { LocalServer } from '../stack/localServer';
import { actor } from './actors';
import { drawSpecimen } from './specimen';

/** A server whose clock starts in the past, and moves on a little at each `pause`. */
type Stage = LocalServer & { pause(): void };

const CHATS = [
  {
    buyerId: 'owner-0',
    listingId: 'demo-number',
    ask: 'السلام عليكم، الرقم موجود؟',
    reply: 'وعليكم السلام، موجود والنقل في نفس اليوم.',
    stars: 5,
    review: 'تعامل راقٍ ورد سريع. أنصح به.',
  },
  {
    buyerId: 'owner-1',
    listingId: 'demo-home',
    ask: 'Hello, could I see it on Saturday?',
    reply: 'Of course. Does 11 in the morning suit you?',
    stars: 4,
    review: 'On time, and the place was just as described.',
  },
  {
    buyerId: LOGINS.buyer.id,
    listingId: 'demo-car',
    ask: 'Hi, is it still available? Any accidents?',
    reply: 'It is. No accidents, and you are welcome to have it inspected.',
  },
];

const REQUESTS: [
  ownerId: string,
  category: Category,
  title: string,
  requirements: string,
  min: number,
  max: number,
][] = [
  [
    'owner-2',
    'car',
    'مطلوب لاندكروزر خليجي',
    'صبغ وكالة وصيانة منتظمة. الدفع كاش.',
    80_000,
    260_000,
  ],
  [
    'owner-3',
    'property',
    'Studio for rent in JLT',
    'Near the metro, from next month.',
    35_000,
    75_000,
  ],
  [
    'owner-4',
    'property',
    'مطلوب فيلا للإيجار في أبوظبي',
    'لعائلة، مع حوش ومجلس خارجي.',
    120_000,
    320_000,
  ],
  [
    'owner-6',
    'number',
    'مطلوب لوحة دبي رباعي',
    'أي رمز، ويفضل رقم سهل الحفظ.',
    10_000,
    150_000,
  ],
  [
    'owner-5',
    'car',
    'Looking for a used car',
    'Any make, as long as it has been looked after.',
    5000,
    900_000,
  ],
  [
    LOGINS.buyer.id,
    'car',
    'Nissan Patrol GCC',
    'Full service history, please.',
    90_000,
    240_000,
  ],
  [
    'owner-7',
    'property',
    '2 bedroom apartment for sale in JVC',
    'Ready to move in, with parking.',
    800_000,
    1_600_000,
  ],
];

const seedChats = async (stage: Stage): Promise<void> => {
  const seller = actor(stage, LOGINS.seller.id);
  for (const { ask, reply, stars, review, ...chat } of CHATS) {
    const buyer = actor(stage, chat.buyerId);
    await buyer.say(chat, ask);
    stage.pause();
    await seller.say(chat, reply);
    stage.pause();
    if (review) {
      await buyer.call('postReview', {
        sellerId: seller.id,
        stars,
        text: review,
      });
      continue;
    }
    const price: number = (
      await stage.doc('listings', chat.listingId).get()
    ).get('priceAED');
    const share = (part: number): number =>
      Math.round((price * part) / 500) * 500;
    const offerId = randomUUID();
    await buyer.call('createOffer', {
      ...chat,
      id: offerId,
      amountAED: share(0.88),
    });
    stage.pause();
    await seller.call('respondOffer', {
      offerId,
      response: { type: 'counter', id: randomUUID(), amountAED: share(0.95) },
    });
  }
};

const seedRequests = async (stage: Stage): Promise<void> => {
  for (const [
    index,
    [ownerId, category, title, requirements, budgetMinAED, budgetMaxAED],
  ] of REQUESTS.entries()) {
    const search = encodeSearch(searchForText(title, category));
    const request = {
      category,
      title,
      requirements,
      budgetMinAED,
      budgetMaxAED,
      emirate: ANYWHERE,
      search,
    } as const;
    const { id } = await actor(stage, ownerId).call('submitRequest', {
      draftId: 'demo',
      request,
    });
    stage.pause();
    if (index < REQUESTS.length - 1) {
      const version: number = (await stage.doc('requests', id).get()).get(
        'version',
      );
      await actor(stage, LOGINS.moderator.id).call('judgeRequest', {
        id,
        version,
        grounds: null,
      });
    }
  }
};

const seedQueues = async (stage: Stage): Promise<void> => {
  const ownerId = 'owner-1';
  const image = (part: IdentityPart): string => {
    const id = randomUUID();
    stage.providers.media.deposit(
      {
        id,
        ownerId,
        type: 'image',
        mimeType: 'image/svg+xml',
        confidential: true,
      },
      drawSpecimen(part),
    );
    return id;
  };
  await actor(stage, ownerId).call('submitIdentity', {
    front: image('front'),
    back: image('back'),
    selfie: image('selfie'),
    consents: true,
  });

  const id = joinIds('owner-5', 'advert-40');
  await stage.doc('reports', id).set({
    id,
    reporterId: 'owner-5',
    targetType: 'listing',
    targetId: 'advert-40',
    reason: 'gone',
    note: 'The seller told me it went last week.',
    status: 'open',
    createdAt: stage.now(),
  });
};

const seedSaved = async (stage: Stage): Promise<void> => {
  const owned = { userId: LOGINS.buyer.id, createdAt: stage.now() };
  for (const listingId of ['demo-car', 'demo-sold', 'advert-3', 'advert-8']) {
    const id = joinIds(owned.userId, listingId);
    await stage.doc('saved', id).set({ ...owned, id, listingId });
  }
  const search = searchForText('land cruiser under 200k', 'car');
  const id = joinIds(owned.userId, 0);
  await stage.doc('savedSearches', id).set({
    ...owned,
    ...watchOf(search),
    id,
    search: encodeSearch(search),
    alerts: true,
  });
};

/** Gives the test accounts chats, offers, reviews, requests and queues to look at. */
export const seedActivity = async (server: LocalServer): Promise<void> => {
  let time = server.now() - 6 * HOUR;
  const stage: Stage = {
    ...server,
    now: () => time,
    pause: () => (time += 17 * MINUTE),
  };
  await actor(stage, LOGINS.seller.id).call('topUp', {
    key: 'demo',
    amountAED: 150,
    cardToken: 'succeed',
  });
  await seedRequests(stage);
  await seedChats(stage);
  await seedQueues(stage);
  await seedSaved(stage);
};
