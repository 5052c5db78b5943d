import { randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {
  CODE_RULES,
  guessCode,
  withNewCode,
} from '../../../domain/account/loginCode';
import { ensure, Refusal } from '../../../domain/calls/errors';
import {
  isEmail,
  isUaeMobile,
  parseLoginTarget,
} from '../../../domain/input/loginTarget';
import { ungrouped } from '../../../domain/input/text';
import type { Locale } from '../../../domain/locale';
import { DAY, MINUTE } from '../../../domain/time';
import { digest } from '../core/digest';
import { reserve } from '../core/quota';
import { type Handler, provider, type Server, transact } from '../core/server';

const MINUTES = CODE_RULES.lifetime / MINUTE;

const LETTERS: Record<
  Locale,
  (code: string) => { subject: string; text: string }
> = {
  en: code => ({
    subject: 'Your Baraha code',
    text: `${code} is your Baraha code. It works for ${MINUTES} minutes. Never share it.`,
  }),
  ar: code => ({
    subject: 'رمز الدخول إلى براحة',
    text: `${code} رمزك في براحة، صالح ${MINUTES} دقائق. لا تشاركه مع أحد.`,
  }),
};

const readTarget = (text: string): string => {
  const target = parseLoginTarget(text);
  ensure(target, 'invalid-target');
  return target;
};

export const requestCode: Handler<'requestCode'> = async (
  server,
  { address },
  input,
) => {
  const target = readTarget(input.target);
  ensure(isEmail(target) || isUaeMobile(target), 'uae-mobile-only');
  const sender = provider(server, isEmail(target) ? 'mail' : 'sms');
  const code = String(randomInt(10 ** CODE_RULES.digits)).padStart(
    CODE_RULES.digits,
    '0',
  );
  const salt = randomUUID();
  const id = digest(target);

  await transact(server, async work => {
    const record = withNewCode(
      await work.find('codes', id),
      { salt, hash: digest(salt, code) },
      work.now(),
    );
    const spends = [
      await reserve(work, 'codesFromAddress', address),
      await reserve(work, 'codesOverall', id.charAt(0)),
    ];
    spends.forEach(spend => spend());
    work.tx.set(work.doc('codes', id), {
      ...record,
      deleteAt: work.now() + 2 * DAY,
    });
  });

  try {
    await sender.send({ to: target, ...LETTERS[input.locale](code) });
  } catch (error) {
    logger.error('A code could not be sent', error);
    throw new Refusal('send-failed');
  }
};

/** Uses up a right code, and returns the phone or address that it proves. */
export const redeemCode = async (
  server: Server,
  input: { target: string; code: string },
): Promise<string> => {
  const target = readTarget(input.target);
  const id = digest(target);
  const error = await transact(server, async work => {
    const stored = await work.find('codes', id);
    ensure(stored, 'code-expired');
    const guess = guessCode(
      stored,
      digest(stored.salt, ungrouped(input.code)),
      work.now(),
    );
    if (guess.record !== stored) {
      work.tx.set(work.doc('codes', id), { ...stored, ...guess.record });
    }
    return guess.error;
  });
  if (error) {
    throw new Refusal(error);
  }
  return target;
};
