import {
  newUser,
  profileOf,
  standingOf,
  type User,
} from '../../domain/account/user';
import { chunks } from '../../domain/collections';
import {
  applyMove,
  type ListingState,
  newListing,
} from '../../domain/listing/lifecycle';
import { isOnMarket, type ListingContent } from '../../domain/listing/listing';
import type { MediaItem } from '../../domain/media/media';
import { indexedCardOf } from '../../domain/search/index/card';
import type { Millis } from '../../domain/time';
import type { Server } from '../../functions/src/core/server';
import { cardDoc } from '../../functions/src/listings/store';
import { picturesFor } from '../pictures';
import { drawnItem } from '../providers/drawnMedia';

export const addMember = async (
  server: Server,
  details: Pick<User, 'id'> & Partial<User>,
): Promise<User> => {
  const user = {
    ...newUser(details.id, server.now()),
    termsAcceptedAt: server.now(),
    ...details,
  };
  await server.db
    .batch()
    .set(server.doc('users', user.id), user)
    .set(server.doc('profiles', user.id), profileOf(user))
    .commit();
  return user;
};

const mediaFor = (
  id: string,
  advert: ListingContent,
  seed: number,
): MediaItem[] => {
  const names = picturesFor(advert, seed);
  const film = advert.category === 'car' ? 'drive' : 'tour';
  return [...names, ...(names.length > 0 && seed % 4 === 0 ? [film] : [])].map(
    name => drawnItem(id, name),
  );
};

interface Posting {
  id: string;
  owner: User;
  advert: ListingContent;
  /** Chooses the pictures. */
  seed: number;
  at: Millis;
}

export const submitted = ({
  id,
  owner,
  advert,
  seed,
  at,
}: Posting): ListingState => {
  const media = mediaFor(id, advert, seed);
  return newListing(
    { id, ownerId: owner.id, ...standingOf(owner) },
    { ...advert, media, mediaIds: media.map(item => item.id) },
    at,
  );
};

export const published = (posting: Posting): ListingState =>
  applyMove(submitted(posting), { type: 'judge', grounds: null }, posting.at);

/** Writes listings in bulk, where a transaction for each would take minutes. */
export const stock = async (
  server: Server,
  states: ListingState[],
): Promise<void> => {
  const write = (group: ListingState[]): Promise<unknown> => {
    const batch = server.db.batch();
    for (const { listing, revision } of group) {
      batch.set(server.doc('listings', listing.id), listing);
      if (revision) {
        batch.set(server.doc('listingRevisions', listing.id), revision);
      }
      if (isOnMarket(listing)) {
        batch.set(cardDoc(server, listing), indexedCardOf(listing));
      }
    }
    return batch.commit();
  };
  for (const groups of chunks(chunks(states, 150), 3)) {
    await Promise.all(groups.map(write));
  }
};
