import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { User } from '../../../domain/account/user';
import type { ErrorCode } from '../../../domain/calls/errors';
import {
  chatKey,
  type Conversation,
  type Message,
  otherParty,
} from '../../../domain/chat/chat';
import {
  cardOf,
  isOnMarket,
  type ListingCard,
} from '../../../domain/listing/listing';
import { useEnvironment } from '../../context/EnvironmentContext';
import {
  markChatRead,
  markNotificationsRead,
} from '../../services/firestore/ownWrites';
import { BLOCKED_USERS } from '../account/idSets';
import type { Paged } from '../data/loadable';
import { useDoc } from '../data/useDoc';
import { useHasId } from '../data/useIdSet';
import { useLiveDoc } from '../data/useLive';
import { useUnreadNotifications } from '../inbox/useUnread';
import { type ChatOutbox, useChatOutbox } from './useOutbox';
import { useThread } from './useThread';

export interface Chat {
  id: string;
  userId: string;
  otherId: string | undefined;
  conversation: Conversation | null | undefined;
  card: ListingCard | undefined;
  /** Whether the listing can still be bargained over. */
  isLive: boolean;
  /** Why nothing more can be sent, if that is so. */
  closedBy: ErrorCode | null;
  thread: Paged<Message>;
  outbox: ChatOutbox;
}

/** A mark that fails is written again with the next change, so failures are let go. */
const useReadMarks = (
  id: string,
  userId: string,
  conversation: Conversation | null | undefined,
  focused: boolean,
): void => {
  const { backend } = useEnvironment();
  const inFront = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const unread = useUnreadNotifications();
  const reading = focused && inFront;

  useEffect(() => {
    if (reading && conversation?.unreadBy.includes(userId)) {
      markChatRead(backend, userId, conversation).catch(() => {});
    }
  }, [backend, conversation, reading, userId]);

  useEffect(() => {
    const rows = unread.filter(({ refId }) => refId === id);
    if (reading && rows.length > 0) {
      markNotificationsRead(backend, rows).catch(() => {});
    }
  }, [backend, id, reading, unread]);
};

export const useChat = (id: string, user: User): Chat => {
  const focused = useIsFocused();
  const { listingId, buyerId } = chatKey(id);
  const conversation = useLiveDoc('conversations', id, focused).data;
  const listing = useDoc('listings', listingId).data;
  const otherId = conversation
    ? otherParty(conversation, user.id)
    : user.id === buyerId
      ? listing?.ownerId
      : buyerId;
  const blockedByMe = useHasId(BLOCKED_USERS, otherId ?? '');
  const isLive =
    listing === undefined || (listing !== null && isOnMarket(listing));
  useReadMarks(id, user.id, conversation, focused);

  const closures: [unknown, ErrorCode][] = [
    [user.suspension, 'suspended'],
    [blockedByMe || conversation?.blocked, 'blocked'],
    [otherId === user.id, 'own-item'],
    [conversation === null && !isLive, 'listing-not-live'],
  ];
  return {
    id,
    userId: user.id,
    otherId,
    conversation,
    card: listing ? cardOf(listing) : conversation?.listing,
    isLive,
    closedBy: closures.find(([holds]) => holds)?.[1] ?? null,
    thread: useThread(id, focused),
    outbox: useChatOutbox(id, user.id === buyerId && !conversation),
  };
};
