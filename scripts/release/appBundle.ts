import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describeSize, refuseDevSources, refuseOversize } from './bundleRules';
import { installed, reactNative, run, type Platform } from './project';

const HERMESC_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = installed(
  `hermes-compiler/hermesc/${HERMESC_BUILDS[process.platform] ?? 'linux64-bin'}/hermesc`,
);

export const checkAppBundle = async (
  platform: Platform,
  folder: string,
): Promise<string> => {
  const bundle = join(folder, 'index.js');
  const sourceMap = `${bundle}.map`;
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': sourceMap,
  });

  refuseDevSources(JSON.parse(await readFile(sourceMap, 'utf8')).sources);
  const { size } = await stat(bundle);
  refuseOversize(size);

  // Optimising takes six times as long, and accepts the same syntax.
  await run(HERMESC, [
    '-emit-binary',
    '-w',
    '-O0',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  return `${describeSize(size)}, compiled by Hermes`;
};
