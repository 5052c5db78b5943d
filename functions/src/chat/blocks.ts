import { ensure } from '../../../domain/calls/errors';
import { joinIds } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import { forEach } from '../core/forEach';
import { type Server, transact, type Work } from '../core/server';

export const areBlocked = async (
  work: Work,
  one: string,
  other: string,
): Promise<boolean> =>
  (
    await Promise.all(
      [joinIds(one, other), joinIds(other, one)].map(id =>
        work.find('blocks', id),
      ),
    )
  ).some(Boolean);

export const ensureUnblocked = async (
  work: Work,
  one: string,
  other: string,
): Promise<void> => ensure(!(await areBlocked(work, one, other)), 'blocked');

/** A block is private to its maker, so their chats carry a mark that both can see. */
export const mirrorBlock = async (
  server: Server,
  blockId: string,
): Promise<void> => {
  const [one = '', other = ''] = blockId.split('_');
  for (const chats of [
    QUERIES.chatsBetween(one, other),
    QUERIES.chatsBetween(other, one),
  ]) {
    await forEach(server, chats, ({ id }) =>
      transact(server, async work => {
        const blocked = await areBlocked(work, one, other);
        work.tx.update(work.doc('conversations', id), { blocked });
      }),
    );
  }
};
