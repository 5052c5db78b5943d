import { lazy } from '../../catalog/tables';
import { foldedWords, stem } from './fold';

/** Ordinary words that are one slip from a name: charged, Charger. */
const LOOK_ALIKES = 'charge';

const stems = lazy(() => new Set(foldedWords(LOOK_ALIKES).map(stem)));

export const isLookAlike = (words: readonly string[]): boolean =>
  stems().has(stem(words.join('')));
