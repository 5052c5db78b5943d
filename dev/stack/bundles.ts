import fs from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import * as esbuild from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { PREVIEW_FOLDER, ROOT, RUN } from './paths';

const ANIMATION_LIBRARIES =
  /node_modules.(react-native-(reanimated|worklets|gesture-handler)|@gorhom|@likashefqet).*\.[jt]sx?$/;
const WORKLET_HINT =
  /worklet|useAnimated|useDerivedValue|Gesture\.|with(Timing|Spring|Decay)/;

/** Reanimated learns what an animated style depends on from this Babel plugin. */
const worklets = (): esbuild.Plugin => {
  const done = new Map<string, esbuild.OnLoadResult | undefined>();
  const transform = async (
    filename: string,
  ): Promise<esbuild.OnLoadResult | undefined> => {
    const source = fs.readFileSync(filename, 'utf8');
    if (!WORKLET_HINT.test(source)) {
      return undefined;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      envName: 'production',
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: [
        [
          'react-native-worklets/plugin',
          { omitNativeOnlyData: true, disableSourceMaps: true },
        ],
      ],
    });
    return { contents: result?.code ?? source, loader: 'tsx' };
  };
  return {
    name: 'worklets',
    setup: build =>
      build.onLoad({ filter: ANIMATION_LIBRARIES }, async file => {
        if (!done.has(file.path)) {
          done.set(file.path, await transform(file.path));
        }
        return done.get(file.path);
      }),
  };
};

/** Its prebuilt files hold worklets in an older format, so take the entry that phones do. */
const carouselSource: esbuild.Plugin = {
  name: 'carousel-source',
  setup: build =>
    build.onResolve(
      { filter: /^react-native-reanimated-carousel$/ },
      library => {
        const manifest = require.resolve(`${library.path}/package.json`);
        return {
          path: path.resolve(manifest, '..', require(manifest)['react-native']),
        };
      },
    ),
};

export const previewBundle = (minify: boolean): esbuild.BuildOptions => ({
  entryPoints: {
    app: 'dev/preview/main.tsx',
    panel: 'dev/preview/panel/main.tsx',
  },
  outdir: PREVIEW_FOLDER,
  minify,
  sourcemap: true,
  jsx: 'automatic',
  alias: { 'react-native': 'react-native-web' },
  // Libraries ship their own browser files under these names. The app has none.
  resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  loader: { '.js': 'jsx', '.png': 'dataurl' },
  define: {
    __DEV__: String(!minify),
    global: 'globalThis',
    'process.env.NODE_ENV': minify ? '"production"' : '"development"',
  },
  banner: { js: 'var process = { env: {} };' },
  plugins: [carouselSource, worklets()],
});

export const functionsBundle = (): esbuild.BuildOptions => {
  const folder = path.join(RUN, 'functions');
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(
    path.join(folder, 'package.json'),
    JSON.stringify({ ...functionsPackage, main: 'index.js' }),
  );
  return {
    entryPoints: ['dev/functions.ts'],
    outfile: path.join(folder, 'index.js'),
    platform: 'node',
    external: Object.keys(functionsPackage.dependencies),
  };
};

/** Builds once and, with `watch`, again at each change. The result stops it. */
export const bundle = async (
  options: esbuild.BuildOptions,
  watch: boolean,
): Promise<() => Promise<void>> => {
  const context = await esbuild.context({
    absWorkingDir: ROOT,
    bundle: true,
    logLevel: 'error',
    ...options,
  });
  await context.rebuild();
  if (watch) {
    await context.watch();
  }
  return () => context.dispose();
};
