import type { Task } from '../../domain/data/documents';
import { QUERIES } from '../../domain/data/queries';
import { eraseUser } from './accounts/erase';
import { spreadStanding } from './accounts/profile';
import { announceListing, announcePriceDrop } from './alerts/announce';
import { forEach } from './core/forEach';
import type { Server } from './core/server';

const perform = (server: Server, task: Task): Promise<void> => {
  switch (task.type) {
    case 'announceListing':
      return announceListing(server, task.listingId);
    case 'announcePriceDrop':
      return announcePriceDrop(server, task.listingId, task.priceAED);
    case 'spreadStanding':
      return spreadStanding(server, task.userId);
    case 'eraseUser':
      return eraseUser(server, task.userId);
  }
};

/** Every task is safe to run twice, and stays stored until it has succeeded. */
export const runTask = async (server: Server, id: string): Promise<void> => {
  const stored = await server.doc('tasks', id).get();
  const task = stored.data();
  if (task) {
    await perform(server, task);
    await stored.ref.delete();
  }
};

/** A trigger gives up after a day, and an erasure must never be abandoned. */
export const retryTasks = (server: Server): Promise<void> =>
  forEach(server, QUERIES.dueTasks(server.now()), ({ id }) =>
    runTask(server, id),
  );
