import { QUERIES } from '../../../domain/data/queries';
import { readAll, readFirst } from '../../../domain/data/scan';
import { writeBlock, writeSaved } from '../../services/firestore/ownWrites';
import type { IdSet } from '../data/useIdSet';

export const SAVED_LISTINGS: IdSet = {
  topic: 'saved',
  read: async (source, userId, held) => {
    const query = QUERIES.savedBy(userId);
    // Any change alters the count or the newest, so two reads can vouch for a long list.
    if (held.length > 2) {
      const [count, [newest]] = await Promise.all([
        source.count(query),
        readFirst(source, query, 1),
      ]);
      if (count === held.length && newest?.listingId === held[0]) {
        return held;
      }
    }
    return (await readAll(source, query)).map(({ listingId }) => listingId);
  },
  write: writeSaved,
};

export const BLOCKED_USERS: IdSet = {
  topic: 'blocks',
  read: async (source, userId) =>
    (await readAll(source, QUERIES.blocksBy(userId))).map(
      ({ blockedId }) => blockedId,
    ),
  write: writeBlock,
};
