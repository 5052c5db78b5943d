import { QUERIES } from '../../../domain/data/queries';
import { forEach } from '../core/forEach';
import { type Server, transact } from '../core/server';
import { amendListing } from './store';

/**
 * Migrates format 1, which keeps every category's cards together at the root.
 * Each is built anew from its listing, which may have changed or gone since.
 */
export const moveCards = (server: Server): Promise<void> =>
  forEach(server, QUERIES.cardsAtRoot(), ({ id }) =>
    transact(server, async work => {
      await amendListing(work, id, {});
      work.tx.delete(work.doc('listingCards', id));
    }),
  );
