import { checkAll, type CheckedForm, checkLine } from '../input/checks';
import type { Locale } from '../locale';
import type { Grounds } from '../moderation/verdict';
import type { NotificationType } from '../notifications/notification';
import type { Millis } from '../time';
import { NO_RATING, type Rating } from '../trust/review';

export const NAME_LENGTH = { min: 2, max: 50 };

export type Verification = 'none' | 'pending' | 'verified' | 'rejected';

/** Private: for its owner and moderators. */
export interface User {
  id: string;
  displayName: string;
  phone: string | null;
  email: string | null;
  locale: Locale;
  /** Kinds of notification that reach the inbox without an alert. */
  muted: NotificationType[];
  role: 'user' | 'moderator';
  verification: Verification;
  verificationGrounds: Grounds | null;
  suspension: Grounds | null;
  walletBalanceFils: number;
  ratingAvg: number;
  ratingCount: number;
  /** Null between the first code and the end of registration. */
  termsAcceptedAt: Millis | null;
  createdAt: Millis;
}

/** What anyone may know of a user. */
export interface Profile extends Rating {
  id: string;
  displayName: string;
  verified: boolean;
  createdAt: Millis;
}

export const newUser = (id: string, now: Millis): User => ({
  id,
  displayName: '',
  phone: null,
  email: null,
  locale: 'en',
  muted: [],
  role: 'user',
  verification: 'none',
  verificationGrounds: null,
  suspension: null,
  walletBalanceFils: 0,
  ratingAvg: 0,
  ratingCount: 0,
  termsAcceptedAt: null,
  createdAt: now,
});

/** Whether someone has finished registering. */
export const isMember = (
  user: User | null | undefined,
): user is User & { termsAcceptedAt: Millis } => Boolean(user?.termsAcceptedAt);

export const profileOf = (user: User, rating: Rating = NO_RATING): Profile => ({
  ...rating,
  id: user.id,
  displayName: user.displayName,
  verified: user.verification === 'verified',
  createdAt: user.createdAt,
});

/** What listings and requests repeat of their owner, so that lists need no join. */
export interface Standing {
  ownerSuspended: boolean;
  ownerVerified: boolean;
}

export const standingOf = (user: User): Standing => ({
  ownerSuspended: user.suspension !== null,
  ownerVerified: user.verification === 'verified',
});

type Named = Pick<User, 'displayName'>;

export const checkName = ({ displayName }: Named): CheckedForm<Named> =>
  checkAll({ displayName: checkLine(displayName, NAME_LENGTH) });
