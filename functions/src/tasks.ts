import type { Task } from '../../domain/data/documents';
import { eraseUser } from './accounts/erase';
import { spreadStanding } from './accounts/profile';
import { announceListing, announcePriceDrop } from './alerts/announce';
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
