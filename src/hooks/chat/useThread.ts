import { useQueryClient } from '@tanstack/react-query';
import type { Message } from '../../../domain/chat/chat';
import { QUERIES } from '../../../domain/data/queries';
import { scan } from '../../../domain/data/scan';
import { useEnvironment } from '../../context/EnvironmentContext';
import { watchRows } from '../../services/firestore/watch';
import type { Paged } from '../data/loadable';
import { useAction } from '../data/useAction';
import { useLive } from '../data/useLive';
import { type Thread, threadKey, withMessages } from './thread';

const WINDOW = 25;

/** Listens to the latest messages only. Older ones are read once, on demand. */
export const useThread = (
  conversationId: string,
  enabled: boolean,
): Paged<Message> => {
  const { backend, source } = useEnvironment();
  const queryClient = useQueryClient();
  const key = threadKey(conversationId);
  const query = QUERIES.messages(conversationId);

  const live = useLive<Thread>(
    key,
    observer => {
      let seen: string[] = [];
      return watchRows(backend, query, WINDOW, {
        ...observer,
        next: rows => {
          const messages = rows.map(({ item }) => item);
          // Without an overlap, messages may lie between what is held and this window.
          const joinsUp = messages.some(({ id }) => seen.includes(id));
          seen = messages.map(({ id }) => id);
          observer.next(
            joinsUp
              ? withMessages(queryClient.getQueryData(key), messages)
              : { messages, older: rows[WINDOW - 1]?.cursor ?? null },
          );
        },
      });
    },
    enabled,
  );

  const after = live.data?.older ?? null;
  const older = useAction(() => scan(source, query, { after, size: WINDOW }), {
    inline: true,
    onDone: page =>
      queryClient.setQueryData<Thread>(key, thread => ({
        ...withMessages(thread, page.items),
        older: page.next,
      })),
  });

  return {
    ...live,
    data: live.data?.messages,
    hasMore: after !== null,
    isLoadingMore: older.busy,
    isStalled: Boolean(older.error),
    loadMore: () => after && older.run(),
  };
};
