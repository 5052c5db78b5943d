import type { Standing } from '../account/user';
import type { BoostPackage } from '../boost/boost';
import { ensure } from '../calls/errors';
import { type Grounds, NOT_REJECTED, rejectionOf } from '../moderation/verdict';
import { DAY, type Millis } from '../time';
import { bodyOf, splitEdit } from './edit';
import type {
  Listing,
  ListingBody,
  ListingRevision,
  ListingStatus,
  Shelf,
} from './listing';

export const LISTING_DAYS = 90;
export const REMINDER_DAYS = 7;

export interface ListingState {
  listing: Listing;
  revision: ListingRevision | null;
}

export type Move =
  | { type: 'edit'; body: ListingBody }
  | { type: 'judge'; grounds: Grounds | null }
  | { type: 'remove'; grounds: Grounds }
  | { type: 'boost'; pack: BoostPackage }
  | { type: 'markSold' | 'renew' | 'remind' | 'expire' | 'endBoost' };

const ALLOWED_FROM: Record<Move['type'], readonly ListingStatus[]> = {
  edit: ['pending', 'rejected', 'live'],
  // A revision can still be waiting when its listing expires.
  judge: ['pending', 'live', 'expired'],
  remove: ['pending', 'rejected', 'live', 'sold', 'expired'],
  boost: ['live'],
  endBoost: ['live'],
  markSold: ['live'],
  renew: ['live', 'expired'],
  remind: ['live'],
  expire: ['live'],
};

const SHELF_OF: Record<ListingStatus, Shelf> = {
  pending: 'pending',
  live: 'live',
  rejected: 'rejected',
  removed: 'rejected',
  sold: 'ended',
  expired: 'ended',
};

const UNBOOSTED = { boostTier: null, boostUntil: null, rankWeight: 0 };
const OFF_MARKET = { ...UNBOOSTED, expiresAt: null, remindAt: null };

const expiringAt = (expiresAt: Millis) => ({
  expiresAt,
  remindAt: expiresAt - REMINDER_DAYS * DAY,
});

const fullTerm = (now: Millis): Millis => now + LISTING_DAYS * DAY;

export const canMove = ({ status }: Listing, type: Move['type']): boolean =>
  ALLOWED_FROM[type].includes(status);

export const newListing = (
  identity: Pick<Listing, 'id' | 'ownerId'> & Standing,
  body: ListingBody,
  now: Millis,
): ListingState => ({
  listing: {
    ...identity,
    ...body,
    ...OFF_MARKET,
    ...NOT_REJECTED,
    status: 'pending',
    shelves: ['pending'],
    // From the clock, so that deleting and posting again never repeats a version.
    version: now,
    revision: null,
    freeBoostUsed: false,
    views: 0,
    saves: 0,
    popularity: 0,
    createdAt: now,
    updatedAt: now,
    queuedAt: now,
    publishedAt: null,
  },
  revision: null,
});

/** The fields that a move sets, and the revision that is left afterwards. */
type Outcome = [changes: Partial<Listing>, revision: ListingRevision | null];

const edited = (listing: Listing, body: ListingBody): Outcome => {
  ensure(body.category === listing.category, 'invalid-input');
  const version = listing.version + 1;
  if (listing.status !== 'live') {
    return [{ ...body, ...NOT_REJECTED, status: 'pending', version }, null];
  }
  const { shown, waits } = splitEdit(listing, body);
  const { id, ownerId } = listing;
  return [
    { ...shown, version },
    waits ? { ...body, ...NOT_REJECTED, id, ownerId } : null,
  ];
};

const judged = (
  { listing, revision }: ListingState,
  grounds: Grounds | null,
  now: Millis,
): Outcome => {
  ensure(listing.queuedAt !== null, 'wrong-status');
  if (revision) {
    return grounds
      ? [{}, { ...revision, ...rejectionOf(grounds) }]
      : [bodyOf(revision), null];
  }
  return grounds
    ? [{ status: 'rejected', ...rejectionOf(grounds) }, null]
    : [
        { status: 'live', publishedAt: now, ...expiringAt(fullTerm(now)) },
        null,
      ];
};

const boosted = (
  listing: Listing,
  { tier, days, rankWeight }: BoostPackage,
  now: Millis,
): Partial<Listing> => {
  const boost = { boostTier: tier, boostUntil: now + days * DAY, rankWeight };
  if (tier === 'free') {
    ensure(!listing.freeBoostUsed, 'free-boost-used');
    return { ...boost, freeBoostUsed: true };
  }
  return boost.boostUntil > (listing.expiresAt ?? 0)
    ? { ...boost, ...expiringAt(boost.boostUntil) }
    : boost;
};

const outcomeOf = (state: ListingState, move: Move, now: Millis): Outcome => {
  const { listing, revision } = state;
  switch (move.type) {
    case 'edit':
      return edited(listing, move.body);
    case 'judge':
      return judged(state, move.grounds, now);
    case 'remove':
      return [
        { status: 'removed', ...OFF_MARKET, ...rejectionOf(move.grounds) },
        null,
      ];
    case 'markSold':
      return [{ status: 'sold', ...OFF_MARKET }, null];
    case 'expire':
      return [{ status: 'expired', ...OFF_MARKET }, revision];
    case 'renew':
      return [
        {
          status: 'live',
          ...expiringAt(Math.max(fullTerm(now), listing.expiresAt ?? 0)),
        },
        revision,
      ];
    case 'remind':
      return [{ remindAt: null }, revision];
    case 'boost':
      return [boosted(listing, move.pack, now), revision];
    case 'endBoost':
      return [UNBOOSTED, revision];
  }
};

/** The one state machine of a listing. It refuses a move that isn't allowed. */
export const applyMove = (
  state: ListingState,
  move: Move,
  now: Millis,
): ListingState => {
  ensure(canMove(state.listing, move.type), 'wrong-status');
  const [changes, revision] = outcomeOf(state, move, now);
  const listing = { ...state.listing, ...changes };
  const revisionStatus =
    revision && (revision.rejectReason ? 'rejected' : 'pending');
  const shelves: Shelf[] = revisionStatus
    ? [SHELF_OF[listing.status], revisionStatus]
    : [SHELF_OF[listing.status]];
  return {
    listing: {
      ...listing,
      shelves,
      revision: revisionStatus,
      queuedAt: shelves.includes('pending') ? (listing.queuedAt ?? now) : null,
      updatedAt: now,
    },
    revision,
  };
};
