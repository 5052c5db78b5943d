import { MEDIA_LIMITS } from '../../domain/media/media';
import type {
  DeviceRefusal,
  LocalFile,
  PickRequest,
} from '../../src/device/device';

/** Drawing to a canvas leaves all metadata behind, GPS included. */
const jpegOf = async (image: ImageBitmapSource): Promise<string> => {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(
    1,
    MEDIA_LIMITS.photoPixels / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }),
  );
};

const loadVideo = (src: string): Promise<HTMLVideoElement> =>
  new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), {
      src,
      muted: true,
      currentTime: 0.1,
    });
    video.onseeked = () => resolve(video);
    video.onerror = reject;
  });

export const stillFrom = (uri: string): Promise<string | null> =>
  loadVideo(uri)
    .then(jpegOf)
    .catch(() => null);

const asPhoto = async (file: File): Promise<LocalFile> => ({
  uri: await jpegOf(file),
  type: 'image',
  mimeType: 'image/jpeg',
});

const asVideo = async (file: File): Promise<LocalFile> => {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    type: 'video',
    mimeType: file.type,
    durationSec: Math.round((await loadVideo(uri)).duration),
  };
};

export const pickFiles = async ({
  type,
  limit,
}: PickRequest): Promise<LocalFile[] | DeviceRefusal> => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: `${type}/*`,
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(
    [...(input.files ?? [])].map(type === 'video' ? asVideo : asPhoto),
  ).catch(() => 'unavailable');
};
