import type { Reason } from '../moderation/verdict';
import type { Millis } from '../time';

export const NOTIFICATION_TYPES = [
  'message',
  'offer',
  'listing_status',
  'boost_expiry',
  'request',
  'search_match',
  'price_drop',
  'account',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** Everything that can be said to a user, and the toggle that silences it. */
export const NOTICE_TYPES = {
  message: 'message',
  offerMade: 'offer',
  offerCountered: 'offer',
  offerAccepted: 'offer',
  offerRejected: 'offer',
  listingApproved: 'listing_status',
  listingRejected: 'listing_status',
  revisionApproved: 'listing_status',
  revisionRejected: 'listing_status',
  listingExpiring: 'listing_status',
  listingExpired: 'listing_status',
  listingRemoved: 'listing_status',
  boostEnded: 'boost_expiry',
  requestApproved: 'request',
  requestRejected: 'request',
  requestRemoved: 'request',
  requestMatched: 'request',
  requestAnswered: 'request',
  searchMatched: 'search_match',
  priceDropped: 'price_drop',
  identityVerified: 'account',
  identityRejected: 'account',
  accountSuspended: 'account',
  accountRestored: 'account',
} as const satisfies Record<string, NotificationType>;

export type NoticeCode = keyof typeof NOTICE_TYPES;

export interface Notice {
  userId: string;
  code: NoticeCode;
  /** The chat, listing, request or saved search that a tap opens. */
  refId: string;
  /** Another user whose words it repeats. It is erased along with their account. */
  fromId?: string;
  params: {
    title?: string;
    preview?: string;
    amountAED?: number;
    reason?: Reason;
    /** A saved search, as `encodeSearch` writes it. */
    search?: string;
  };
}

export interface Notification extends Notice {
  id: string;
  type: NotificationType;
  /** How many unread events this row stands for. */
  count: number;
  read: boolean;
  createdAt: Millis;
}
