import type { Server } from './core/server';
import { expireBoosts, expireListings } from './listings/expiry';
import { refreshPopularity } from './listings/interest';
import { sweepMedia } from './media/media';
import { migrate } from './migrate';
import { retryTasks } from './tasks';
import { reconcilePayments } from './wallet/cardPayment';

/** Each reads only what is due, so a run that is cut short is finished by the next. */
export const JOBS = {
  expireBoosts: { schedule: 'every 5 minutes', run: expireBoosts },
  migrate: { schedule: 'every 5 minutes', run: migrate },
  reconcilePayments: { schedule: 'every 1 minutes', run: reconcilePayments },
  refreshPopularity: { schedule: 'every 15 minutes', run: refreshPopularity },
  expireListings: { schedule: 'every 60 minutes', run: expireListings },
  retryTasks: { schedule: 'every 6 hours', run: retryTasks },
  sweepMedia: { schedule: 'every 6 hours', run: sweepMedia },
} satisfies Record<
  string,
  { schedule: string; run(server: Server): Promise<void> }
>;
