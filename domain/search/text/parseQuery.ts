import { CATEGORIES, type Category } from '../../listing/category';
import type { ParsedQuery, Search } from '../search';
import { type Phrase, phrasesOf } from './phrases';
import { readCars } from './readCars';
import { readCategoryName, readChoices } from './readChoices';
import {
  addImplied,
  criteriaOf,
  EVIDENCE,
  type Reading,
  startReading,
  unreadWords,
} from './reading';
import { readNumbers } from './readNumbers';
import { readAreas, readCities } from './readPlaces';
import { readRanges } from './readRanges';
import { tokensOf } from './tokens';

type Reader = (reading: Reading) => void;

/** An earlier reader has first claim on a phrase: `peugeot 2008` is no year. */
const READERS: Record<Category | 'none', readonly Reader[]> = {
  property: [readRanges, readChoices, readCities, readAreas],
  car: [readCars, readRanges, readChoices, readCities],
  // Once the digits are known, a second bare figure can only be a price.
  number: [readChoices, readRanges, readNumbers, readRanges, readCities],
  none: [readRanges, readChoices, readCities],
};

const readAs = (
  phrases: readonly Phrase[],
  category: Category | null,
): Reading => {
  const reading = startReading(phrases, category);
  READERS[category ?? 'none'].forEach(read => read(reading));
  readCategoryName(reading);
  addImplied(reading);
  return reading;
};

const isComplete = (reading: Reading): boolean =>
  unreadWords(reading).length === 0;

/** A hint decides only if nothing is left over: `white`, not `white kitchen`. */
const isConvincing = (reading: Reading): boolean =>
  reading.evidence >= EVIDENCE.clear ||
  (reading.evidence >= EVIDENCE.hint && isComplete(reading));

/** Reads the text as each category, and keeps the one with most evidence. */
const bestReading = (phrases: readonly Phrase[]): Reading | undefined =>
  CATEGORIES.map(category => readAs(phrases, category))
    .sort((a, b) => b.evidence - a.evidence)
    .find(isConvincing);

/** The search that typed text means. Equal meanings give equal values. */
export const parseQuery = (text: string): ParsedQuery => {
  const phrases = phrasesOf(tokensOf(text));
  const reading = bestReading(phrases) ?? readAs(phrases, null);
  return { category: reading.category, ...criteriaOf(reading) };
};

/**
 * The same, for someone who is browsing a category, which gets the benefit of
 * any doubt: among cars `golf` is a Volkswagen, and among numbers `2020` is no year.
 */
export const parseQueryIn = (text: string, current: Category): Search => {
  const phrases = phrasesOf(tokensOf(text));
  const [here, best] = [readAs(phrases, current), bestReading(phrases)];
  const benefit = isComplete(here) ? EVIDENCE.clear : EVIDENCE.none;
  const reading = best && best.evidence > here.evidence + benefit ? best : here;
  return { category: reading.category ?? current, ...criteriaOf(reading) };
};
