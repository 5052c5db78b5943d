import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { createServer } from '../functions/src/core/server';
import { releaseProviders } from '../functions/src/providers/release';
import { COMMANDS } from './operator/commands';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { project: { type: 'string' } },
});
const [name = '', ...words] = positionals;

const main = async (): Promise<string> => {
  const command = COMMANDS[name];
  if (!command || !values.project) {
    throw new Error(
      `Usage: npm run operator -- --project ID ${Object.keys(COMMANDS).join('|')} [argument]`,
    );
  }
  const providers = releaseProviders({
    smtpUrl: process.env.SMTP_URL,
    mailFrom: process.env.MAIL_FROM,
  });
  return command(
    createServer(
      initializeApp({ projectId: values.project }),
      providers,
      Date.now,
    ),
    words.join(' '),
  );
};

main().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
