import type { Task } from '../../../domain/data/documents';
import { HOUR } from '../../../domain/time';
import type { Work } from './server';

/** Leaves work for the task trigger, if and when this transaction commits. */
export const enqueue = (work: Work, task: Task): void => {
  const stored = work.doc('tasks');
  work.tx.create(stored, {
    ...task,
    id: stored.id,
    overdueAt: work.now() + HOUR,
  });
};
