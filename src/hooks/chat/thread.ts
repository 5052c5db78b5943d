import type { Message } from '../../../domain/chat/chat';
import { uniqueById } from '../../../domain/collections';
import type { Cursor } from '../../../domain/data/query';
import type { CacheKey } from '../data/loadable';

/** The part of a chat that the phone holds. */
export interface Thread {
  /** Newest first. */
  messages: Message[];
  /** Where older messages start; null when there are none. */
  older: Cursor | null;
}

export const threadKey = (conversationId: string): CacheKey => [
  'messages',
  conversationId,
];

/** A message that is already there is replaced by its newer copy. */
export const withMessages = (
  thread: Thread | undefined,
  messages: Message[],
): Thread => ({
  older: thread?.older ?? null,
  messages: uniqueById([...(thread?.messages ?? []), ...messages]).sort(
    (a, b) => b.sentAt - a.sentAt,
  ),
});
