import type { BoostPackage } from '../boost/boost';
import {
  checkAll,
  type Checked,
  type CheckedForm,
  checkNumber,
  refused,
} from '../input/checks';
import type { Millis } from '../time';

export const FILS_PER_AED = 100;
export const TOP_UP_AED = { min: 10, max: 10_000 };

export const toFils = (aed: number): number => Math.round(aed * FILS_PER_AED);

export interface BoostOrder extends BoostPackage {
  listingId: string;
  listingTitle: string;
  /** The end of the running boost that the buyer agreed to replace. */
  replaces: Millis | null;
}

/**
 * A row of the ledger. A balance is always the sum of its succeeded rows, so a
 * boost paid by card is two of them: the money in, and the boost out.
 */
export interface WalletTxn {
  id: string;
  userId: string;
  type: 'topup' | 'boost' | 'refund';
  amountFils: number;
  method: 'card' | 'wallet';
  paymentRef: string | null;
  status: 'pending' | 'succeeded' | 'failed';
  order: BoostOrder | null;
  /** What the call asked for, to tell a replay from a reused key. */
  asked: string;
  /** When to ask the processor about it; null once it is settled. */
  checkAt: Millis | null;
  createdAt: Millis;
}

/** `refunded` is a card boost that could no longer apply, and went to the wallet. */
export type PaymentOutcome = WalletTxn['status'] | 'refunded';

export const outcomeOf = ({ type, status }: WalletTxn): PaymentOutcome =>
  type === 'refund' ? 'refunded' : status;

const checkFils = (raw: unknown): Checked<number> => {
  const aed = checkNumber(raw, TOP_UP_AED);
  if (aed.problem) {
    return aed;
  }
  const fils = toFils(aed.value);
  return fils / FILS_PER_AED === aed.value
    ? { value: fils }
    : refused('fraction-of-fils');
};

export const checkTopUp = (input: {
  amountAED: unknown;
}): CheckedForm<number> => {
  const { value, problems } = checkAll({
    amountAED: checkFils(input.amountAED),
  });
  return problems ? { problems } : { value: value.amountAED };
};

/** The smallest allowed top-up, in dirhams, that covers a price. */
export const topUpToCover = (priceAED: number, balanceFils: number): number =>
  Math.max(TOP_UP_AED.min, (toFils(priceAED) - balanceFils) / FILS_PER_AED);
