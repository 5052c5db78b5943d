import { ensure } from '../../../domain/calls/errors';
import {
  type ContactMethod,
  isOnMarket,
  type Listing,
} from '../../../domain/listing/listing';
import { ensureUnblocked } from '../chat/blocks';
import { reserve } from '../core/quota';
import { type Handler, transact, type Work } from '../core/server';

export const getLiveListing = async (
  work: Work,
  id: string,
): Promise<Listing> => {
  const listing = await work.find('listings', id);
  ensure(listing && isOnMarket(listing), 'listing-not-live');
  return listing;
};

/** A listing whose seller this user may reach in this way. */
export const getReachable = async (
  work: Work,
  id: string,
  userId: string,
  method: ContactMethod,
): Promise<Listing> => {
  const listing = await getLiveListing(work, id);
  ensure(listing.ownerId !== userId, 'own-item');
  ensure(listing.contact[method], 'contact-off');
  await ensureUnblocked(work, userId, listing.ownerId);
  return listing;
};

export const revealPhone: Handler<'revealPhone'> = (
  server,
  { user },
  { listingId, method },
) =>
  transact(server, async work => {
    const { ownerId } = await getReachable(work, listingId, user.id, method);
    const { phone, suspension } = await work.get('users', ownerId);
    ensure(!suspension, 'listing-not-live');
    ensure(phone, 'contact-off');
    const spend = await reserve(work, 'reveals', user.id, ownerId);
    spend();
    return { phone };
  });
