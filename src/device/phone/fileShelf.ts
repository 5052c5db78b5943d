import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileShelf } from '../device';
import { toFileUri, toPath } from './fileUri';

const FOLDER = `${DocumentDirectoryPath}/shelf`;

/** iOS tells a video's format by its extension, and plays none without one. */
const extensionOf = (path: string): string => /\.\w+$/.exec(path)?.[0] ?? '';

const findCopy = async (id: string): Promise<string | null> => {
  const names = (await exists(FOLDER)) ? await readdir(FOLDER) : [];
  const found = names.find(name => name === id + extensionOf(name));
  return found ? `${FOLDER}/${found}` : null;
};

export const fileShelf: FileShelf = {
  keep: async (id, file) => {
    const source = toPath(file.uri);
    const copy = `${FOLDER}/${id}${extensionOf(source)}`;
    if (source === copy) {
      return;
    }
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    // iOS refuses to copy over a file.
    await fileShelf.discard(id);
    await copyFile(source, copy);
  },

  locate: async id => {
    const copy = await findCopy(id);
    return copy ? toFileUri(copy) : null;
  },

  discard: async id => {
    const copy = await findCopy(id);
    if (copy) {
      await unlink(copy);
    }
  },
};
