import { QUERIES } from '../../../domain/data/queries';
import { findableBy } from '../../../domain/requests/request';
import { forEach } from '../core/forEach';
import { type Server, transact } from '../core/server';

/** Works out anew what each request is found by, and writes those that differ. */
export const reindexRequests = (server: Server): Promise<void> =>
  forEach(server, QUERIES.allRequests(), async seen => {
    if (findableBy(seen).topics.join() !== seen.topics.join()) {
      await transact(server, async work => {
        const request = await work.find('requests', seen.id);
        if (request) {
          work.tx.update(work.doc('requests', seen.id), {
            topics: findableBy(request).topics,
          });
        }
      });
    }
  });
