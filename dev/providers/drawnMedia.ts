import type { MediaItem } from '../../domain/media/media';
import { digest } from '../../functions/src/core/digest';
import { PREVIEW_URL } from '../addresses';

const FILMS = ['drive', 'tour'];

/** The demo's pictures are drawn on demand, so an id says all that there is to know. */
export const findDrawnItem = (id: string): MediaItem | null => {
  const name = /^d[0-9a-f]{6}--(.+)$/.exec(id)?.[1];
  if (!name) {
    return null;
  }
  return FILMS.includes(name)
    ? {
        id,
        type: 'video',
        url: `${PREVIEW_URL}/pictures/${name}.webm`,
        durationSec: 5,
      }
    : { id, type: 'image', url: `${PREVIEW_URL}/pictures/${name}.jpg` };
};

export const drawnItem = (listingId: string, name: string): MediaItem =>
  findDrawnItem(`d${digest(listingId).slice(0, 6)}--${name}`) as MediaItem;
