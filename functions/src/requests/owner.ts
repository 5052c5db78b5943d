import { standingOf } from '../../../domain/account/user';
import { accepted, ensure } from '../../../domain/calls/errors';
import { NOT_REJECTED } from '../../../domain/moderation/verdict';
import {
  canCloseRequest,
  canEditRequest,
  checkRequest,
  findableBy,
  type RequestInput,
  type WantedRequest,
} from '../../../domain/requests/request';
import { digest } from '../core/digest';
import { reserve } from '../core/quota';
import { type Handler, transact, type Work } from '../core/server';

const getOwnRequest = async (
  work: Work,
  id: string,
  ownerId: string,
): Promise<WantedRequest> => {
  const request = await work.get('requests', id);
  ensure(request.ownerId === ownerId, 'not-allowed');
  return request;
};

/** New or edited, a request waits for a moderator. */
const queueRequest = async (
  work: Work,
  { id, ownerId }: Pick<WantedRequest, 'id' | 'ownerId'>,
  before: WantedRequest | undefined,
  input: RequestInput,
): Promise<{ id: string }> => {
  const content = accepted(checkRequest(input));
  ensure(!before || canEditRequest(before), 'wrong-status');
  const standing = standingOf(await work.get('users', ownerId));
  const spend = await reserve(work, 'submissions', ownerId);
  spend();
  work.tx.set(work.doc('requests', id), {
    ...content,
    ...findableBy(content),
    ...standing,
    ...NOT_REJECTED,
    id,
    ownerId,
    status: 'pending',
    version: (before?.version ?? work.now()) + 1,
    answerIds: before?.answerIds ?? [],
    queuedAt: before?.queuedAt ?? work.now(),
    createdAt: before?.createdAt ?? work.now(),
  });
  return { id };
};

export const submitRequest: Handler<'submitRequest'> = (
  server,
  { user },
  { draftId, request },
) =>
  transact(server, async work => {
    const id = digest(user.id, draftId);
    return queueRequest(
      work,
      { id, ownerId: user.id },
      await work.find('requests', id),
      request,
    );
  });

export const editRequest: Handler<'editRequest'> = (
  server,
  { user },
  { id, request },
) =>
  transact(server, async work =>
    queueRequest(
      work,
      { id, ownerId: user.id },
      await getOwnRequest(work, id, user.id),
      request,
    ),
  );

export const changeRequest: Handler<'changeRequest'> = (
  server,
  { user },
  { id, move },
) =>
  transact(server, async work => {
    const request = await getOwnRequest(work, id, user.id);
    if (move === 'delete') {
      work.tx.delete(work.doc('requests', id));
      return;
    }
    ensure(canCloseRequest(request), 'wrong-status');
    work.tx.update(work.doc('requests', id), {
      status: 'closed',
      queuedAt: null,
    });
  });
