import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ensure, Refusal } from '../../../domain/calls/errors';
import { mediaProblem } from '../../../domain/listing/checkListing';
import type { Draft, DraftMedia } from '../../../domain/listing/draft';
import { MEDIA_LIMITS, type MediaType } from '../../../domain/media/media';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import type { PickRequest } from '../../device/device';
import type { StoredFile } from '../../device/providers';
import { newId } from '../../utils/newId';
import { useOnline } from '../data/useOnline';
import { usePicker } from './usePicker';

const AT_ONCE = 3;

/** The share sent so far, or that it failed. */
export type UploadProgress = number | 'failed';

export interface Uploads {
  progress: Partial<Record<string, UploadProgress>>;
  roomFor(type: MediaType): number;
  add(type: MediaType, source: PickRequest['source']): Promise<void>;
  retry(id: string): void;
  remove(item: DraftMedia): void;
  moveUp(id: string): void;
}

/** Uploads whatever in the draft has no address yet, also after a restart. */
export const useUploads = (
  { media, drawnCover }: Draft,
  setMedia: (change: (media: DraftMedia[]) => DraftMedia[]) => void,
): Uploads => {
  const { files, mediaStore } = useEnvironment().device;
  const { toast, toastError } = useFeedback();
  const { problemText } = useWording();
  const online = useOnline();
  const pick = usePicker();
  const [progress, setProgress] = useState<Uploads['progress']>({});
  const retriable = useRef(new Set<string>());
  const report = (id: string, value?: UploadProgress): void =>
    setProgress(all => ({ ...all, [id]: value }));

  const send = async ({
    id,
    type,
    durationSec,
    mimeType = '',
  }: DraftMedia): Promise<StoredFile> => {
    const uri = await files.locate(id);
    ensure(mediaStore && uri, 'media-missing');
    const tried = retriable.current.has(id);
    retriable.current.add(id);
    const stored = await (tried
      ? mediaStore.retry(id)
      : mediaStore.upload(
          { id, uri, type, durationSec, mimeType, confidential: false },
          share => report(id, share),
        ));
    retriable.current.delete(id);
    return stored;
  };

  const start = useEffectEvent(async (item: DraftMedia) => {
    report(item.id, 0);
    try {
      const { url } = await send(item);
      setMedia(all =>
        all.map(other => (other.id === item.id ? { ...other, url } : other)),
      );
      report(item.id);
    } catch {
      report(item.id, 'failed');
    }
  });

  const running = Object.values(progress).filter(
    value => typeof value === 'number',
  ).length;
  const next =
    online && running < AT_ONCE
      ? media.find(({ id, url }) => !url && progress[id] === undefined)
      : undefined;
  useEffect(() => {
    if (next) {
      void start(next);
    }
  }, [next]);

  const roomFor = (type: MediaType): number =>
    (type === 'video'
      ? MEDIA_LIMITS.videos
      : MEDIA_LIMITS.photos - Number(drawnCover)) -
    media.filter(item => item.type === type).length;

  return {
    progress,
    roomFor,
    add: async (type, source) => {
      const accepted = [...media];
      for (const file of await pick({ type, source, limit: roomFor(type) })) {
        const item: DraftMedia = {
          id: newId(),
          type,
          url: null,
          mimeType: file.mimeType,
          durationSec: file.durationSec,
        };
        const problem = mediaProblem([...accepted, item], drawnCover);
        if (problem && problem.code !== 'photo-required') {
          toast(problemText(problem) ?? '');
          continue;
        }
        try {
          await files.keep(item.id, file);
          accepted.push(item);
          setMedia(all => [...all, item]);
        } catch {
          toastError(new Refusal('storage-failed'));
        }
      }
    },
    retry: id => report(id),
    remove: ({ id, mimeType }) => {
      setMedia(all => all.filter(item => item.id !== id));
      if (mimeType) {
        // The server sweeps up whatever this fails to delete.
        void Promise.allSettled([files.discard(id), mediaStore?.remove(id)]);
      }
    },
    moveUp: id =>
      setMedia(all => {
        const index = all.findIndex(item => item.id === id);
        return index < 1
          ? all
          : [
              ...all.slice(0, index - 1),
              ...all.slice(index - 1, index + 1).reverse(),
              ...all.slice(index + 1),
            ];
      }),
  };
};
