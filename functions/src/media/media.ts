import { ensure } from '../../../domain/calls/errors';
import { QUERIES } from '../../../domain/data/queries';
import type { MediaItem } from '../../../domain/media/media';
import { DAY } from '../../../domain/time';
import { forEach } from '../core/forEach';
import { provider, type Server, transact, type Work } from '../core/server';

/** How long a file that nothing has used yet is kept for its draft. */
const UNUSED_DAYS = 30;

interface Claim {
  ownerId: string;
  ids: string[];
  confidential: boolean;
}

/** Looks up files that the store issued to this user, and starts keeping track of them. */
export const claimMedia = async (
  server: Server,
  { ownerId, ids, confidential }: Claim,
): Promise<MediaItem[]> => {
  const claimOne = async (id: string): Promise<MediaItem | null> => {
    const file = await provider(server, 'media').claim(id, ownerId);
    if (!file) {
      return null;
    }
    await transact(server, async work => {
      if (!(await work.find('media', id))) {
        const discardAt = work.now() + UNUSED_DAYS * DAY;
        const url = file.confidential ? '' : file.item.url;
        work.tx.create(work.doc('media', id), {
          ...file.item,
          url,
          ownerId,
          listingId: null,
          order: 0,
          published: false,
          discardAt,
        });
      }
    });
    return file.confidential === confidential ? file.item : null;
  };

  const items = await Promise.all(ids.map(claimOne));
  const mediaIds = ids.filter((_, index) => !items[index]);
  ensure(mediaIds.length === 0, 'media-missing', { mediaIds });
  return items.filter(item => item !== null);
};

/** A file serves one listing or check, and not once the sweep may have taken it. */
export const ensureUnused = async (
  work: Work,
  ids: string[],
): Promise<void> => {
  const records = await Promise.all(ids.map(id => work.find('media', id)));
  const mediaIds = ids.filter(
    (_, index) => (records[index]?.discardAt ?? 0) <= work.now(),
  );
  ensure(mediaIds.length === 0, 'media-missing', { mediaIds });
};

export const sweepMedia = async (server: Server): Promise<void> => {
  const vault = server.providers.media;
  if (!vault) {
    return;
  }
  await forEach(server, QUERIES.dueMedia(server.now()), async ({ id }) => {
    await vault.remove(id);
    await server.doc('media', id).delete();
  });
  await vault.removeUnclaimed(server.now() - UNUSED_DAYS * DAY);
};
