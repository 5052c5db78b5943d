import type { Millis } from '../time';
import type { Rejection } from './verdict';

export type Decision =
  'approved' | 'rejected' | 'removed' | 'suspended' | 'restored' | 'dismissed';

export type Judged = 'listing' | 'request' | 'identity' | 'user';

/** Who decided what. */
export interface LogEntry extends Rejection {
  id: string;
  moderatorId: string;
  decision: Decision;
  targetType: Judged;
  targetId: string;
  /** The user whom the decision is about. */
  subjectId: string;
  title: string;
  createdAt: Millis;
}
