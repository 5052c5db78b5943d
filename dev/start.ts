import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import type { ListingContent } from '../domain/listing/listing';
import { SECOND } from '../domain/time';
import { PREVIEW_URL } from './addresses';
import { readAdverts } from './csv';
import { seedDemo } from './demo/seedDemo';
import type { LocalServer } from './stack/localServer';
import { withStack } from './stack/withStack';

const { data } = parseArgs({ options: { data: { type: 'string' } } }).values;

const advertsIn = (folder: string): ListingContent[] => {
  const { adverts, skipped } = readAdverts(folder, Date.now());
  const total = skipped.reduce((sum, { count }) => sum + count, 0);
  console.log(`Loading ${adverts.length} adverts. Skipped ${total}.`);
  skipped.forEach(({ file, reason, count }) =>
    console.log(`  ${count} in ${file}: ${reason}`),
  );
  return adverts;
};

const printCodes = async ({ providers }: LocalServer): Promise<never> => {
  for (let printed = 0; ; await sleep(SECOND)) {
    const letters = providers.mail.letters().reverse();
    letters
      .slice(printed)
      .forEach(({ to, text }) => console.log(`To ${to}: ${text}`));
    printed = letters.length;
  }
};

void withStack({
  watch: true,
  seed: server => seedDemo(server, data ? advertsIn(data) : undefined),
  run: server => {
    console.log(`Baraha is ready at ${PREVIEW_URL}`);
    console.log(
      `Test logins, sent codes and failure switches: ${PREVIEW_URL}/panel`,
    );
    return printCodes(server);
  },
});
