import { copyFile, mkdir, readFile, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { refuseDevSources } from './bundleRules';
import { installed, ROOT, run } from './project';

const FUNCTIONS = join(ROOT, 'functions');

const keysIn = async (file: string, field: string): Promise<string[]> =>
  Object.keys(JSON.parse(await readFile(join(FUNCTIONS, file), 'utf8'))[field]);

/** Lays out what a deploy has: the bundle, and only the packages that it declares. */
const stage = async (folder: string): Promise<void> => {
  await copyFile(join(FUNCTIONS, 'lib/index.js'), join(folder, 'index.js'));
  for (const name of await keysIn('package.json', 'dependencies')) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(installed(name), link, 'junction');
  }
};

export const checkFunctionsBundle = async (folder: string): Promise<string> => {
  await run('npm', ['run', 'build:functions'], { cwd: ROOT });
  refuseDevSources(await keysIn('lib/meta.json', 'inputs'));

  await stage(folder);
  const { stdout } = await run(
    process.execPath,
    ['--print', 'Object.keys(require("./index.js")).length'],
    {
      cwd: folder,
      env: {
        GCLOUD_PROJECT: 'demo-release-check',
        // Or Google's libraries would probe the cloud metadata address.
        METADATA_SERVER_DETECTION: 'none',
      },
    },
  );
  const count = Number(stdout.trim().split('\n').at(-1));
  if (!count) {
    throw new Error('the bundle exports no function');
  }
  return `loads alone, with ${count} exports`;
};
