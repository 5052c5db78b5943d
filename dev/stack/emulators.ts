import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { PROJECT_ID } from '../addresses';
import { LOOPBACK_ONLY } from './environment';
import { EMULATOR_LOG, ROOT, RUN } from './paths';

/** A private settings folder, so that the CLI sends no usage data and fetches no news. */
const quietCliHome = (): string => {
  const home = path.join(RUN, 'cli');
  fs.mkdirSync(path.join(home, 'configstore'), { recursive: true });
  fs.writeFileSync(
    path.join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return home;
};

/**
 * Left alone, Java's heap grows to a quarter of the machine's memory, and a burst of
 * triggers starts a process of 115 MB for each.
 */
const FRUGAL = {
  JAVA_TOOL_OPTIONS: '-Xmx2g',
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

export const startEmulators = (): {
  ready: Promise<void>;
  stop(): Promise<void>;
} => {
  // The CLI refuses a rules file outside the folder of its firebase.json.
  fs.copyFileSync(
    path.join(ROOT, 'firestore.rules'),
    path.join(RUN, 'firestore.rules'),
  );
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    {
      cwd: path.join(ROOT, 'dev'),
      env: {
        ...FRUGAL,
        ...process.env,
        ...LOOPBACK_ONLY,
        XDG_CONFIG_HOME: quietCliHome(),
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Out of Ctrl-C's reach: on a second signal the CLI quits and leaves Java running.
      detached: true,
    },
  );
  const log = fs.createWriteStream(EMULATOR_LOG);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });
  const exited = once(cli, 'exit');

  return {
    ready: new Promise((resolve, reject) => {
      const fail = (): void =>
        reject(
          new Error(
            `The emulators did not start. See ${path.relative(ROOT, EMULATOR_LOG)}.`,
          ),
        );
      exited.then(fail, fail);
      readline.createInterface(cli.stdout).on('line', line => {
        if (line.includes('Failed to load function definition')) {
          fail();
        } else if (line.includes('All emulators ready')) {
          resolve();
        }
      });
    }),
    stop: async () => {
      cli.kill('SIGINT');
      await exited;
    },
  };
};
