import type { Conversation } from '../../../domain/chat/chat';
import { QUERIES } from '../../../domain/data/queries';
import type { Notification } from '../../../domain/notifications/notification';
import { useUserId } from '../../context/SessionContext';
import { useLiveList } from '../data/useLive';

/** A badge stops at "9+", so ten is all that is ever read. */
const ENOUGH = 10;
const NONE: never[] = [];

/** One place listens, with `listen`; every other reads what it has cached. */
export const useUnreadNotifications = ({
  listen = false,
} = {}): Notification[] => {
  const userId = useUserId();
  return (
    useLiveList(
      QUERIES.unreadNotifications(userId ?? ''),
      listen && userId !== null,
      ENOUGH,
    ).data ?? NONE
  );
};

export const useUnreadChats = (): Conversation[] => {
  const userId = useUserId();
  return (
    useLiveList(QUERIES.unreadChats(userId ?? ''), userId !== null, ENOUGH)
      .data ?? NONE
  );
};
