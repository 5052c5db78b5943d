import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { seedDemo } from './demo/seedDemo';
import { withStack } from './stack/withStack';

// Runs the command in its arguments against a fresh stack that holds the demo.
const [command = '', ...args] = process.argv.slice(2);

void withStack({
  watch: false,
  seed: seedDemo,
  run: async () => {
    const [code] = await once(
      spawn(command, args, { stdio: 'inherit' }),
      'exit',
    );
    return code ?? 1;
  },
});
