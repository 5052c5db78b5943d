import type { Verification } from '../account/user';
import type { Millis } from '../time';

export const IDENTITY_PARTS = ['front', 'back', 'selfie'] as const;

export type IdentityPart = (typeof IDENTITY_PARTS)[number];

export const ID_IMAGE_DAYS = 30;

/** One attempt. It is never edited: another try makes another check. */
export interface IdentityCheck extends Record<
  `${IdentityPart}MediaId`,
  string
> {
  id: string;
  userId: string;
  status: Exclude<Verification, 'none'>;
  version: number;
  reviewedBy: string | null;
  /** The moderators who opened the images. */
  seenBy: string[];
  consentedAt: Millis;
  queuedAt: Millis | null;
}
