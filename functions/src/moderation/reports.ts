import { ensure } from '../../../domain/calls/errors';
import { canMove } from '../../../domain/listing/lifecycle';
import type { Grounds } from '../../../domain/moderation/verdict';
import type { ReportTarget } from '../../../domain/trust/report';
import { type Handler, transact, type Work } from '../core/server';
import { findListing } from '../listings/store';
import { takeDownListing } from './listings';
import { recordRuling } from './log';
import { ruleOnRequest } from './requests';
import { ruleOnUser } from './suspension';

interface Reported {
  subjectId: string;
  title: string;
  /** Absent when an earlier decision has already dealt with it. */
  act?(grounds: Grounds): void;
}

const findReported = async (
  work: Work,
  { targetType, targetId }: ReportTarget,
  moderatorId: string,
): Promise<Reported | null | undefined> => {
  if (targetType === 'listing') {
    const state = await findListing(work, targetId);
    return (
      state && {
        subjectId: state.listing.ownerId,
        title: state.listing.title,
        act: canMove(state.listing, 'remove')
          ? grounds => takeDownListing(work, state, moderatorId, grounds)
          : undefined,
      }
    );
  }
  if (targetType === 'request') {
    const request = await work.find('requests', targetId);
    return (
      request && {
        subjectId: request.ownerId,
        title: request.title,
        act:
          request.status === 'removed'
            ? undefined
            : grounds =>
                ruleOnRequest(work, request, {
                  moderatorId,
                  decision: 'removed',
                  grounds,
                }),
      }
    );
  }
  const user = await work.find('users', targetId);
  return (
    user && {
      subjectId: user.id,
      title: user.displayName,
      act: user.suspension
        ? undefined
        : grounds => ruleOnUser(work, user, moderatorId, grounds),
    }
  );
};

/** With grounds, removes the listing or request or suspends the user. Without, dismisses. */
export const resolveReport: Handler<'resolveReport'> = (
  server,
  { user },
  { id, grounds },
) =>
  transact(server, async work => {
    const report = await work.find('reports', id);
    ensure(report?.status === 'open', 'stale-verdict');
    const reported = await findReported(work, report, user.id);

    if (grounds && reported?.act) {
      reported.act(grounds);
    } else {
      const { subjectId = '', title = '' } = reported ?? {};
      const { targetType, targetId } = report;
      recordRuling(work, {
        moderatorId: user.id,
        decision: 'dismissed',
        targetType,
        targetId,
        subjectId,
        title,
        grounds: null,
      });
    }
    // An open report's id is its reporter and target. Moving it lets them report again.
    const archived = work.doc('reports');
    work.tx.delete(work.doc('reports', id));
    work.tx.create(archived, {
      ...report,
      id: archived.id,
      status: grounds ? 'actioned' : 'dismissed',
    });
  });
