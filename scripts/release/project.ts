import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT = resolve(__dirname, '../..');

export const installed = (path: string): string =>
  join(ROOT, 'node_modules', path);

export const run = promisify(execFile);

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
    [installed('react-native/cli.js'), command, ...flags],
    { cwd: ROOT },
  );
};
