import type { User } from '../../../domain/account/user';
import { ensure } from '../../../domain/calls/errors';
import type { Grounds } from '../../../domain/moderation/verdict';
import { enqueue } from '../core/enqueue';
import { type Handler, transact, type Work } from '../core/server';
import { recordRuling } from './log';

/** Suspends on the given grounds or, with none, restores. */
export const ruleOnUser = (
  work: Work,
  { id, displayName }: User,
  moderatorId: string,
  grounds: Grounds | null,
): void => {
  work.tx.update(work.doc('users', id), { suspension: grounds });
  enqueue(work, { type: 'spreadStanding', userId: id });
  recordRuling(work, {
    moderatorId,
    decision: grounds ? 'suspended' : 'restored',
    targetType: 'user',
    targetId: id,
    subjectId: id,
    title: displayName,
    grounds,
    notice: grounds ? 'accountSuspended' : 'accountRestored',
  });
};

export const setSuspension: Handler<'setSuspension'> = (
  server,
  { user },
  { userId, grounds },
) =>
  transact(server, async work => {
    const subject = await work.get('users', userId);
    ensure(Boolean(subject.suspension) !== Boolean(grounds), 'stale-verdict');
    ruleOnUser(work, subject, user.id, grounds);
  });
