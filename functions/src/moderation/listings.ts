import { ensure } from '../../../domain/calls/errors';
import { canMove, type ListingState } from '../../../domain/listing/lifecycle';
import { comparablePrice } from '../../../domain/listing/listing';
import type { Grounds } from '../../../domain/moderation/verdict';
import { enqueue } from '../core/enqueue';
import { type Handler, transact, type Work } from '../core/server';
import { ensureCategoryOpen } from '../listings/owner';
import { findListing, moveListing } from '../listings/store';
import { ensureAwaited, recordRuling } from './log';

export const judgeListing: Handler<'judgeListing'> = (
  server,
  { user },
  { id, version, grounds },
) =>
  transact(server, async work => {
    const state = await findListing(work, id);
    ensure(state, 'stale-verdict');
    ensureAwaited(state.listing, version);
    if (!grounds) {
      await ensureCategoryOpen(server, state.revision ?? state.listing);
    }
    const listing = moveListing(work, state, { type: 'judge', grounds });
    recordRuling(work, {
      moderatorId: user.id,
      decision: grounds ? 'rejected' : 'approved',
      targetType: 'listing',
      targetId: id,
      subjectId: listing.ownerId,
      title: listing.title,
      grounds,
      notice: `${state.revision ? 'revision' : 'listing'}${grounds ? 'Rejected' : 'Approved'}`,
    });
    if (!grounds) {
      enqueue(work, {
        type: 'announceListing',
        listingId: id,
      });
    }
    if (comparablePrice(listing) < comparablePrice(state.listing)) {
      enqueue(work, {
        type: 'announcePriceDrop',
        listingId: id,
        priceAED: listing.priceAED,
      });
    }
  });

export const takeDownListing = (
  work: Work,
  state: ListingState,
  moderatorId: string,
  grounds: Grounds,
): void => {
  const { id, ownerId, title } = moveListing(work, state, {
    type: 'remove',
    grounds,
  });
  recordRuling(work, {
    moderatorId,
    decision: 'removed',
    targetType: 'listing',
    targetId: id,
    subjectId: ownerId,
    title,
    grounds,
    notice: 'listingRemoved',
  });
};

export const removeListing: Handler<'removeListing'> = (
  server,
  { user },
  { id, grounds },
) =>
  transact(server, async work => {
    const state = await findListing(work, id);
    ensure(state && canMove(state.listing, 'remove'), 'stale-verdict');
    takeDownListing(work, state, user.id, grounds);
  });
