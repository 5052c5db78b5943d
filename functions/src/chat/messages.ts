import {
  type Message,
  otherParty,
  previewOf,
  withMessage,
} from '../../../domain/chat/chat';
import { once } from '../core/once';
import type { Server } from '../core/server';
import { prepareCollapsed } from '../notifications/notify';

/** Longer than a trigger is ever retried for. */
const REDELIVERY_DAYS = 8;

/** Offers and system messages are counted by the call that writes them. */
export const countMessage = async (
  server: Server,
  message: Message,
): Promise<void> => {
  if (message.kind !== 'text') {
    return;
  }
  const { conversationId } = message;
  await once(
    server,
    { event: ['message', conversationId, message.id], days: REDELIVERY_DAYS },
    async work => {
      const chat = await work.find('conversations', conversationId);
      if (!chat) {
        return;
      }
      const notifyRecipient = await prepareCollapsed(work, {
        userId: otherParty(chat, message.senderId),
        fromId: message.senderId,
        code: 'message',
        refId: conversationId,
        params: { title: chat.listing.title, preview: previewOf(message.text) },
      });
      notifyRecipient();
      work.tx.set(
        work.doc('conversations', conversationId),
        withMessage(chat, message),
      );
    },
  );
};
