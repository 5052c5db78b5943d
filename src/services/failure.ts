import { onlineManager } from '@tanstack/react-query';
import {
  ensure,
  type ErrorCode,
  Refusal,
  type RefusalDetails,
} from '../../domain/calls/errors';

/** A callable's network failure arrives as `internal`, without details. */
const FIREBASE_CODES: Record<string, ErrorCode> = {
  unavailable: 'unreachable',
  internal: 'unreachable',
  unknown: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
  'permission-denied': 'not-allowed',
  unauthenticated: 'sign-in-required',
  aborted: 'busy',
  'resource-exhausted': 'busy',
};

/** A Firebase failure as a refusal. Anything else is a bug, and is left as it is. */
export const asRefusal = (error: unknown): unknown => {
  const { code, details } = error as {
    code?: unknown;
    details?: { code?: ErrorCode; details?: RefusalDetails };
  };
  const known =
    details?.code ?? FIREBASE_CODES[String(code).replace(/^\w+\//, '')];
  return known && !(error instanceof Refusal)
    ? new Refusal(known, details?.details)
    : error;
};

export const hasCode = (
  error: unknown,
  ...codes: ErrorCode[]
): error is Refusal => error instanceof Refusal && codes.includes(error.code);

/** Refuses at once when offline, where Firebase would wait or quietly queue. */
export const overNetwork = async <Result>(
  request: () => Promise<Result>,
): Promise<Result> => {
  ensure(onlineManager.isOnline(), 'offline');
  try {
    return await request();
  } catch (error) {
    throw asRefusal(error);
  }
};
