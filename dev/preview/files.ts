import type { FileShelf } from '../../src/device/device';

const shelf = (): Promise<Cache> => window.caches.open('draft-files');

/** The browser's Cache Storage outlasts a reload, as the phone's folder does a restart. */
export const browserFiles: FileShelf = {
  keep: async (id, { uri }) =>
    (await shelf()).put(
      `/${id}`,
      new Response(await (await fetch(uri)).blob()),
    ),
  locate: async id => {
    const kept = await (await shelf()).match(`/${id}`);
    return kept ? URL.createObjectURL(await kept.blob()) : null;
  },
  discard: async id => {
    await (await shelf()).delete(`/${id}`);
  },
};
