import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { HOST, PORTS } from '../addresses';

const PROGRAMS = { java: 'Java 17 or later', firebase: 'The Firebase CLI' };

const isFree = async (port: number): Promise<boolean> => {
  const probe = net.createServer().listen(port, HOST);
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch {
    return false;
  }
};

export const checkPrerequisites = async (): Promise<void> => {
  for (const [program, name] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`${name} is needed, but \`${program}\` is not on PATH.`);
    }
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isFree(port))) {
      throw new Error(
        `Port ${port} (${name}) is busy. Stop what is using it, such as another \`npm run dev\`.`,
      );
    }
  }
};

export const chromiumOptions = (): {
  executablePath: string;
  args: string[];
} => {
  const executablePath = [
    process.env.CHROMIUM_PATH ?? 'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is needed: put `chromium` on PATH, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  };
};
