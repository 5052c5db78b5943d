import { z } from 'zod/v3';

export const NOTE_LIMIT = 500;

export const REJECT_REASONS = [
  'poor-photos',
  'wrong-details',
  'unrealistic-price',
  'duplicate',
  'contact-in-text',
  'permit',
  'prohibited',
  'unreadable-id',
  'expired-id',
  'face-mismatch',
  'other',
] as const;

export type RejectReason = (typeof REJECT_REASONS)[number];

/** The reasons that a moderator is offered for each kind of item. */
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
} as const satisfies Record<string, readonly RejectReason[]>;

/** A code, so that the owner reads it in their language, and a free note. */
export interface Rejection {
  rejectReason: RejectReason | null;
  rejectNote: string;
}

export const NOT_REJECTED: Rejection = { rejectReason: null, rejectNote: '' };

export const noteSchema = z.string().max(NOTE_LIMIT).trim().default('');

export const verdictSchema = z.discriminatedUnion('approve', [
  z.object({ approve: z.literal(true) }),
  z.object({
    approve: z.literal(false),
    reason: z.enum(REJECT_REASONS),
    note: noteSchema,
  }),
]);

export type Verdict = z.infer<typeof verdictSchema>;

export const rejectionOf = (verdict: Verdict): Rejection =>
  verdict.approve
    ? NOT_REJECTED
    : { rejectReason: verdict.reason, rejectNote: verdict.note };
