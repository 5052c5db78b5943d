import { ensure, type ErrorCode } from '../../../domain/calls/errors';
import { DAY, HOUR } from '../../../domain/time';
import { digest } from './digest';
import type { Work } from './server';

const daily = (max: number) => ({
  max,
  span: DAY,
  error: 'daily-limit' as const,
});
const hourlyCodes = (max: number) => ({
  max,
  span: HOUR,
  error: 'too-many-codes' as const,
});

export const QUOTAS = {
  submissions: daily(100),
  newChats: daily(100),
  offers: daily(200),
  answers: daily(100),
  reveals: daily(50),
  cardPayments: daily(50),
  viewsFromAddress: daily(20),
  // Mobile networks put many people behind one address.
  codesFromAddress: hourlyCodes(60),
  // For each of 16 shards, since one document takes about a write a second.
  codesOverall: hourlyCodes(300),
} satisfies Record<string, { max: number; span: number; error: ErrorCode }>;

/**
 * Refuses when a quota is used up. Otherwise it returns the write that spends one,
 * to call after the transaction's last read. An `item` counts only the first time.
 */
export const reserve = async (
  work: Work,
  name: keyof typeof QUOTAS,
  subject: string,
  item?: string,
): Promise<() => void> => {
  const { max, span, error } = QUOTAS[name];
  const period = Math.floor(work.now() / span);
  const id = digest(name, subject, period);
  const { used = 0, items = [] } = (await work.find('quotas', id)) ?? {};
  if (item && items.includes(item)) {
    return () => {};
  }
  ensure(used < max, error, { max });
  return () => {
    work.tx.set(work.doc('quotas', id), {
      used: used + 1,
      items: item ? [...items, item] : items,
      deleteAt: (period + 1) * span,
    });
  };
};
