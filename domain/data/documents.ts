import type { CodeRecord } from '../account/loginCode';
import type { Profile, User } from '../account/user';
import type { BoostPackage } from '../boost/boost';
import type { Conversation, Message } from '../chat/chat';
import type { Listing, ListingRevision } from '../listing/listing';
import type { Interest } from '../listing/popularity';
import type { MediaRecord } from '../media/media';
import type { LogEntry } from '../moderation/log';
import type { Notification } from '../notifications/notification';
import type { Offer } from '../offers/offer';
import type { WantedRequest } from '../requests/request';
import type { IndexedCard } from '../search/index/card';
import type { SavedSearch } from '../search/watch';
import type { Millis } from '../time';
import type { IdentityCheck } from '../trust/identity';
import type { Block, Report } from '../trust/report';
import type { Review } from '../trust/review';
import type { WalletTxn } from '../wallet/wallet';

export interface SavedListing {
  id: string;
  userId: string;
  listingId: string;
  createdAt: Millis;
}

export const MARKET_SETTINGS_ID = 'market';

export interface MarketSettings {
  phoneNumbersClosed: boolean;
}

/** Work that a transaction leaves for a trigger, which retries it until it is done. */
export type Task =
  | { type: 'announceListing'; listingId: string }
  | { type: 'announcePriceDrop'; listingId: string; priceAED: number }
  | { type: 'spreadStanding'; userId: string }
  | { type: 'eraseUser'; userId: string };

/** Firestore's time-to-live policy deletes these after `deleteAt`. */
export const EXPIRING_COLLECTIONS = ['codes', 'quotas', 'receipts'] as const;

interface Expiring {
  deleteAt: Millis;
}

/** Every collection, and what its documents hold. */
export interface Documents {
  users: User;
  profiles: Profile;
  listings: Listing;
  listingRevisions: ListingRevision;
  listingCards: IndexedCard;
  media: MediaRecord;
  saved: SavedListing;
  savedSearches: SavedSearch;
  blocks: Block;
  conversations: Conversation;
  messages: Message;
  offers: Offer;
  reviews: Review;
  requests: WantedRequest;
  boostPackages: BoostPackage;
  walletTxns: WalletTxn;
  reports: Report;
  notifications: Notification;
  identityChecks: IdentityCheck;
  moderationLog: LogEntry;
  settings: MarketSettings;
  interest: Interest;
  /** The day on which a save was counted, so that undoing it takes it back. */
  countedSaves: { day: number };
  tasks: Task & { id: string; overdueAt: Millis };
  /** One for each migration that has run to its end. */
  migrations: { doneAt: Millis };
  codes: CodeRecord & Expiring;
  quotas: Expiring & { used: number; items: string[] };
  /** Marks, by a hash, that something has happened: an event handled, a login banned. */
  receipts: Expiring;
}

export type CollectionName = keyof Documents;

/**
 * Times are stored as numbers, except where the rules compare one with the
 * server's clock or a time-to-live policy reads it. Code sees numbers throughout.
 */
export const TIMESTAMP_FIELDS: Partial<Record<CollectionName, string>> = {
  messages: 'sentAt',
  saved: 'createdAt',
  savedSearches: 'createdAt',
  reports: 'createdAt',
  ...Object.fromEntries(EXPIRING_COLLECTIONS.map(name => [name, 'deleteAt'])),
};

/** A stored document with its timestamp, if it has one, as a number. */
export const fromStored = <Name extends CollectionName>(
  name: Name,
  data: Record<string, unknown>,
): Documents[Name] => {
  const field = TIMESTAMP_FIELDS[name];
  const stamp = field && (data[field] as { toMillis(): Millis });
  return (stamp
    ? { ...data, [field]: Math.floor(stamp.toMillis()) }
    : data) as unknown as Documents[Name];
};

/** Messages live under their chat, cards under their category, and the rest at the root. */
const PARENTS: Partial<Record<CollectionName, string>> = {
  messages: 'conversations',
  listingCards: 'categories',
};

export const collectionPath = (
  name: CollectionName,
  parentId?: string,
): string => (parentId ? `${PARENTS[name]}/${parentId}/${name}` : name);

/** The id of a document that exists once for a pair, such as a user and a listing. */
export const joinIds = (...ids: (string | number)[]): string => ids.join('_');
