import { lazy } from '../../catalog/tables';
import { foldedWords, stem } from './fold';
import { termName } from './glossary';

/** Ordinary words that are one slip from a name: charged, Charger. */
const LOOK_ALIKES = `
  accept alarm alpina blaze booster captive capture care cater center challenge
  charge charged charter cherry cooker cooler copier copper exceed explore
  fortune geometric glass golfer grain hammer lance maria marine maxim meadow
  mode motel optimal pacific range scarlet serene shortage singer spring sprint
  starry string tribute
  بارتيشن الشرقية
`;

const stems = lazy(() => new Set(foldedWords(LOOK_ALIKES).map(stem)));

export const isLookAlike = (words: readonly string[]): boolean => {
  const stemmed = stem(words.join(''));
  return stems().has(stemmed) || termName(stemmed) !== undefined;
};
