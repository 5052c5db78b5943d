import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ensure } from '../../../domain/calls/errors';
import { joinIds } from '../../../domain/data/documents';
import { SECOND } from '../../../domain/time';
import { outcomeOf, type PaymentOutcome } from '../../../domain/wallet/wallet';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import { hasCode } from '../../services/failure';
import {
  paymentsStore,
  type StartedPayment,
} from '../../services/storage/stores';
import { newId } from '../../utils/newId';
import { outdate, type Topic } from '../data/loadable';
import { useAction } from '../data/useAction';
import { useLiveDoc } from '../data/useLive';
import { useOnline } from '../data/useOnline';
import { useStored } from '../data/useStored';
import { useSettled } from '../useSettled';

/** How long the ledger must lack a payment before it counts as never having arrived. */
const LOST_AFTER = 10 * SECOND;

interface Attempt {
  /** What is being bought. An unanswered attempt at the same terms keeps its key. */
  terms: unknown;
  /** Null when no card is needed. */
  cardFils: number | null;
  send(key: string, cardToken: string | null): Promise<PaymentOutcome>;
}

export interface Payment {
  phase:
    | 'idle'
    | 'paying'
    | 'confirming'
    | 'lost'
    | Exclude<PaymentOutcome, 'pending'>;
  underWay: boolean;
  error: unknown;
  pay(attempt: Attempt): void;
}

/**
 * The key is on disk before any money moves, and stays until the ledger shows
 * the outcome. A lost reply or a restart only ever watches; it never pays again.
 */
export const usePayment = (
  purpose: string,
  outdates: readonly Topic[] = [],
): Payment => {
  const { cardEntry } = useEnvironment().device;
  const { toast } = useFeedback();
  const { t } = useWording();
  const queryClient = useQueryClient();
  const userId = useUserId() ?? '';
  const online = useOnline();
  const store = paymentsStore(userId);
  const started = useStored(store)?.[purpose];
  const row = useLiveDoc(
    'walletTxns',
    started ? joinIds(userId, started.key) : null,
  ).data;
  const [ended, setEnded] = useState<Payment['phase']>('idle');
  const begunHere = useRef(false);
  const remember = (payment?: StartedPayment): Promise<void> =>
    store.update(all => ({ ...all, [purpose]: payment }));

  const finish = (outcome: PaymentOutcome): void => {
    if (outcome !== 'pending') {
      // One left over from an earlier visit must not pass for the one that is about to be made.
      if (begunHere.current) {
        setEnded(outcome);
      } else {
        toast(t(`wallet.earlier.${outcome}`));
      }
      void remember();
      outdate(queryClient, outdates);
    }
  };
  const finishFromLedger = useEffectEvent(finish);
  useEffect(() => {
    if (row) {
      finishFromLedger(outcomeOf(row));
    }
  }, [row]);

  const isUnanswered = (error: unknown): boolean =>
    hasCode(error, 'unreachable', 'unknown');
  const action = useAction(
    async (attempt: Attempt) => {
      setEnded('idle');
      ensure(online, 'offline');
      ensure(attempt.cardFils === null || cardEntry, 'no-provider');
      const cardToken =
        attempt.cardFils === null
          ? null
          : ((await cardEntry?.collect(attempt.cardFils)) ?? null);
      if (attempt.cardFils === null || cardToken) {
        const terms = JSON.stringify(attempt.terms);
        const key = started?.terms === terms ? started.key : newId();
        begunHere.current = true;
        await remember({ key, terms });
        finish(await attempt.send(key, cardToken));
      }
    },
    {
      inline: true,
      area: 'payment',
      outdates: ['boostPackages'],
      onFailed: error =>
        isUnanswered(error) || hasCode(error, 'offline') || remember(),
    },
  );

  const isAbsent = row === null && online && !action.busy;
  const isLost = useSettled(isAbsent, LOST_AFTER) && isAbsent;
  const waiting = isLost ? 'lost' : 'confirming';
  return {
    phase:
      action.busy && ended === 'idle' ? 'paying' : started ? waiting : ended,
    underWay: action.busy || (Boolean(started) && !isLost),
    error: isUnanswered(action.error) ? null : action.error,
    pay: action.run,
  };
};
