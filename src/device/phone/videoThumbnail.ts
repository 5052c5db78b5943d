import { exists } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { isFileUri, toFileUri, toPath } from './fileUri';

const readableAddress = async (uri: string): Promise<string | null> => {
  // On iOS the library takes whatever isn't a web address for a bare path.
  if (Platform.OS === 'ios') {
    return toPath(uri);
  }
  // On Android a video that it can't reach crashes the app instead of rejecting.
  return isFileUri(uri) && (await exists(toPath(uri))) ? uri : null;
};

export const videoThumbnail = async (uri: string): Promise<string | null> => {
  try {
    const url = await readableAddress(uri);
    return url ? toFileUri((await createThumbnail({ url })).path) : null;
  } catch {
    return null;
  }
};
