import type { QueryClient } from '@tanstack/react-query';
import type { FileShelf } from '../../device/device';
import type { Backend } from '../backend';
import { persistCache } from '../cache/persistence';
import type { Stop } from '../firestore/watch';
import { forgetUser } from '../storage/store';
import { draftsStore, launchStore } from '../storage/stores';
import { watchUserId } from './auth';

interface SessionSetup {
  backend: Backend;
  queryClient: QueryClient;
  files: FileShelf;
  /** Undefined while one user's data is being cleared away for the next. */
  onChange(userId: string | null | undefined): void;
  onError(error: unknown): void;
}

/** Follows who is signed in, and keeps on the phone the data of that user alone. */
export const runSession = ({
  backend,
  queryClient,
  files,
  onChange,
  onError,
}: SessionSetup): Stop => {
  let current: string | null | undefined;
  let stopPersisting: Stop = () => {};

  const wipe = async (userId: string): Promise<void> => {
    onChange(undefined);
    const drafts = await draftsStore(userId).read();
    await Promise.allSettled(
      drafts.flatMap(({ media }) => media.map(({ id }) => files.discard(id))),
    );
    await forgetUser(userId).finally(() => queryClient.clear());
  };

  const become = async (userId: string | null): Promise<void> => {
    if (userId === current) {
      return;
    }
    stopPersisting();
    if (current) {
      await wipe(current).catch(onError);
    }
    current = userId;
    stopPersisting = await persistCache(queryClient, userId);
    onChange(userId);
    await launchStore().update(launch => ({ ...launch, userId }));
  };

  let changes = launchStore()
    .read()
    .then(({ userId }) => become(userId))
    .catch(onError);
  const stopWatching = watchUserId(backend, userId => {
    changes = changes.then(() => become(userId)).catch(onError);
  });
  return () => {
    stopWatching();
    void changes.then(() => stopPersisting());
  };
};
