// Gradle and Xcode run this before a release build.
import { join } from 'node:path';
import { z } from 'zod/v3';
import { PLATFORMS, ROOT } from './project';
import { settingsProblems } from './settings';

const platform = z.enum(PLATFORMS).parse(process.argv[2]);
const problems = settingsProblems(join(ROOT, 'settings.json'), platform);

if (problems.length > 0) {
  // Xcode lists the lines that start with "error:".
  problems.forEach(problem =>
    console.error(`error: settings.json: ${problem}.`),
  );
  console.error('A release needs these settings. See docs/phone-builds.md.');
  process.exitCode = 1;
}
