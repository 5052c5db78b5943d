import { joinIds } from '../../../domain/data/documents';
import {
  type Notice,
  NOTICE_TYPES,
  type Notification,
} from '../../../domain/notifications/notification';
import type { Work } from '../core/server';

const write = (work: Work, id: string, notice: Notice, count: number): void => {
  const notification: Notification = {
    ...notice,
    id,
    type: NOTICE_TYPES[notice.code],
    count,
    read: false,
    createdAt: work.now(),
  };
  work.tx.set(work.doc('notifications', id), notification);
};

export const notify = (work: Work, notice: Notice): void =>
  write(work, work.doc('notifications').id, notice, 1);

/**
 * For notices that share one inbox row, such as a chat's messages. Returns the
 * write, to call after the transaction's last read.
 */
export const prepareCollapsed = async (
  work: Work,
  notice: Notice,
): Promise<() => void> => {
  const id = joinIds(notice.userId, NOTICE_TYPES[notice.code], notice.refId);
  const earlier = await work.find('notifications', id);
  return () =>
    write(work, id, notice, earlier && !earlier.read ? earlier.count + 1 : 1);
};
