import { readdir } from 'node:fs/promises';
import { reactNative } from './project';

export const checkCodegen = async (folder: string): Promise<string> => {
  await reactNative('codegen', { platform: 'all', outputPath: folder });

  const written = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  });
  return `wrote ${written.filter(entry => entry.isFile()).length} files`;
};
