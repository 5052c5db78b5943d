import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Refusal } from '../../../domain/calls/errors';
import { SECOND } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useUserId } from '../../context/SessionContext';
import { deliver } from '../../services/chat/deliver';
import { drain } from '../../services/chat/outbox';
import { outboxStore, type QueuedMessage } from '../../services/storage/stores';
import { newId } from '../../utils/newId';
import { nextPaint } from '../../utils/nextPaint';
import { useOnline } from '../data/useOnline';
import { useStored } from '../data/useStored';
import { type Thread, threadKey, withMessages } from './thread';

const RETRY_EVERY = 4 * SECOND;

/** Keeps sending the user's queue, whichever screen is open. */
export const useOutboxSender = (): void => {
  const { backend } = useEnvironment();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const online = useOnline();
  const waiting = useStored(outboxStore(userId))?.find(
    ({ refusal }) => !refusal,
  )?.id;

  useEffect(() => {
    if (!userId || !online || !waiting) {
      return undefined;
    }
    const send = async (message: QueuedMessage): Promise<void> => {
      await deliver(backend, userId, message);
      // The bubble must not vanish between leaving the queue and reaching the listener.
      const { id, conversationId, text } = message;
      queryClient.setQueryData<Thread>(threadKey(conversationId), thread => {
        const sentAt = Math.max(
          Date.now(),
          (thread?.messages[0]?.sentAt ?? 0) + 1,
        );
        const isThere = thread?.messages.some(held => held.id === id);
        return isThere
          ? thread
          : withMessages(thread, [
              {
                id,
                conversationId,
                text,
                kind: 'text',
                senderId: userId,
                sentAt,
              },
            ]);
      });
    };
    const attempt = (): Promise<void> => drain(outboxStore(userId), send);
    void nextPaint().then(attempt);
    const timer = setInterval(attempt, RETRY_EVERY);
    return () => clearInterval(timer);
  }, [backend, online, queryClient, userId, waiting]);
};

export interface ChatOutbox {
  queued: QueuedMessage[];
  send(text: string): void;
  resend(message: QueuedMessage): void;
  drop(message: QueuedMessage): void;
}

export const useChatOutbox = (
  conversationId: string,
  opensChat: boolean,
): ChatOutbox => {
  const { toastError } = useFeedback();
  const store = outboxStore(useUserId());
  const replace = (id: string, messages: QueuedMessage[]): void => {
    store
      .update(queue => [
        ...queue.filter(queued => queued.id !== id),
        ...messages,
      ])
      .catch(() => toastError(new Refusal('storage-failed')));
  };
  const enqueue = (id: string, text: string): void =>
    replace(id, [
      {
        id,
        conversationId,
        text,
        opensChat,
        queuedAt: Date.now(),
        refusal: null,
      },
    ]);

  return {
    queued:
      useStored(store)?.filter(
        message => message.conversationId === conversationId,
      ) ?? [],
    send: text => enqueue(newId(), text),
    resend: ({ id, text }) => enqueue(id, text),
    drop: ({ id }) => replace(id, []),
  };
};
