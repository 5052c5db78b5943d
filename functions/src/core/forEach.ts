import { chunks } from '../../../domain/collections';
import type { CollectionName, Documents } from '../../../domain/data/documents';
import type { Query } from '../../../domain/data/query';
import { walk } from '../../../domain/data/scan';
import type { Server } from './server';

const AT_ONCE = 10;

/** Visits all that a query finds. One failure holds up no other, and is thrown last. */
export const forEach = async <Name extends CollectionName>(
  server: Server,
  query: Query<Name>,
  visit: (item: Documents[Name]) => Promise<unknown>,
): Promise<void> => {
  const failures: unknown[] = [];
  await walk(server.source, query, async batch => {
    for (const group of chunks(batch, AT_ONCE)) {
      await Promise.all(
        group.map(item => visit(item).catch(error => failures.push(error))),
      );
    }
  });
  if (failures.length > 0) {
    throw new AggregateError(
      failures,
      `${failures.length} of ${query.collection} failed`,
    );
  }
};
