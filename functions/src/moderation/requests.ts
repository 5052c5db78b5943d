import { type Grounds, rejectionOf } from '../../../domain/moderation/verdict';
import type { WantedRequest } from '../../../domain/requests/request';
import { type Handler, transact, type Work } from '../core/server';
import { ensureAwaited, recordRuling } from './log';

const OUTCOMES = {
  approved: { status: 'live', notice: 'requestApproved' },
  rejected: { status: 'rejected', notice: 'requestRejected' },
  removed: { status: 'removed', notice: 'requestRemoved' },
} as const;

export const ruleOnRequest = (
  work: Work,
  { id, ownerId, title }: WantedRequest,
  ruling: {
    moderatorId: string;
    decision: keyof typeof OUTCOMES;
    grounds: Grounds | null;
  },
): void => {
  const { status, notice } = OUTCOMES[ruling.decision];
  work.tx.update(work.doc('requests', id), {
    status,
    queuedAt: null,
    ...rejectionOf(ruling.grounds),
  });
  recordRuling(work, {
    ...ruling,
    targetType: 'request',
    targetId: id,
    subjectId: ownerId,
    title,
    notice,
  });
};

export const judgeRequest: Handler<'judgeRequest'> = (
  server,
  { user },
  { id, version, grounds },
) =>
  transact(server, async work => {
    const request = await work.find('requests', id);
    ensureAwaited(request, version);
    ruleOnRequest(work, request, {
      moderatorId: user.id,
      decision: grounds ? 'rejected' : 'approved',
      grounds,
    });
  });
