import { QUERIES } from '../../../domain/data/queries';
import type { Query } from '../../../domain/data/query';
import type { NoticeCode } from '../../../domain/notifications/notification';
import type { Millis } from '../../../domain/time';
import { forEach } from '../core/forEach';
import { type Server, transact } from '../core/server';
import { notify } from '../notifications/notify';
import { findListing, moveListing } from './store';

interface Deadline {
  due(now: Millis): Query<'listings'>;
  field: 'boostUntil' | 'remindAt' | 'expiresAt';
  move: 'endBoost' | 'remind' | 'expire';
  code: NoticeCode;
}

const pass = (
  server: Server,
  { due, field, move, code }: Deadline,
): Promise<void> =>
  forEach(server, due(server.now()), ({ id }) =>
    transact(server, async work => {
      const state = await findListing(work, id);
      // The owner may have renewed or boosted it since the query ran.
      if (state && (state.listing[field] ?? Infinity) <= work.now()) {
        const { ownerId, title } = moveListing(work, state, { type: move });
        notify(work, { userId: ownerId, code, refId: id, params: { title } });
      }
    }),
  );

export const expireBoosts = (server: Server): Promise<void> =>
  pass(server, {
    due: QUERIES.dueBoosts,
    field: 'boostUntil',
    move: 'endBoost',
    code: 'boostEnded',
  });

export const expireListings = async (server: Server): Promise<void> => {
  await pass(server, {
    due: QUERIES.dueExpiries,
    field: 'expiresAt',
    move: 'expire',
    code: 'listingExpired',
  });
  await pass(server, {
    due: QUERIES.dueReminders,
    field: 'remindAt',
    move: 'remind',
    code: 'listingExpiring',
  });
};
