import type { PaidTier } from '../boost/boost';
import type { Category } from '../listing/category';
import type { Shelf } from '../listing/listing';
import type { Millis } from '../time';
import type { CollectionName } from './documents';
import type { Filter, Order, Query } from './query';

const select = <Name extends CollectionName>(
  collection: Name,
  where: Filter[],
  order?: Order,
  rest?: Pick<Query, 'from' | 'to' | 'parentId' | 'group'>,
): Query<Name> => ({
  collection,
  where,
  orderBy: order ? [order] : [],
  ...rest,
});

const is = (path: string, value: unknown): Filter => [path, '==', value];
const has = (path: string, value: string): Filter => [
  path,
  'array-contains',
  value,
];
const hasAny = (path: string, values: string[]): Filter => [
  path,
  'array-contains-any',
  values,
];

/** Null sorts before every number, so starting at zero skips what has no time set. */
const due = <Name extends CollectionName>(
  collection: Name,
  path: string,
  now?: Millis,
): Query<Name> => select(collection, [], [path, 'asc'], { from: 0, to: now });

const cardsIn = (category: Category, filter: Filter): Query<'listingCards'> =>
  select('listingCards', [filter], undefined, { parentId: category });

const NEWEST: Order = ['createdAt', 'desc'];

/** Every query of the app and the functions, apart from the two searches' plans. */
export const QUERIES = {
  boostedCards: (category: Category, tiers: PaidTier[]) =>
    cardsIn(category, ['boostTier', 'in', tiers]),
  sellerCards: (ownerId: string) =>
    select('listingCards', [is('ownerId', ownerId)], ['publishedAt', 'desc'], {
      group: true,
    }),
  twinCards: (category: Category, keys: string[]) =>
    cardsIn(category, hasAny('index.twins', keys)),
  cardsAtRoot: () => select('listingCards', []),
  boostPackages: () => select('boostPackages', []),

  shelf: (ownerId: string, shelf: Shelf) =>
    select('listings', [is('ownerId', ownerId), has('shelves', shelf)], NEWEST),
  listingsOf: (ownerId: string) => select('listings', [is('ownerId', ownerId)]),
  listingsOfNumber: (ownerId: string, forms: string[]) =>
    select('listings', [is('ownerId', ownerId), ['attrs.digits', 'in', forms]]),
  allListings: () => select('listings', []),
  mediaOf: (ownerId: string) => select('media', [is('ownerId', ownerId)]),

  savedBy: (userId: string) => select('saved', [is('userId', userId)], NEWEST),
  saversOf: (listingId: string) =>
    select('saved', [is('listingId', listingId)]),
  searchesOf: (userId: string) =>
    select('savedSearches', [is('userId', userId)]),
  searchesWatching: (buckets: string[], price: number) =>
    select(
      'savedSearches',
      [is('alerts', true), hasAny('buckets', buckets)],
      ['maxPrice', 'asc'],
      { from: price },
    ),
  allRequests: () => select('requests', []),
  requestsOf: (ownerId: string) =>
    select('requests', [is('ownerId', ownerId)], NEWEST),
  requestsWatching: (buckets: string[], price: number) =>
    select(
      'requests',
      [is('status', 'live'), hasAny('buckets', buckets)],
      ['maxPrice', 'asc'],
      { from: price },
    ),

  chatsOf: (userId: string) =>
    select(
      'conversations',
      [has('parties', userId)],
      ['lastMessageAt', 'desc'],
      { to: 1 },
    ),
  everyChatOf: (userId: string) =>
    select('conversations', [has('parties', userId)]),
  unreadChats: (userId: string) =>
    select('conversations', [has('unreadBy', userId)]),
  // The rules can tell that a query keeps to a user's own chats only by `parties`.
  chatsBetween: (buyerId: string, sellerId: string) =>
    select(
      'conversations',
      [has('parties', buyerId), is('sellerId', sellerId)],
      ['lastMessageAt', 'desc'],
    ),
  messages: (conversationId: string) =>
    select('messages', [], ['sentAt', 'desc'], { parentId: conversationId }),
  offersOf: (userId: string) => select('offers', [has('parties', userId)]),
  blocksBy: (blockerId: string) =>
    select('blocks', [is('blockerId', blockerId)]),
  blocksOf: (blockedId: string) =>
    select('blocks', [is('blockedId', blockedId)]),

  inbox: (userId: string) =>
    select('notifications', [is('userId', userId)], NEWEST),
  unreadNotifications: (userId: string) =>
    select('notifications', [is('userId', userId), is('read', false)], NEWEST),
  notificationsFrom: (fromId: string) =>
    select('notifications', [is('fromId', fromId)]),

  ledger: (userId: string) =>
    select('walletTxns', [is('userId', userId)], NEWEST),
  pendingPaymentsOf: (userId: string) =>
    select('walletTxns', [is('userId', userId), is('status', 'pending')]),

  usersByPhone: (phone: string) => select('users', [is('phone', phone)]),
  usersByEmail: (email: string) => select('users', [is('email', email)]),
  reviewsOf: (sellerId: string) =>
    select('reviews', [is('sellerId', sellerId)], NEWEST),
  reviewsBy: (authorId: string) =>
    select('reviews', [is('authorId', authorId)]),
  identityChecksOf: (userId: string) =>
    select('identityChecks', [is('userId', userId)]),
  reportsBy: (reporterId: string) =>
    select('reports', [is('reporterId', reporterId)]),
  reportsAbout: (targetId: string) =>
    select('reports', [is('targetId', targetId)]),

  listingQueue: () => due('listings', 'queuedAt'),
  requestQueue: () => due('requests', 'queuedAt'),
  identityQueue: () => due('identityChecks', 'queuedAt'),
  reportQueue: () =>
    select('reports', [is('status', 'open')], ['createdAt', 'asc']),
  history: () => select('moderationLog', [], NEWEST),
  historyAbout: (subjectId: string) =>
    select('moderationLog', [is('subjectId', subjectId)]),

  dueBoosts: (now: Millis) => due('listings', 'boostUntil', now),
  dueReminders: (now: Millis) => due('listings', 'remindAt', now),
  dueExpiries: (now: Millis) => due('listings', 'expiresAt', now),
  dueInterest: (now: Millis) => due('interest', 'dueAt', now),
  duePayments: (now: Millis) => due('walletTxns', 'checkAt', now),
  dueTasks: (now: Millis) => due('tasks', 'overdueAt', now),
  dueMedia: (now: Millis) => due('media', 'discardAt', now),
} satisfies Record<string, (...args: never[]) => Query>;
