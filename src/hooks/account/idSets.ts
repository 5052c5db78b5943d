import { QUERIES } from '../../../domain/data/queries';
import { readAll } from '../../../domain/data/scan';
import { writeBlock, writeSaved } from '../../services/firestore/ownWrites';
import type { IdSet } from '../data/useIdSet';

export const SAVED_LISTINGS: IdSet = {
  topic: 'saved',
  read: async (source, userId) =>
    (await readAll(source, QUERIES.savedBy(userId))).map(
      ({ listingId }) => listingId,
    ),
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
