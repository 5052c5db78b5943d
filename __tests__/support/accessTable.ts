import { newUser } from '../../domain/account/user';

export const ROLES = ['guest', 'owner', 'party', 'stranger', 'moderator'];

const OWNER = ['owner'];
const STAFF = ['moderator'];
const OWNER_OR_STAFF = ['owner', 'moderator'];
const PARTIES = ['owner', 'party'];
export const SERVER_TIME = Symbol('the server time');

export const CHAT = {
  buyerId: 'owner',
  sellerId: 'party',
  parties: PARTIES,
  lastMessageAt: 5,
  unread: { owner: 1 },
  unreadBy: OWNER,
  readAt: {},
};
const inChat = ['parties', 'array-contains', 'owner'];
const owned = field => ({
  data: { [field]: 'owner' },
  filter: [field, '==', 'owner'],
});
const withStatus = status => ({
  ...owned('ownerId'),
  data: { ownerId: 'owner', status },
  note: status,
});

/**
 * Who may do what. `change` is the update that is tried, and `filter` the list.
 * Whoever isn't named for an operation must be refused.
 */
export const CASES = [
  {
    name: 'users',
    id: 'owner',
    data: { ...newUser('owner', 1), displayName: 'Owner', termsAcceptedAt: 1 },
    change: { displayName: 'New name' },
    get: OWNER_OR_STAFF,
    update: OWNER,
  },
  { name: 'profiles', id: 'owner', get: ROLES },
  { name: 'settings', get: ROLES },
  { name: 'boostPackages', get: ROLES, list: ROLES },
  {
    name: 'listingCards',
    parentId: 'car',
    ...owned('ownerId'),
    get: ROLES,
    list: ROLES,
  },
  { name: 'reviews', ...owned('authorId'), get: ROLES, list: ROLES },
  ...['live', 'sold', 'expired'].map(status => ({
    name: 'listings',
    ...withStatus(status),
    get: ROLES,
    list: OWNER_OR_STAFF,
  })),
  ...['pending', 'rejected', 'removed'].map(status => ({
    name: 'listings',
    ...withStatus(status),
    get: OWNER_OR_STAFF,
    list: OWNER_OR_STAFF,
  })),
  { name: 'listingRevisions', ...owned('ownerId'), get: OWNER_OR_STAFF },
  {
    name: 'media',
    note: 'published',
    data: { ownerId: 'owner', published: true },
    get: ROLES,
  },
  {
    name: 'media',
    note: 'unpublished',
    data: { ownerId: 'owner', published: false },
    get: OWNER_OR_STAFF,
  },
  {
    name: 'requests',
    ...withStatus('live'),
    filter: ['status', '==', 'live'],
    get: ROLES,
    list: ROLES,
  },
  ...['pending', 'closed', 'rejected'].map(status => ({
    name: 'requests',
    ...withStatus(status),
    get: OWNER_OR_STAFF,
    list: OWNER_OR_STAFF,
  })),
  {
    name: 'saved',
    id: 'owner_car',
    ...owned('userId'),
    data: { userId: 'owner', listingId: 'car', createdAt: SERVER_TIME },
    change: { createdAt: SERVER_TIME },
    get: OWNER,
    list: OWNER,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  {
    name: 'savedSearches',
    id: 'owner_19',
    ...owned('userId'),
    data: {
      userId: 'owner',
      search: 'category=car',
      buckets: ['car'],
      maxPrice: 1,
      alerts: true,
      createdAt: SERVER_TIME,
    },
    change: { alerts: false },
    get: OWNER,
    list: OWNER,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  {
    name: 'blocks',
    id: 'owner_stranger',
    ...owned('blockerId'),
    data: { blockerId: 'owner', blockedId: 'stranger' },
    change: { blockedId: 'stranger' },
    get: OWNER,
    list: OWNER,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  {
    name: 'conversations',
    id: 'flat_owner',
    data: CHAT,
    filter: inChat,
    change: { 'unread.owner': 0, 'readAt.owner': 5, unreadBy: [] },
    get: PARTIES,
    list: OWNER,
    update: OWNER,
  },
  {
    name: 'messages',
    parentId: 'car_owner',
    data: {
      conversationId: 'car_owner',
      senderId: 'owner',
      kind: 'text',
      text: 'Hello',
      sentAt: SERVER_TIME,
    },
    get: PARTIES,
    list: PARTIES,
    create: OWNER,
  },
  {
    name: 'offers',
    data: { parties: PARTIES, fromId: 'owner' },
    filter: inChat,
    change: { status: 'accepted' },
    get: PARTIES,
    list: OWNER,
  },
  {
    name: 'walletTxns',
    id: 'owner_key',
    ...owned('userId'),
    get: OWNER_OR_STAFF,
    list: OWNER_OR_STAFF,
  },
  {
    name: 'reports',
    id: 'owner_party',
    ...owned('reporterId'),
    data: {
      reporterId: 'owner',
      targetType: 'user',
      targetId: 'party',
      reason: 'scam',
      note: '',
      status: 'open',
      createdAt: SERVER_TIME,
    },
    change: { status: 'dismissed' },
    get: OWNER_OR_STAFF,
    list: OWNER_OR_STAFF,
    create: OWNER,
  },
  {
    name: 'notifications',
    ...owned('userId'),
    change: { read: true },
    get: OWNER,
    list: OWNER,
    update: OWNER,
  },
  { name: 'identityChecks', ...owned('userId'), get: STAFF, list: STAFF },
  { name: 'moderationLog', ...owned('subjectId'), get: STAFF, list: STAFF },
  ...[
    'codes',
    'quotas',
    'receipts',
    'interest',
    'countedSaves',
    'tasks',
    'migrations',
  ].map(name => ({ name, ...owned('userId') })),
];
