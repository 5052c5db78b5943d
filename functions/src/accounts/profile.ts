import { profileOf, standingOf } from '../../../domain/account/user';
import { QUERIES } from '../../../domain/data/queries';
import { forEach } from '../core/forEach';
import { type Server, transact } from '../core/server';
import { amendListing } from '../listings/store';

/** Owners write their name in private, and the server makes it public. */
export const mirrorName = (server: Server, userId: string): Promise<void> =>
  transact(server, async work => {
    const user = await work.find('users', userId);
    const profile = await work.find('profiles', userId);
    if (user && profile && user.displayName !== profile.displayName) {
      work.tx.set(work.doc('profiles', userId), profileOf(user, profile));
    }
  });

/** Copies a user's badge and suspension to what they have posted. */
export const spreadStanding = async (
  server: Server,
  userId: string,
): Promise<void> => {
  await forEach(server, QUERIES.listingsOf(userId), ({ id }) =>
    transact(server, async work => {
      const user = await work.find('users', userId);
      if (user) {
        await amendListing(work, id, standingOf(user));
      }
    }),
  );
  await forEach(server, QUERIES.requestsOf(userId), ({ id }) =>
    transact(server, async work => {
      const user = await work.find('users', userId);
      if (user && (await work.find('requests', id))) {
        work.tx.update(work.doc('requests', id), { ...standingOf(user) });
      }
    }),
  );
};
