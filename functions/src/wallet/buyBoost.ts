import {
  runningBoostEnd,
  STANDARD_PACKAGES,
} from '../../../domain/boost/boost';
import type { CallInput } from '../../../domain/calls/contract';
import { ensure } from '../../../domain/calls/errors';
import type { ListingState } from '../../../domain/listing/lifecycle';
import { isOnMarket } from '../../../domain/listing/listing';
import {
  type BoostOrder,
  outcomeOf,
  toFils,
} from '../../../domain/wallet/wallet';
import { type Handler, transact, type Work } from '../core/server';
import { ensureCategoryOpen } from '../listings/owner';
import { getOwnListing } from '../listings/store';
import { payByCard } from './cardPayment';
import { activateBoost, findReplay, intentOf, setBalance } from './ledger';

/** The order at the server's price, provided that checkout showed the same. */
const checkOrder = async (
  work: Work,
  userId: string,
  { listingId, tier, shown }: CallInput<'buyBoost'>,
): Promise<{ state: ListingState; order: BoostOrder }> => {
  const state = await getOwnListing(work, listingId, userId);
  // Outside the transaction, so that buyers don't queue for the package's lock.
  const pack =
    (await work.doc('boostPackages', tier).get()).data() ??
    STANDARD_PACKAGES[tier];
  await ensureCategoryOpen(work, state.listing);
  const replaces = runningBoostEnd(state.listing, work.now());
  ensure(isOnMarket(state.listing), 'listing-not-live');
  ensure(
    shown.priceAED === pack.priceAED && shown.boostUntil === replaces,
    'checkout-changed',
  );
  return {
    state,
    order: { ...pack, listingId, listingTitle: state.listing.title, replaces },
  };
};

export const buyBoost: Handler<'buyBoost'> = (
  server,
  { user: { id: userId } },
  input,
) => {
  const { key, listingId, tier, cardToken, shown } = input;
  const intent = intentOf(userId, key, [
    'buyBoost',
    listingId,
    tier,
    shown.priceAED,
    cardToken ? 'card' : 'wallet',
  ]);

  if (cardToken && shown.priceAED > 0) {
    return payByCard(server, intent, cardToken, async work => {
      const { order } = await checkOrder(work, userId, input);
      return { order, amountFils: toFils(order.priceAED) };
    });
  }
  return transact(server, async work => {
    const user = await work.get('users', userId);
    const earlier = await findReplay(work, intent);
    if (earlier) {
      return outcomeOf(earlier);
    }
    const { state, order } = await checkOrder(work, userId, input);
    setBalance(work, user, user.walletBalanceFils - toFils(order.priceAED));
    activateBoost(work, state, order, {
      ...intent,
      method: 'wallet',
      paymentRef: null,
    });
    return 'succeeded';
  });
};
