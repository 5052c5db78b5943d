import { QUERIES } from '../../domain/data/queries';
import { forEach } from './core/forEach';
import { type Server, transact } from './core/server';
import { amendListing } from './listings/store';
import { reindexRequests } from './requests/reindex';

/**
 * Format 1 keeps every category's cards together at the root. Each is built anew
 * from its listing, which may have changed or gone since.
 */
const moveCards = (server: Server): Promise<void> =>
  forEach(server, QUERIES.cardsAtRoot(), ({ id }) =>
    transact(server, async work => {
      await amendListing(work, id, {});
      work.tx.delete(work.doc('listingCards', id));
    }),
  );

/** Format 1 finds a request by its title's own words, and not by the glossary's terms. */
const translateTopics = async (server: Server): Promise<void> => {
  const mark = server.doc('migrations', 'requestTopics');
  if (!(await mark.get()).exists) {
    await reindexRequests(server);
    await mark.set({ doneAt: server.now() });
  }
};

/** Brings what an earlier release stored up to the current format. */
export const migrate = async (server: Server): Promise<void> => {
  await moveCards(server);
  await translateTopics(server);
};
