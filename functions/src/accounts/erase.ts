import { ensure } from '../../../domain/calls/errors';
import { QUERIES } from '../../../domain/data/queries';
import { readFirst } from '../../../domain/data/scan';
import { enqueue } from '../core/enqueue';
import { forEach } from '../core/forEach';
import { type Handler, type Server, transact } from '../core/server';
import { findListing, storeListing } from '../listings/store';
import { withdrawReview } from '../trust/reviews';
import { rememberSuspension } from './bans';
import { redeemCode } from './codes';

/** The account ends at once. What it leaves behind is erased by a task. */
export const deleteAccount: Handler<'deleteAccount'> = async (
  server,
  { user },
  input,
) => {
  const target = await redeemCode(server, input);
  ensure(target === user.phone || target === user.email, 'not-allowed');
  await transact(server, async work => {
    const pending = await readFirst(
      work.source,
      QUERIES.pendingPaymentsOf(user.id),
      1,
    );
    ensure(pending.length === 0, 'payment-pending');
    rememberSuspension(work, user);
    work.tx.delete(work.doc('users', user.id));
    work.tx.delete(work.doc('profiles', user.id));
    enqueue(work, { type: 'eraseUser', userId: user.id });
  });
};

/** What goes with no more than a delete. */
const BELONGINGS = [
  QUERIES.offersOf,
  QUERIES.reviewsOf,
  QUERIES.savedBy,
  QUERIES.searchesOf,
  QUERIES.requestsOf,
  QUERIES.blocksBy,
  QUERIES.blocksOf,
  QUERIES.inbox,
  QUERIES.notificationsFrom,
  QUERIES.identityChecksOf,
  QUERIES.reportsBy,
  QUERIES.reportsAbout,
  QUERIES.mediaOf,
];

const eraseReports = (server: Server, targetId: string): Promise<void> =>
  forEach(server, QUERIES.reportsAbout(targetId), ({ id }) =>
    server.doc('reports', id).delete(),
  );

export const eraseUser = async (
  server: Server,
  userId: string,
): Promise<void> => {
  await server.auth.deleteUsers([userId]);

  await forEach(server, QUERIES.listingsOf(userId), async ({ id }) => {
    await eraseReports(server, id);
    await transact(server, async work => {
      const state = await findListing(work, id);
      if (state) {
        storeListing(work, state, null);
      }
    });
  });
  await forEach(server, QUERIES.requestsOf(userId), ({ id }) =>
    eraseReports(server, id),
  );
  // Either side of a chat can hold the person's name or number, so all of it goes.
  await forEach(server, QUERIES.everyChatOf(userId), ({ id }) =>
    server.db.recursiveDelete(server.doc('conversations', id)),
  );
  await forEach(server, QUERIES.reviewsBy(userId), ({ id }) =>
    withdrawReview(server, id),
  );

  for (const owned of BELONGINGS) {
    const query = owned(userId);
    await forEach(server, query, ({ id }) =>
      server.doc(query.collection, id).delete(),
    );
  }
  await server.providers.media?.removeAllOf(userId);

  // The ledger and the moderators' history stay, without their free text.
  await forEach(server, QUERIES.ledger(userId), ({ id, order }) =>
    server
      .doc('walletTxns', id)
      .update({ order: order && { ...order, listingTitle: '' } }),
  );
  await forEach(server, QUERIES.historyAbout(userId), ({ id }) =>
    server.doc('moderationLog', id).update({ title: '', rejectNote: '' }),
  );
};
