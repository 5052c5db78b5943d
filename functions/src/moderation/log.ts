import { ensure } from '../../../domain/calls/errors';
import type { LogEntry } from '../../../domain/moderation/log';
import { type Grounds, rejectionOf } from '../../../domain/moderation/verdict';
import type { NoticeCode } from '../../../domain/notifications/notification';
import type { Millis } from '../../../domain/time';
import type { Work } from '../core/server';
import { notify } from '../notifications/notify';

/** A verdict holds only for the version that the moderator saw, while it still waits. */
export function ensureAwaited<
  Item extends { version: number; queuedAt: Millis | null },
>(item: Item | undefined, version: number): asserts item is Item {
  ensure(
    item && item.queuedAt !== null && item.version === version,
    'stale-verdict',
  );
}

interface Ruling extends Pick<
  LogEntry,
  'moderatorId' | 'decision' | 'targetType' | 'targetId' | 'subjectId' | 'title'
> {
  grounds: Grounds | null;
  /** What the subject is told, if anything. */
  notice?: NoticeCode;
}

/** Every decision passes through here: into the history, and to the user concerned. */
export const recordRuling = (
  work: Work,
  { grounds, notice, ...ruling }: Ruling,
): void => {
  ensure(ruling.subjectId !== ruling.moderatorId, 'own-item');
  const entry = work.doc('moderationLog');
  work.tx.create(entry, {
    ...ruling,
    ...rejectionOf(grounds),
    id: entry.id,
    createdAt: work.now(),
  });
  if (notice) {
    const params = {
      title: ruling.title,
      ...(grounds && { reason: grounds.reason }),
    };
    notify(work, {
      userId: ruling.subjectId,
      code: notice,
      refId: ruling.targetId,
      params,
    });
  }
};
