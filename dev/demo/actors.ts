import { randomUUID } from 'node:crypto';
import type {
  CallInput,
  CallName,
  CallOutput,
} from '../../domain/calls/contract';
import { chatId, type ChatKey, type Message } from '../../domain/chat/chat';
import { countMessage } from '../../functions/src/chat/messages';
import { dispatch } from '../../functions/src/core/dispatch';
import type { Server } from '../../functions/src/core/server';

export interface Actor {
  id: string;
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallOutput<Name>>;
  /** Writes a text message as the app would, and counts it as the trigger would. */
  say(chat: ChatKey, text: string): Promise<Message>;
}

/** A user who acts through the server's own code, without an app. */
export const actor = (server: Server, id: string): Actor => {
  const call: Actor['call'] = (name, input) =>
    dispatch(server, name, { userId: id, address: id }, input);
  return {
    id,
    call,
    say: async (chat, text) => {
      if (id === chat.buyerId) {
        await call('startChat', chat);
      }
      const message: Message = {
        id: randomUUID(),
        conversationId: chatId(chat),
        senderId: id,
        kind: 'text',
        text,
        sentAt: server.now(),
      };
      await server
        .doc('messages', message.id, message.conversationId)
        .create(message);
      await countMessage(server, message);
      return message;
    },
  };
};
