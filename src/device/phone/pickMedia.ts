import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { MEDIA_LIMITS, type MediaType } from '../../../domain/media/media';
import type { DeviceRefusal, LocalFile, PickRequest } from '../device';
import { requestCameraAccess } from './cameraAccess';

const ENCODING: Record<MediaType, OptionsCommon> = {
  image: {
    mediaType: 'photo',
    maxWidth: MEDIA_LIMITS.photoPixels,
    maxHeight: MEDIA_LIMITS.photoPixels,
    // Below 1 even a small photo is re-encoded, which keeps no EXIF but its orientation.
    quality: 0.8,
  },
  video: {
    mediaType: 'video',
    // An iPhone's own format doesn't play on every Android phone.
    assetRepresentationMode: 'compatible',
    formatAsMp4: true,
  },
};

const launch = async ({
  source,
  type,
  limit,
}: PickRequest): Promise<ImagePickerResponse> => {
  if (source === 'library') {
    return launchImageLibrary({ ...ENCODING[type], selectionLimit: limit });
  }
  if (!(await requestCameraAccess())) {
    return { errorCode: 'permission' };
  }
  return launchCamera({
    ...ENCODING[type],
    cameraType: source === 'frontCamera' ? 'front' : 'back',
    durationLimit: MEDIA_LIMITS.videoSeconds,
  });
};

/** Android hands back the original when it can't decode it, and iOS every GIF. */
const wasReencoded = ({ width = 0, height = 0, type }: Asset): boolean =>
  [width, height].every(side => side > 0 && side <= MEDIA_LIMITS.photoPixels) &&
  !(Platform.OS === 'ios' && type === 'image/gif');

const toLocalFile = (asset: Asset, type: MediaType): LocalFile | null => {
  const { uri } = asset;
  if (!uri) {
    return null;
  }
  if (type === 'video') {
    const mimeType = asset.type ?? 'video/mp4';
    // iOS reports fractions, which could put a full-length recording over the limit.
    const durationSec = Math.round(asset.duration ?? 0);
    return { uri, type, mimeType, durationSec };
  }
  // All but PNG is written as JPEG, yet reported as "image/jpg" or as its old type.
  const mimeType = asset.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return wasReencoded(asset) ? { uri, type, mimeType } : null;
};

export const pickMedia = async (
  request: PickRequest,
): Promise<LocalFile[] | DeviceRefusal> => {
  // The picker takes a limit of 0 to mean any number.
  if (request.limit < 1) {
    return [];
  }
  const { didCancel, errorCode, assets = [] } = await launch(request);
  if (didCancel) {
    return [];
  }
  if (errorCode === 'permission') {
    return 'denied';
  }
  const files = assets.flatMap(asset => toLocalFile(asset, request.type) ?? []);
  // Older Android phones fall back to a file chooser that ignores the limit.
  return files.length > 0 ? files.slice(0, request.limit) : 'unavailable';
};
