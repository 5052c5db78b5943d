import { isDeepStrictEqual } from 'node:util';
import type { DocumentReference } from 'firebase-admin/firestore';
import { ensure } from '../../../domain/calls/errors';
import {
  applyMove,
  type ListingState,
  type Move,
} from '../../../domain/listing/lifecycle';
import {
  isOnMarket,
  isPublic,
  type Listing,
} from '../../../domain/listing/listing';
import type { MediaRecord } from '../../../domain/media/media';
import {
  type IndexedCard,
  indexedCardOf,
} from '../../../domain/search/index/card';
import type { Server, Work } from '../core/server';

export const cardDoc = (
  server: Server,
  { id, category }: Pick<Listing, 'id' | 'category'>,
): DocumentReference<IndexedCard> => server.doc('listingCards', id, category);

export const findListing = async (
  work: Work,
  id: string,
): Promise<ListingState | null> => {
  const listing = await work.find('listings', id);
  return listing
    ? {
        listing,
        revision: listing.revision
          ? await work.get('listingRevisions', id)
          : null,
      }
    : null;
};

export const getOwnListing = async (
  work: Work,
  id: string,
  ownerId: string,
): Promise<ListingState> => {
  const state = await findListing(work, id);
  ensure(state, 'not-found');
  ensure(state.listing.ownerId === ownerId, 'not-allowed');
  return state;
};

type MediaUse = Pick<
  MediaRecord,
  'listingId' | 'order' | 'published' | 'discardAt'
>;

const mediaUses = (state: ListingState | null): Map<string, MediaUse> => {
  if (!state) {
    return new Map();
  }
  const { listing, revision } = state;
  const uses = (ids: string[], published: boolean): [string, MediaUse][] =>
    ids.map((id, order) => [
      id,
      { listingId: listing.id, order, published, discardAt: null },
    ]);
  return new Map([
    ...uses(revision?.mediaIds ?? [], false),
    ...uses(listing.mediaIds, isPublic(listing)),
  ]);
};

const storeMediaUses = (
  work: Work,
  before: Map<string, MediaUse>,
  after: Map<string, MediaUse>,
): void => {
  const dropped: MediaUse = {
    listingId: null,
    order: 0,
    published: false,
    discardAt: work.now(),
  };
  for (const id of new Set([...before.keys(), ...after.keys()])) {
    if (!isDeepStrictEqual(before.get(id), after.get(id))) {
      work.tx.set(
        work.doc('media', id),
        { id, ...(after.get(id) ?? dropped) },
        { merge: true },
      );
    }
  }
};

/**
 * The only writer of a listing. Its revision, its search card and its media
 * records change in the same transaction. Null is a listing that doesn't exist.
 */
export const storeListing = (
  work: Work,
  before: ListingState | null,
  after: ListingState | null,
): void => {
  const id = (after ?? before)?.listing.id;
  const { tx } = work;

  if (after) {
    tx.set(work.doc('listings', id), after.listing);
  } else {
    tx.delete(work.doc('listings', id));
    tx.delete(work.doc('interest', id));
  }
  if (after?.revision) {
    tx.set(work.doc('listingRevisions', id), after.revision);
  } else if (before?.revision) {
    tx.delete(work.doc('listingRevisions', id));
  }
  if (after && isOnMarket(after.listing)) {
    tx.set(cardDoc(work, after.listing), indexedCardOf(after.listing));
  } else if (before && isOnMarket(before.listing)) {
    tx.delete(cardDoc(work, before.listing));
  }
  storeMediaUses(work, mediaUses(before), mediaUses(after));
};

export const moveListing = (
  work: Work,
  state: ListingState,
  move: Move,
): Listing => {
  const next = applyMove(state, move, work.now());
  storeListing(work, state, next);
  return next.listing;
};

type Copied = Pick<
  Listing,
  'ownerSuspended' | 'ownerVerified' | 'views' | 'saves' | 'popularity'
>;

/** Refreshes what a listing copies from other documents, if it still exists. */
export const amendListing = async (
  work: Work,
  id: string,
  copied: Partial<Copied>,
): Promise<boolean> => {
  const state = await findListing(work, id);
  if (state) {
    storeListing(work, state, {
      ...state,
      listing: { ...state.listing, ...copied },
    });
  }
  return state !== null;
};
