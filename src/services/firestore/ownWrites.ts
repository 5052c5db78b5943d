import {
  arrayRemove,
  deleteDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import type { User } from '../../../domain/account/user';
import { ensure } from '../../../domain/calls/errors';
import type { Conversation } from '../../../domain/chat/chat';
import { type CollectionName, joinIds } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import { readAll, walk } from '../../../domain/data/scan';
import type { Grounds } from '../../../domain/moderation/verdict';
import { encodeSearch, isSameSearch } from '../../../domain/search/params';
import type { Search } from '../../../domain/search/search';
import { SAVED_SEARCH_LIMIT, watchOf } from '../../../domain/search/watch';
import type { ReportTarget } from '../../../domain/trust/report';
import type { Backend } from '../backend';
import { overNetwork } from '../failure';
import { refOf } from './compile';
import { readDoc, sourceOf } from './read';

// The few documents that their owner writes directly. All else goes through a call.

const put = (
  backend: Backend,
  name: CollectionName,
  id: string,
  data: object | null,
): Promise<void> =>
  overNetwork(() =>
    data
      ? setDoc(refOf(backend, name, id), { id, ...data })
      : deleteDoc(refOf(backend, name, id)),
  );

const change = (
  backend: Backend,
  name: CollectionName,
  id: string,
  data: object,
): Promise<void> =>
  overNetwork(() => updateDoc(refOf(backend, name, id), data));

export type Preferences = Partial<
  Pick<User, 'displayName' | 'locale' | 'muted'>
>;

export const writePreferences = (
  backend: Backend,
  userId: string,
  preferences: Preferences,
): Promise<void> => change(backend, 'users', userId, preferences);

export const writeSaved = (
  backend: Backend,
  userId: string,
  listingId: string,
  saved: boolean,
): Promise<void> =>
  put(
    backend,
    'saved',
    joinIds(userId, listingId),
    saved ? { userId, listingId, createdAt: serverTimestamp() } : null,
  );

export const writeBlock = (
  backend: Backend,
  blockerId: string,
  blockedId: string,
  blocked: boolean,
): Promise<void> =>
  put(
    backend,
    'blocks',
    joinIds(blockerId, blockedId),
    blocked ? { blockerId, blockedId } : null,
  );

export const addSavedSearch = async (
  backend: Backend,
  userId: string,
  wanted: Search,
): Promise<void> => {
  const search = encodeSearch(wanted);
  const existing = await readAll(sourceOf(backend), QUERIES.searchesOf(userId));
  if (existing.some(saved => isSameSearch(saved.search, wanted))) {
    return;
  }
  const places = Array.from({ length: SAVED_SEARCH_LIMIT }, (_, place) =>
    joinIds(userId, place),
  );
  const id = places.find(place => !existing.some(saved => saved.id === place));
  ensure(id, 'search-limit', { max: SAVED_SEARCH_LIMIT });
  await put(backend, 'savedSearches', id, {
    ...watchOf(wanted),
    userId,
    search,
    alerts: true,
    createdAt: serverTimestamp(),
  });
};

export const removeSavedSearch = (
  backend: Backend,
  id: string,
): Promise<void> => put(backend, 'savedSearches', id, null);

export const writeSearchAlerts = (
  backend: Backend,
  id: string,
  alerts: boolean,
): Promise<void> => change(backend, 'savedSearches', id, { alerts });

/** A second report of the same thing adds nothing while the first is open. */
export const fileReport = async (
  backend: Backend,
  reporterId: string,
  report: ReportTarget & Grounds,
): Promise<void> => {
  const id = joinIds(reporterId, report.targetId);
  if (!(await readDoc(backend, 'reports', id))) {
    await put(backend, 'reports', id, {
      ...report,
      reporterId,
      status: 'open',
      createdAt: serverTimestamp(),
    });
  }
};

export const markChatRead = (
  backend: Backend,
  userId: string,
  chat: Conversation,
): Promise<void> =>
  change(backend, 'conversations', chat.id, {
    [`unread.${userId}`]: 0,
    [`readAt.${userId}`]: chat.lastMessageAt,
    unreadBy: arrayRemove(userId),
  });

export const markNotificationsRead = (
  backend: Backend,
  rows: { id: string }[],
): Promise<void> =>
  overNetwork(() =>
    rows
      .reduce(
        (batch, { id }) =>
          batch.update(refOf(backend, 'notifications', id), { read: true }),
        writeBatch(backend.db),
      )
      .commit(),
  );

export const markInboxRead = (
  backend: Backend,
  userId: string,
): Promise<void> =>
  walk(sourceOf(backend), QUERIES.unreadNotifications(userId), rows =>
    markNotificationsRead(backend, rows),
  );
