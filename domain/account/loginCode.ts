import { ensure, type ErrorCode } from '../calls/errors';
import { checkAll, type CheckedForm, refused } from '../input/checks';
import { ungrouped } from '../input/text';
import { DAY, HOUR, type Millis, MINUTE, SECOND } from '../time';

export const CODE_RULES = {
  digits: 6,
  lifetime: 10 * MINUTE,
  guesses: 5,
  resendAfter: 30 * SECOND,
  sendsPerHour: 5,
  missesPerDay: 20,
} as const;

/** The code last sent to one phone or address, and its recent history. */
export interface CodeRecord {
  /** Null once the code is used. */
  hash: string | null;
  salt: string;
  guesses: number;
  sends: Millis[];
  misses: Millis[];
}

/** A slip of the finger shouldn't use up one of the guesses. */
export const checkCode = (input: {
  code: string;
}): CheckedForm<{ code: string }> => {
  const code = ungrouped(input.code);
  const isWhole = /^\d+$/.test(code) && code.length === CODE_RULES.digits;
  return checkAll({
    code: isWhole
      ? { value: code }
      : refused('code-length', { max: CODE_RULES.digits }),
  });
};

const within = (
  times: Millis[] | undefined,
  span: number,
  now: Millis,
): Millis[] => (times ?? []).filter(time => time > now - span);

export const withNewCode = (
  record: CodeRecord | undefined,
  secret: { hash: string; salt: string },
  now: Millis,
): CodeRecord => {
  const sends = within(record?.sends, HOUR, now);
  const misses = within(record?.misses, DAY, now);
  const wait = (sends.at(-1) ?? 0) + CODE_RULES.resendAfter - now;
  ensure(misses.length < CODE_RULES.missesPerDay, 'target-locked');
  ensure(wait <= 0, 'resend-too-soon', { seconds: Math.ceil(wait / SECOND) });
  ensure(sends.length < CODE_RULES.sendsPerHour, 'too-many-codes');
  return { ...secret, guesses: 0, sends: [...sends, now], misses };
};

/** A miss has to be stored as well as refused, so this returns both. */
export const guessCode = (
  record: CodeRecord,
  hash: string,
  now: Millis,
): { record: CodeRecord; error: ErrorCode | null } => {
  const misses = within(record.misses, DAY, now);
  if (misses.length >= CODE_RULES.missesPerDay) {
    return { record, error: 'target-locked' };
  }
  if (
    record.hash === null ||
    within(record.sends, CODE_RULES.lifetime, now).length === 0
  ) {
    return { record, error: 'code-expired' };
  }
  if (record.guesses >= CODE_RULES.guesses) {
    return { record, error: 'too-many-guesses' };
  }
  return hash === record.hash
    ? { record: { ...record, hash: null }, error: null }
    : {
        record: {
          ...record,
          guesses: record.guesses + 1,
          misses: [...misses, now],
        },
        error: 'wrong-code',
      };
};
