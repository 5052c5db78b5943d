import type { FileShelf } from '../../src/device/device';
import type { MediaStore, StoredFile } from '../../src/device/providers';

/**
 * Writes each upload into the app's document folder and answers with its file URL.
 * It also goes to the dev server, since the functions accept only files they can find.
 */
export const documentFolderStore = (
  shared: MediaStore,
  files: FileShelf,
): MediaStore => {
  const copyOf = (id: string): string => `stored-${id}`;
  const onPhone = async ({ id, url }: StoredFile): Promise<StoredFile> => ({
    id,
    url: (await files.locate(copyOf(id))) ?? url,
  });
  return {
    upload: async (file, onProgress) => {
      if (!file.confidential) {
        await files.keep(copyOf(file.id), file);
      }
      return onPhone(await shared.upload(file, onProgress));
    },
    retry: id => shared.retry(id).then(onPhone),
    remove: async id => {
      await Promise.all([files.discard(copyOf(id)), shared.remove(id)]);
    },
  };
};
