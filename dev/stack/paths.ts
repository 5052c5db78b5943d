import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** Everything that the stack generates. It is emptied at each start. */
export const RUN = path.join(ROOT, 'dev/.run');

export const PROVIDERS_FOLDER = path.join(RUN, 'providers');
export const PREVIEW_FOLDER = path.join(RUN, 'preview');
export const EMULATOR_LOG = path.join(RUN, 'emulators.log');
