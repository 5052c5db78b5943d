import { runTransaction, serverTimestamp } from 'firebase/firestore';
import { ensure } from '../../../domain/calls/errors';
import { chatKey } from '../../../domain/chat/chat';
import type { Backend } from '../backend';
import { call } from '../calls';
import { overNetwork } from '../failure';
import { refOf } from '../firestore/compile';
import type { QueuedMessage } from '../storage/stores';

/** Safe to repeat: a message that already arrived is left as it is. */
export const deliver = async (
  backend: Backend,
  senderId: string,
  { id, conversationId, text, opensChat }: QueuedMessage,
): Promise<void> => {
  await backend.auth.authStateReady();
  ensure(backend.auth.currentUser?.uid === senderId, 'sign-in-required');
  if (opensChat) {
    await call(backend, 'startChat', {
      listingId: chatKey(conversationId).listingId,
    });
  }
  const message = refOf(backend, 'messages', id, conversationId);
  // A transaction fails without a network, where a plain write would hang.
  await overNetwork(() =>
    runTransaction(
      backend.db,
      async tx => {
        if (!(await tx.get(message)).exists()) {
          tx.set(message, {
            id,
            conversationId,
            senderId,
            kind: 'text',
            text,
            sentAt: serverTimestamp(),
          });
        }
      },
      { maxAttempts: 1 },
    ),
  );
};
