import { z } from 'zod/v3';
import {
  checkAll,
  type CheckedForm,
  checkText,
  refused,
} from '../input/checks';

export const NOTE_LENGTH = { min: 0, max: 500 };

/** The reasons on offer for each kind of decision. */
export const REASONS_FOR = {
  listing: [
    'poor-photos',
    'wrong-details',
    'unrealistic-price',
    'duplicate',
    'contact-in-text',
    'permit',
    'prohibited',
    'other',
  ],
  request: [
    'wrong-details',
    'duplicate',
    'contact-in-text',
    'prohibited',
    'other',
  ],
  identity: ['unreadable-id', 'expired-id', 'face-mismatch', 'other'],
  takedown: [
    'scam',
    'wrong-details',
    'gone',
    'duplicate',
    'offensive',
    'prohibited',
    'other',
  ],
  conduct: ['scam', 'offensive', 'spam', 'impersonation', 'other'],
} as const;

export type Reason = (typeof REASONS_FOR)[keyof typeof REASONS_FOR][number];

/** A code, so that the owner reads it in their language, and a free note. */
export interface Grounds {
  reason: Reason;
  note: string;
}

export const groundsSchema: z.ZodType<Grounds> = z.object({
  reason: z.enum(['other', ...Object.values(REASONS_FOR).flat()]),
  note: z.string().trim().max(NOTE_LENGTH.max),
});

export const checkGrounds = ({
  reason,
  note,
}: {
  reason: Reason | null;
  note: string;
}): CheckedForm<Grounds> =>
  checkAll<Grounds>({
    reason: reason ? { value: reason } : refused('required'),
    note: checkText(note, NOTE_LENGTH),
  });

export interface Rejection {
  rejectReason: Reason | null;
  rejectNote: string;
}

export const rejectionOf = (grounds: Grounds | null): Rejection => ({
  rejectReason: grounds?.reason ?? null,
  rejectNote: grounds?.note ?? '',
});

export const NOT_REJECTED = rejectionOf(null);
