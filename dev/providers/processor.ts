import { randomUUID } from 'node:crypto';
import type {
  Charge,
  ChargeResult,
  PaymentProcessor,
} from '../../functions/src/providers/providers';
import { recordsIn } from './records';

type Attempt = Charge & { result: ChargeResult };

export interface LocalProcessor extends PaymentProcessor {
  /** Every charge that took money. A reference charged twice appears twice. */
  taken(): Charge[];
}

export const localProcessor = (folder: string): LocalProcessor => {
  const attempts = recordsIn<Attempt>(folder);
  return {
    charge: async charge => {
      if (charge.cardToken === 'time-out') {
        throw new Error('The processor timed out');
      }
      const id = randomUUID();
      const result: ChargeResult = ['succeed', 'lose-reply'].includes(
        charge.cardToken,
      )
        ? {
            status: 'succeeded',
            paymentRef: `TEST-${id.slice(0, 8).toUpperCase()}`,
          }
        : { status: 'declined' };
      attempts.set(id, { ...charge, result });
      if (charge.cardToken === 'lose-reply') {
        throw new Error('The reply was lost');
      }
      return result;
    },
    lookUp: async reference =>
      attempts.all().find(attempt => attempt.reference === reference)
        ?.result ?? { status: 'unknown' },
    taken: () =>
      attempts.all().filter(({ result }) => result.status === 'succeeded'),
  };
};
