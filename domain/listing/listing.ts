import type { Boosted } from '../boost/boost';
import type { Coordinates, Emirate } from '../catalog/emirates';
import type { MediaItem } from '../media/media';
import type { Rejection } from '../moderation/verdict';
import type { Millis } from '../time';
import type { Category } from './category';
import type { Attrs, FieldKey, FieldValues } from './fields';

export const CONTACT_METHODS = ['call', 'whatsapp', 'chat'] as const;

export type ContactMethod = (typeof CONTACT_METHODS)[number];

/** What a search, a headline or a price guide needs to know of a listing. */
export interface ListingFacts {
  category: Category;
  title: string;
  priceAED: number;
  emirate: Emirate;
  attrs: Attrs;
}

/** Everything that a seller writes. */
export interface ListingContent extends ListingFacts, Coordinates {
  description: string;
  mediaIds: string[];
  /** A number's drawn plate stands as its first photo. */
  drawnCover: boolean;
  contact: Record<ContactMethod, boolean>;
}

/** Content with its files looked up, so that a detail is one read. */
export interface ListingBody extends ListingContent {
  media: MediaItem[];
}

/** Drafts live on the phone, so no stored listing has that status. */
export type ListingStatus =
  'pending' | 'live' | 'rejected' | 'sold' | 'expired' | 'removed';

export const SHELVES = ['pending', 'live', 'rejected', 'ended'] as const;

export type Shelf = (typeof SHELVES)[number];

export interface Listing extends ListingBody, Boosted, Rejection {
  id: string;
  ownerId: string;
  status: ListingStatus;
  /** Rises with every edit, so that a verdict can name what it judged. */
  version: number;
  /** The state of the edit in `listingRevisions`, when there is one. */
  revision: 'pending' | 'rejected' | null;
  /** When it joined the moderators' queue; null while it isn't waiting. */
  queuedAt: Millis | null;
  /** The tabs of My listings that show it. */
  shelves: Shelf[];
  ownerSuspended: boolean;
  ownerVerified: boolean;
  rankWeight: number;
  freeBoostUsed: boolean;
  views: number;
  saves: number;
  /** Views + 5 × saves over the last 30 days. */
  popularity: number;
  createdAt: Millis;
  updatedAt: Millis;
  publishedAt: Millis | null;
  expiresAt: Millis | null;
  /** When to remind the owner of the expiry; null once that is done. */
  remindAt: Millis | null;
}

/** An edit that waits for review while the approved version stays live. */
export interface ListingRevision extends ListingBody, Rejection {
  id: string;
  ownerId: string;
}

/** What a row in any list shows. */
export interface ListingCard extends ListingFacts, Boosted {
  id: string;
  ownerId: string;
  ownerVerified: boolean;
  coverUrl: string | null;
  photoCount: number;
  publishedAt: Millis;
}

export const fieldValue = <Key extends FieldKey>(
  listing: ListingFacts,
  key: Key,
): FieldValues[Key] =>
  (
    (key === 'priceAED' || key === 'emirate'
      ? listing
      : listing.attrs) as FieldValues
  )[key];

/** Whether it can be found, bargained over and boosted. */
export const isOnMarket = ({
  status,
  ownerSuspended,
}: {
  status: string;
  ownerSuspended: boolean;
}): boolean => status === 'live' && !ownerSuspended;

export const isPublic = ({ status }: Listing): boolean =>
  status === 'live' || status === 'sold' || status === 'expired';

const PERIODS_IN_YEAR = { yearly: 1, monthly: 12, weekly: 52, daily: 365 };

/** The price to sort and filter by: a rent counts as its yearly figure. */
export const comparablePrice = ({
  priceAED,
  attrs,
}: Pick<ListingFacts, 'priceAED' | 'attrs'>): number =>
  priceAED * PERIODS_IN_YEAR[attrs.rentPeriod ?? 'yearly'];

export const cardOf = (listing: Listing): ListingCard => {
  const photos = listing.media.filter(item => item.type === 'image');
  return {
    id: listing.id,
    ownerId: listing.ownerId,
    ownerVerified: listing.ownerVerified,
    category: listing.category,
    title: listing.title,
    priceAED: listing.priceAED,
    emirate: listing.emirate,
    attrs: listing.attrs,
    coverUrl: photos[0]?.url ?? null,
    photoCount: photos.length,
    boostTier: listing.boostTier,
    boostUntil: listing.boostUntil,
    publishedAt: listing.publishedAt ?? listing.createdAt,
  };
};
