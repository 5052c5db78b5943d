import * as logger from 'firebase-functions/logger';
import { runningBoostEnd } from '../../../domain/boost/boost';
import { joinIds } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import { isOnMarket, type Listing } from '../../../domain/listing/listing';
import { type Millis, MINUTE } from '../../../domain/time';
import {
  type BoostOrder,
  outcomeOf,
  type PaymentOutcome,
  type WalletTxn,
} from '../../../domain/wallet/wallet';
import { forEach } from '../core/forEach';
import { reserve } from '../core/quota';
import { provider, type Server, transact, type Work } from '../core/server';
import { findListing } from '../listings/store';
import type { ChargeResult } from '../providers/providers';
import { activateBoost, findReplay, type Intent, setBalance } from './ledger';

/** Far longer than a callable may run, so no charge can still be on its way. */
const ABANDONED_AFTER = 10 * MINUTE;

const stillApplies = (
  order: BoostOrder,
  listing: Listing,
  now: Millis,
): boolean =>
  isOnMarket(listing) &&
  [null, order.replaces].includes(runningBoostEnd(listing, now));

/** Books the processor's answer, once, however many callers bring it. */
const settle = (
  server: Server,
  id: string,
  result: ChargeResult,
): Promise<PaymentOutcome> =>
  transact(server, async work => {
    const row = await work.get('walletTxns', id);
    if (row.status !== 'pending') {
      return outcomeOf(row);
    }
    let settled: WalletTxn = { ...row, status: 'failed', checkAt: null };

    if (result.status === 'succeeded') {
      const { order } = row;
      const state = order && (await findListing(work, order.listingId));
      settled = { ...settled, ...result };
      if (order && state && stillApplies(order, state.listing, work.now())) {
        activateBoost(work, state, order, {
          ...settled,
          id: joinIds(id, 'boost'),
        });
      } else {
        const user = await work.get('users', row.userId);
        setBalance(work, user, user.walletBalanceFils + row.amountFils);
        settled.type = order ? 'refund' : 'topup';
      }
    }
    work.tx.set(work.doc('walletTxns', id), settled);
    return outcomeOf(settled);
  });

/**
 * Records the payment as pending, charges outside any transaction, then settles.
 * Only the call that made the row charges, so a replay never does.
 */
export const payByCard = async (
  server: Server,
  intent: Intent,
  cardToken: string,
  price: (work: Work) => Promise<Pick<WalletTxn, 'amountFils' | 'order'>>,
): Promise<PaymentOutcome> => {
  const processor = provider(server, 'payments');
  const { row, isNew } = await transact(server, async work => {
    const earlier = await findReplay(work, intent);
    if (earlier) {
      return { row: earlier, isNew: false };
    }
    // Reading the user makes this wait for, or fail after, a deletion of the account.
    await work.get('users', intent.userId);
    const now = work.now();
    const pending: WalletTxn = {
      ...intent,
      ...(await price(work)),
      type: 'topup',
      method: 'card',
      paymentRef: null,
      status: 'pending',
      checkAt: now,
      createdAt: now,
    };
    const spend = await reserve(work, 'cardPayments', intent.userId);
    spend();
    work.tx.create(work.doc('walletTxns', intent.id), pending);
    return { row: pending, isNew: true };
  });
  if (!isNew) {
    return outcomeOf(row);
  }
  try {
    return await settle(
      server,
      row.id,
      await processor.charge({
        reference: row.id,
        amountFils: row.amountFils,
        cardToken,
      }),
    );
  } catch (error) {
    logger.warn(`Payment ${row.id} is left to reconcile`, error);
    return 'pending';
  }
};

/** Asks the processor what became of pending payments. It never charges. */
export const reconcilePayments = (server: Server): Promise<void> =>
  forEach(
    server,
    QUERIES.duePayments(server.now()),
    async ({ id, createdAt }) => {
      const result = await provider(server, 'payments').lookUp(id);
      if (result.status === 'succeeded' || result.status === 'declined') {
        await settle(server, id, result);
      } else if (
        result.status === 'unknown' &&
        server.now() - createdAt > ABANDONED_AFTER
      ) {
        await settle(server, id, { status: 'declined' });
      }
    },
  );
