import type { Millis } from '../time';

export const MEDIA_LIMITS = {
  photos: 20,
  videos: 2,
  videoSeconds: 120,
  photoPixels: 2048,
} as const;

export type MediaType = 'image' | 'video';

/** A file as the media store describes it. */
export interface MediaItem {
  id: string;
  type: MediaType;
  url: string;
  durationSec?: number;
}

/** The `media` document that ties a stored file to its listing. */
export interface MediaRecord extends MediaItem {
  ownerId: string;
  /** Null until a listing uses it, and always for an ID image. */
  listingId: string | null;
  order: number;
  /** Whether a moderator has approved it for a listing that anyone can open. */
  published: boolean;
  /** When the file is deleted; null while something refers to it. */
  discardAt: Millis | null;
}
