import type { Problems } from '../input/checks';

/** Any call can end in one of these. */
export const COMMON_ERRORS = [
  'offline',
  'unreachable',
  'busy',
  'unknown',
  'invalid-input',
  'sign-in-required',
  'not-allowed',
  'suspended',
  'not-found',
] as const;

export type ErrorCode =
  | (typeof COMMON_ERRORS)[number]
  | 'no-provider'
  | 'daily-limit'
  | 'invalid-target'
  | 'uae-mobile-only'
  | 'resend-too-soon'
  | 'too-many-codes'
  | 'send-failed'
  | 'wrong-code'
  | 'code-expired'
  | 'too-many-guesses'
  | 'target-locked'
  | 'target-taken'
  | 'phone-required'
  | 'own-login-number'
  | 'number-on-sale'
  | 'category-closed'
  | 'media-missing'
  | 'upload-failed'
  | 'wrong-status'
  | 'stale-verdict'
  | 'own-item'
  | 'listing-not-live'
  | 'contact-off'
  | 'blocked'
  | 'offer-closed'
  | 'insufficient-balance'
  | 'checkout-changed'
  | 'free-boost-used'
  | 'key-reused'
  | 'payment-pending'
  | 'chat-required'
  | 'already-reviewed'
  | 'no-match'
  | 'search-limit'
  | 'storage-failed';

export interface RefusalDetails {
  max?: number;
  seconds?: number;
  problems?: Problems;
  mediaIds?: string[];
}

/** A "no" with a cause. It travels as a code and is translated when shown. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

export function ensure(
  condition: unknown,
  code: ErrorCode,
  details?: RefusalDetails,
): asserts condition {
  if (!condition) {
    throw new Refusal(code, details);
  }
}

/** A checked form's value, or a refusal that carries its problems. */
export const accepted = <Value>({
  value,
  problems,
}: {
  value?: Value;
  problems?: Problems;
}): Value => {
  ensure(value !== undefined, 'invalid-input', { problems });
  return value;
};
