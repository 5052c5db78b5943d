import { accepted } from '../../../domain/calls/errors';
import { checkTopUp } from '../../../domain/wallet/wallet';
import type { Handler } from '../core/server';
import { payByCard } from './cardPayment';
import { intentOf } from './ledger';

export const topUp: Handler<'topUp'> = async (server, { user }, input) => {
  const amountFils = accepted(checkTopUp(input));
  const intent = intentOf(user.id, input.key, ['topUp', amountFils]);
  return payByCard(server, intent, input.cardToken, async () => ({
    amountFils,
    order: null,
  }));
};
