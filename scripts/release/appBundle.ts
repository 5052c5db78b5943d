import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { transform } from 'esbuild';
import { describeSize, refuseDevSources, refuseOversize } from './bundleRules';
import {
  installed,
  PLATFORMS,
  reactNative,
  run,
  type Platform,
} from './project';

const HERMESC_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = installed(
  `hermes-compiler/hermesc/${HERMESC_BUILDS[process.platform] ?? 'linux64-bin'}/hermesc`,
);

/** The platforms are bundled side by side, and each worker warms Babel up anew. */
const WORKERS = Math.ceil(availableParallelism() / PLATFORMS.length);

/** Metro's own minifier would take minutes for what esbuild does in a second. */
const minifiedSize = async (bundle: string): Promise<number> => {
  const { code } = await transform(await readFile(bundle), {
    minify: true,
    charset: 'utf8',
    legalComments: 'none',
  });
  return Buffer.byteLength(code);
};

export const checkAppBundle = async (
  platform: Platform,
  folder: string,
): Promise<string> => {
  const bundle = join(folder, 'index.js');
  const sourceMap = `${bundle}.map`;
  await reactNative('bundle', {
    platform,
    dev: 'false',
    // As in Gradle and Xcode, which hand Hermes the bundle unminified.
    minify: 'false',
    'max-workers': String(WORKERS),
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': sourceMap,
  });

  refuseDevSources(JSON.parse(await readFile(sourceMap, 'utf8')).sources);
  const size = await minifiedSize(bundle);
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
