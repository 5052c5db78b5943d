import {
  APPROVE,
  bodyFrom,
  car,
  flat,
  market,
  mobile,
  NOW,
  plate,
  published,
  submitted,
} from '../../../domain/__tests__/samples';
import { newUser, profileOf } from '../../../domain/account/user';
import { STANDARD_PACKAGES } from '../../../domain/boost/boost';
import { newConversation, withMessage } from '../../../domain/chat/chat';
import { applyMove } from '../../../domain/listing/lifecycle';
import { cardOf, isOnMarket } from '../../../domain/listing/listing';
import { NOT_REJECTED, rejectionOf } from '../../../domain/moderation/verdict';
import { NOTICE_TYPES } from '../../../domain/notifications/notification';
import { checkRequest, findableBy } from '../../../domain/requests/request';
import { indexedCardOf } from '../../../domain/search/index/card';
import { HOUR } from '../../../domain/time';
import { adjustedRating, NO_RATING } from '../../../domain/trust/review';

export const PATROLS = 'category=car&make=nissan&model=nissan-patrol';

const grounds = { reason: 'wrong-details', note: 'The year is wrong' };
const ago = hours => NOW - hours * HOUR;
const moved = (state, move) => applyMove(state, move, NOW);
const boosted = (tier, input) =>
  moved(published(input), { type: 'boost', pack: STANDARD_PACKAGES[tier] });

const users = [
  {
    id: 'me',
    displayName: 'Mariam',
    role: 'moderator',
    phone: '+971501234567',
    walletBalanceFils: 5000,
  },
  { id: 'seller', displayName: 'خالد المنصوري', verification: 'verified' },
  { id: 'pest', displayName: 'Cheap Loans' },
].map(user => ({
  ...newUser(user.id, ago(900)),
  termsAcceptedAt: ago(900),
  ...user,
}));

const states = [
  ...market(8),
  ...[1, 2, 3, 4, 5].map(index =>
    published(
      car({
        id: `like-${index}`,
        ownerId: `dealer-${index}`,
        title: `Patrol number ${index}`,
        priceAED: 52_000 + index * 1000,
        attrs: { mileage: 75_000 + index * 2000 },
      }),
      ago(index),
    ),
  ),
  boosted('vip', car({ id: 'car', mediaIds: ['a', 'b', 'video'] })),
  boosted('featured', flat({ id: 'flat' })),
  published(plate({ id: 'plate' })),
  moved(published({ ...mobile('0507777777'), id: 'sold' }), {
    type: 'markSold',
  }),
  published(car({ id: 'mine', ownerId: 'me', title: 'My own Patrol' })),
  moved(submitted(car({ id: 'refused', ownerId: 'me' })), {
    ...APPROVE,
    grounds,
  }),
  submitted(flat({ id: 'waiting', mediaIds: ['a', 'video'] })),
  moved(published(plate({ id: 'edited' })), {
    type: 'edit',
    body: bodyFrom(plate({ priceAED: 80_000 })),
  }),
];
const listings = states.map(({ listing }) => listing);

const messages = [
  { senderId: 'me', kind: 'text', text: 'Is it still available?' },
  { senderId: 'seller', kind: 'text', text: 'نعم، اتصل على 050 123 4567' },
  {
    senderId: 'me',
    kind: 'offer',
    offerId: 'first',
    amountAED: 50_000,
    status: 'accepted',
  },
  {
    senderId: 'seller',
    kind: 'system',
    event: 'offerAccepted',
    amountAED: 50_000,
  },
  {
    senderId: 'seller',
    kind: 'offer',
    offerId: 'second',
    amountAED: 53_000,
    status: 'open',
  },
].map((message, index) => ({
  ...message,
  id: `message-${index}`,
  sentAt: ago(9 - index),
}));

const request = (id, changes) => {
  const content = checkRequest({
    category: 'car',
    title: 'مطلوب باترول',
    requirements: 'No accidents',
    budgetMinAED: 40_000,
    budgetMaxAED: 60_000,
    emirate: 'dubai',
    search: PATROLS,
  }).value;
  return {
    ...content,
    ...findableBy(content),
    ...NOT_REJECTED,
    id,
    ownerId: 'seller',
    status: 'live',
    version: 1,
    answerIds: [],
    queuedAt: null,
    createdAt: ago(5),
    ...changes,
  };
};

/** A small marketplace in which Mariam has something on every screen. */
export const DOCUMENTS = {
  users,
  profiles: users.map(user => profileOf(user, adjustedRating(NO_RATING, 4, 1))),
  listings,
  listingRevisions: states.flatMap(({ revision }) => revision ?? []),
  listingCards: listings.filter(isOnMarket).map(indexedCardOf),
  messages,
  conversations: [
    {
      ...messages.reduce(
        withMessage,
        newConversation(cardOf(listings.find(({ id }) => id === 'car')), 'me'),
      ),
      openOffers: { seller: 'second' },
    },
  ],
  requests: [
    request('theirs'),
    request('own', { ownerId: 'me', answerIds: ['car'] }),
    request('queued', { status: 'pending', queuedAt: ago(1) }),
  ],
  saved: ['car', 'sold', 'deleted'].map(listingId => ({
    id: listingId,
    userId: 'me',
    listingId,
    createdAt: NOW,
  })),
  savedSearches: [
    { id: 'me_0', userId: 'me', search: PATROLS, alerts: true, createdAt: NOW },
  ],
  blocks: [{ id: 'me_pest', blockerId: 'me', blockedId: 'pest' }],
  reviews: [
    {
      id: 'review',
      sellerId: 'seller',
      authorId: 'erased',
      stars: 4,
      text: 'Honest seller',
      createdAt: ago(70),
    },
  ],
  notifications: ['offerMade', 'listingRejected', 'priceDropped'].map(
    (code, index) => ({
      id: code,
      code,
      type: NOTICE_TYPES[code],
      userId: 'me',
      refId: 'car',
      count: 1,
      read: index > 0,
      createdAt: ago(index),
      params: {
        title: 'Clean Patrol',
        amountAED: 53_000,
        reason: grounds.reason,
      },
    }),
  ),
  walletTxns: [
    { id: 'me_in', type: 'topup', method: 'card', amountFils: 29_900 },
    {
      id: 'me_declined',
      type: 'topup',
      method: 'card',
      amountFils: 1050,
      status: 'failed',
    },
    {
      id: 'me_out',
      type: 'boost',
      method: 'wallet',
      amountFils: -24_900,
      order: STANDARD_PACKAGES.vip,
    },
  ].map(row => ({
    userId: 'me',
    status: 'succeeded',
    createdAt: ago(3),
    ...row,
  })),
  identityChecks: [
    { id: 'check', userId: 'seller', version: 1, queuedAt: ago(2) },
  ],
  reports: [
    {
      id: 'pest_car',
      reporterId: 'pest',
      targetType: 'listing',
      targetId: 'car',
      status: 'open',
      createdAt: ago(2),
      ...grounds,
    },
  ],
  moderationLog: [
    {
      id: 'entry',
      moderatorId: 'me',
      decision: 'rejected',
      targetType: 'listing',
      title: 'An old advert',
      createdAt: ago(30),
      ...rejectionOf(grounds),
    },
  ],
};

export const ANSWERS = {
  missingProviders: ['sms'],
  revealPhone: { phone: '+971507654321' },
  identityImages: {
    front: 'https://media.invalid/front',
    back: 'https://media.invalid/back',
    selfie: 'https://media.invalid/selfie',
  },
};
