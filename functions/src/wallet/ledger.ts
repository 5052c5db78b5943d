import type { User } from '../../../domain/account/user';
import { ensure } from '../../../domain/calls/errors';
import { joinIds } from '../../../domain/data/documents';
import type { ListingState } from '../../../domain/listing/lifecycle';
import {
  type BoostOrder,
  toFils,
  type WalletTxn,
} from '../../../domain/wallet/wallet';
import { digest } from '../core/digest';
import type { Work } from '../core/server';
import { moveListing } from '../listings/store';

/** One payment as the app names it. Its id is that of its ledger row. */
export type Intent = Pick<WalletTxn, 'id' | 'userId' | 'asked'>;

export const intentOf = (
  userId: string,
  key: string,
  terms: (string | number)[],
): Intent => ({
  id: joinIds(userId, key),
  userId,
  asked: digest(...terms),
});

/** The row that an earlier call with the same key left. */
export const findReplay = async (
  work: Work,
  { id, asked }: Intent,
): Promise<WalletTxn | undefined> => {
  const earlier = await work.find('walletTxns', id);
  ensure(!earlier || earlier.asked === asked, 'key-reused');
  return earlier;
};

export const setBalance = (
  work: Work,
  { id }: User,
  walletBalanceFils: number,
): void => {
  ensure(walletBalanceFils >= 0, 'insufficient-balance');
  work.tx.update(work.doc('users', id), { walletBalanceFils });
};

/** Starts a boost and writes the row that pays for it. */
export const activateBoost = (
  work: Work,
  state: ListingState,
  order: BoostOrder,
  payment: Intent & Pick<WalletTxn, 'method' | 'paymentRef'>,
): void => {
  moveListing(work, state, { type: 'boost', pack: order });
  work.tx.create(work.doc('walletTxns', payment.id), {
    ...payment,
    type: 'boost',
    amountFils: 0 - toFils(order.priceAED),
    status: 'succeeded',
    order,
    checkAt: null,
    createdAt: work.now(),
  });
};
