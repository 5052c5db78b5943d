import { randomUUID } from 'node:crypto';
import type { SmsSender } from '../../functions/src/providers/providers';
import { recordsIn } from './records';

export interface Letter {
  to: string;
  text: string;
  sentAt: number;
}

export interface LocalOutbox extends SmsSender {
  /** Newest first. */
  letters(): Letter[];
}

/** Stands in for both mail and SMS. */
export const localOutbox = (folder: string): LocalOutbox => {
  const letters = recordsIn<Letter>(folder);
  return {
    send: async ({ to, text }) =>
      letters.set(randomUUID(), { to, text, sentAt: Date.now() }),
    letters: () => letters.all().sort((a, b) => b.sentAt - a.sentAt),
  };
};
