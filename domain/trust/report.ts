import { type Grounds, type Reason, REASONS_FOR } from '../moderation/verdict';
import type { Millis } from '../time';

export interface ReportTarget {
  targetType: 'listing' | 'user' | 'request';
  targetId: string;
}

export interface Report extends ReportTarget, Grounds {
  id: string;
  reporterId: string;
  status: 'open' | 'actioned' | 'dismissed';
  createdAt: Millis;
}

export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
}

export const reportReasons = ({
  targetType,
}: ReportTarget): readonly Reason[] =>
  targetType === 'user' ? REASONS_FOR.conduct : REASONS_FOR.takedown;
