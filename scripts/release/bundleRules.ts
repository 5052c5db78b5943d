import { relative, resolve, sep } from 'node:path';
import { ROOT } from './project';

const MAX_BUNDLE_BYTES = 6_600_000;

export const describeSize = (bytes: number): string =>
  `${bytes.toLocaleString('en')} of ${MAX_BUNDLE_BYTES.toLocaleString('en')} bytes`;

export const refuseOversize = (bytes: number): void => {
  if (bytes > MAX_BUNDLE_BYTES) {
    throw new Error(`the minified JS is too large: ${describeSize(bytes)}`);
  }
};

/** Takes a bundle's sources, absolute or relative to the repository. */
export const refuseDevSources = (sources: string[]): void => {
  const leaked = sources
    .map(source => relative(ROOT, resolve(ROOT, source)))
    .filter(source => source.startsWith(`dev${sep}`));
  if (leaked.length > 0) {
    throw new Error(`the bundle holds ${leaked.join(', ')}`);
  }
};
