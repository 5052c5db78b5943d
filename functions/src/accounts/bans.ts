import type { User } from '../../../domain/account/user';
import type { Grounds } from '../../../domain/moderation/verdict';
import { DAY } from '../../../domain/time';
import { digest } from '../core/digest';
import type { Work } from '../core/server';

const BAN_DAYS = 365;

const banId = (target: string): string => digest('ban', target);

/** Deleting a suspended account and registering again must not lift the suspension. */
export const rememberSuspension = (
  work: Work,
  { suspension, phone, email }: User,
): void => {
  for (const target of [phone, email]) {
    if (suspension && target) {
      work.tx.set(work.doc('receipts', banId(target)), {
        deleteAt: work.now() + BAN_DAYS * DAY,
      });
    }
  }
};

export const inheritedSuspension = async (
  work: Work,
  target: string,
): Promise<Grounds | null> =>
  (await work.find('receipts', banId(target)))
    ? { reason: 'other', note: '' }
    : null;
