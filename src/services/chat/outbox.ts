import { type ErrorCode, Refusal } from '../../../domain/calls/errors';
import type { Store } from '../storage/store';
import type { QueuedMessage } from '../storage/stores';

const PASSING_TROUBLE: ErrorCode[] = [
  'offline',
  'unreachable',
  'busy',
  'unknown',
  'sign-in-required',
];

type Outbox = Store<QueuedMessage[]>;

const draining = new WeakSet<Outbox>();

/**
 * Sends queued messages in order. Passing trouble stops it, to keep the order;
 * a message that is refused for good is marked, and holds up nothing.
 */
export const drain = async (
  outbox: Outbox,
  send: (message: QueuedMessage) => Promise<void>,
): Promise<void> => {
  await outbox.read();
  if (draining.has(outbox)) {
    return;
  }
  draining.add(outbox);
  const nextMessage = (): QueuedMessage | undefined =>
    outbox.peek()?.find(({ refusal }) => !refusal);
  try {
    for (let message = nextMessage(); message; message = nextMessage()) {
      const { id } = message;
      try {
        await send(message);
        await outbox.update(queue => queue.filter(queued => queued.id !== id));
      } catch (error) {
        if (
          !(error instanceof Refusal) ||
          PASSING_TROUBLE.includes(error.code)
        ) {
          return;
        }
        await outbox.update(queue =>
          queue.map(queued =>
            queued.id === id ? { ...queued, refusal: error.code } : queued,
          ),
        );
      }
    }
  } finally {
    draining.delete(outbox);
  }
};
