import { DAY } from '../../../domain/time';
import { digest } from './digest';
import { type Server, transact, type Work } from './server';

/** Runs a transaction, unless one for the same event has committed in the last `days`. */
export const once = (
  server: Server,
  { event, days }: { event: (string | number)[]; days: number },
  run: (work: Work) => Promise<void>,
): Promise<void> =>
  transact(server, async work => {
    const id = digest(...event);
    if (!(await work.find('receipts', id))) {
      await run(work);
      work.tx.set(work.doc('receipts', id), {
        deleteAt: work.now() + days * DAY,
      });
    }
  });
