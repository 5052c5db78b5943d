import path from 'node:path';
import { buildFunctions } from '../functions/src/core/buildFunctions';
import { REGION } from './addresses';
import { localProviders } from './providers';

// This runs bundled, from a folder beside the stand-ins' own.
const folder = path.resolve(__dirname, '../providers');

module.exports = buildFunctions({
  providers: () => localProviders(folder),
  now: Date.now,
  options: { region: REGION },
});
