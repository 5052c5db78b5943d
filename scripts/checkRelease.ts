// Everything about a release that can be checked without Xcode or the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAppBundle } from './release/appBundle';
import { checkCodegen } from './release/codegen';
import { checkFunctionsBundle } from './release/functionsBundle';

/** Works in an empty folder. Says what it found, or throws what is wrong. */
type Check = (folder: string) => Promise<string>;

const CHECKS: Record<string, Check> = {
  android: folder => checkAppBundle('android', folder),
  ios: folder => checkAppBundle('ios', folder),
  codegen: checkCodegen,
  functions: checkFunctionsBundle,
};

const report = async (name: string, check: Check): Promise<void> => {
  const folder = await mkdtemp(join(tmpdir(), 'baraha-release-'));
  try {
    console.log(`ok      ${name}: ${await check(folder)}`);
  } catch (error) {
    const reason = error instanceof Error ? error.message : error;
    console.error(`FAILED  ${name}: ${reason}`);
    process.exitCode = 1;
  } finally {
    await rm(folder, { recursive: true });
  }
};

for (const [name, check] of Object.entries(CHECKS)) {
  void report(name, check);
}
