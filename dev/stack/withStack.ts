import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../domain/time';
import { JOBS } from '../../functions/src/jobs';
import { bundle, functionsBundle, previewBundle } from './bundles';
import { startEmulators } from './emulators';
import { type LocalServer, localServer } from './localServer';
import { RUN } from './paths';
import { checkPrerequisites } from './prerequisites';
import { startWebServer } from './webServer';

interface StackPlan {
  /** Rebuild at each change, with React's warnings on. Otherwise build once, minified. */
  watch: boolean;
  /** Runs before the preview is served. */
  seed?(server: LocalServer): Promise<void>;
  /** Gives the exit code. */
  run(server: LocalServer): Promise<number>;
}

/** The emulator fires no schedules, so the same jobs run here on a timer. */
const runJobs = async (server: LocalServer): Promise<never> => {
  for (;;) {
    await sleep(5 * SECOND);
    for (const [name, { run }] of Object.entries(JOBS)) {
      await run(server).catch(error =>
        console.error(`The job ${name} failed:`, error),
      );
    }
  }
};

/** Starts the emulators and the preview, runs a plan, stops them and exits. */
export const withStack = async ({
  watch,
  seed,
  run,
}: StackPlan): Promise<void> => {
  const stops: (() => Promise<void>)[] = [];
  const interrupted = new Promise<number>(resolve =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
      process.on(signal, () => resolve(130)),
    ),
  );

  const main = async (): Promise<number> => {
    await checkPrerequisites();
    fs.rmSync(RUN, { recursive: true, force: true });
    stops.push(await bundle(functionsBundle(), watch));
    const emulators = startEmulators();
    stops.push(emulators.stop);
    const server = localServer();
    const [stopBundling] = await Promise.all([
      bundle(previewBundle(!watch), watch),
      emulators.ready.then(() => seed?.(server)),
    ]);
    stops.push(stopBundling, await startWebServer(server));
    return Promise.race([run(server), runJobs(server)]);
  };

  const code = await Promise.race([interrupted, main()]).catch(
    (error: Error) => {
      console.error(error.message);
      return 1;
    },
  );
  await Promise.all(stops.map(stop => stop()));
  process.exit(code);
};
