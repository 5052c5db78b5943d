import type { Auth } from 'firebase/auth';
import type {
  MediaStore,
  StoredFile,
  Upload,
} from '../../src/device/providers';
import { PREVIEW_URL } from '../addresses';

type OnProgress = (fraction: number) => void;

/** Uploads to the dev server, where the functions and other users can find the file. */
export const localMediaStore = (
  auth: Auth,
  shouldFail: () => boolean = () => false,
): MediaStore => {
  const unfinished = new Map<string, [Upload, OnProgress]>();
  const authorization = async (): Promise<string> =>
    (await auth.currentUser?.getIdToken()) ?? '';

  const upload = async (
    file: Upload,
    onProgress: OnProgress,
  ): Promise<StoredFile> => {
    unfinished.set(file.id, [file, onProgress]);
    onProgress(0);
    const body = await (await fetch(file.uri)).blob();
    onProgress(0.5);
    if (shouldFail()) {
      throw new Error('The upload was made to fail');
    }
    const { id, type, confidential, durationSec = '' } = file;
    const response = await fetch(
      `${PREVIEW_URL}/media/${id}?type=${type}&confidential=${confidential}&durationSec=${durationSec}`,
      {
        method: 'PUT',
        headers: {
          authorization: await authorization(),
          'content-type': file.mimeType,
        },
        body,
      },
    );
    if (!response.ok) {
      throw new Error(`The upload got ${response.status}`);
    }
    onProgress(1);
    unfinished.delete(id);
    return response.json();
  };

  return {
    upload,
    retry: async id => {
      const attempt = unfinished.get(id);
      if (!attempt) {
        throw new Error(`No failed upload ${id}`);
      }
      return upload(...attempt);
    },
    remove: async id => {
      unfinished.delete(id);
      await fetch(`${PREVIEW_URL}/media/${id}`, {
        method: 'DELETE',
        headers: { authorization: await authorization() },
      });
    },
  };
};
