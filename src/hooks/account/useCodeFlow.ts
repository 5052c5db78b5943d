import { useEffect, useState } from 'react';
import { CODE_RULES } from '../../../domain/account/loginCode';
import type { CallInput } from '../../../domain/calls/contract';
import { ensure } from '../../../domain/calls/errors';
import { parseLoginTarget } from '../../../domain/input/loginTarget';
import { SECOND } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { call } from '../../services/calls';
import { hasCode } from '../../services/failure';
import { type Action, useAction } from '../data/useAction';

export type Proof = CallInput<'verifyCode'>;

export interface CodeFlow {
  /** Where the code went; null until one is sent. */
  sentTo: string | null;
  secondsToResend: number;
  send: Action<string>;
  prove: Action<string>;
  startOver(): void;
}

const useCountdown = (): [number, (seconds: number) => void] => {
  const [{ until, now }, setClock] = useState({ until: 0, now: 0 });
  useEffect(() => {
    const timer =
      now < until
        ? setTimeout(() => setClock({ until, now: Date.now() }), SECOND)
        : undefined;
    return () => clearTimeout(timer);
  }, [now, until]);
  return [
    Math.max(0, Math.round((until - now) / SECOND)),
    seconds =>
      setClock({ until: Date.now() + seconds * SECOND, now: Date.now() }),
  ];
};

/** Sending a one-time code and proving it: for signing in, new contacts and deletion. */
export const useCodeFlow = (
  onProof: (proof: Proof) => Promise<unknown>,
): CodeFlow => {
  const { backend } = useEnvironment();
  const { locale } = useWording();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [secondsToResend, countFrom] = useCountdown();
  const options = { inline: true, area: 'sign-in' } as const;

  const prove = useAction(
    (code: string) => onProof({ target: sentTo ?? '', code }),
    options,
  );
  const send = useAction(async (text: string) => {
    const target = parseLoginTarget(text);
    ensure(target, 'invalid-target');
    prove.reset();
    try {
      await call(backend, 'requestCode', { target, locale });
      countFrom(CODE_RULES.resendAfter / SECOND);
      setSentTo(target);
    } catch (error) {
      // A code went out a moment ago, and may still be good.
      if (hasCode(error, 'resend-too-soon')) {
        countFrom(error.details.seconds ?? 0);
        setSentTo(target);
      }
      throw error;
    }
  }, options);

  return {
    sentTo,
    secondsToResend,
    send,
    prove,
    startOver: () => {
      send.reset();
      setSentTo(null);
    },
  };
};
