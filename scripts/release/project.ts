import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT = resolve(__dirname, '../..');

export const installed = (path: string): string =>
  join(ROOT, 'node_modules', path);

export const run = promisify(execFile);

/** Babel makes many short-lived objects, which a larger nursery collects cheaply. */
const LARGE_NURSERY = '--max-semi-space-size=128';

export const reactNative = async (
  command: string,
  options: Record<string, string>,
): Promise<void> => {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  await run(
    process.execPath,
    [LARGE_NURSERY, installed('react-native/cli.js'), command, ...flags],
    { cwd: ROOT },
  );
};
