import {
  chatId,
  type ChatKey,
  type Conversation,
  newConversation,
} from '../../../domain/chat/chat';
import { cardOf } from '../../../domain/listing/listing';
import { reserve } from '../core/quota';
import { type Handler, transact, type Work } from '../core/server';
import { getReachable } from '../listings/contact';

/** A chat that the buyer may begin, and the write that counts it against their limit. */
export const beginChat = async (
  work: Work,
  { listingId, buyerId }: ChatKey,
): Promise<{ chat: Conversation; spend(): void }> => {
  const listing = await getReachable(work, listingId, buyerId, 'chat');
  return {
    chat: newConversation(cardOf(listing), buyerId),
    spend: await reserve(work, 'newChats', buyerId),
  };
};

/** Makes the place for a buyer's first message. Nobody sees it until that arrives. */
export const startChat: Handler<'startChat'> = (
  server,
  { user },
  { listingId },
) =>
  transact(server, async work => {
    const key = { listingId, buyerId: user.id };
    const existing = await work.find('conversations', chatId(key));
    if (!existing) {
      const { chat, spend } = await beginChat(work, key);
      spend();
      work.tx.create(work.doc('conversations', chat.id), chat);
    }
  });
