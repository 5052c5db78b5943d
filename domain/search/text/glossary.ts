import { nameOf, spellingsOf } from '../../catalog/row';
import { lazy } from '../../catalog/tables';
import { unique } from '../../collections';
import type { Bilingual } from '../../locale';
import { foldedWords, stem, titleWords } from './fold';
import { GLOSSARY_ROWS } from './glossaryRows';
import { CHOICE_WORDS } from './vocabulary';

// Titles and searches share one term for each thing that the glossary knows,
// so that `باترول بلاتينيوم` finds what `patrol platinum` finds.

interface Term {
  id: string;
  name: Bilingual;
}

const PHRASE_LENGTHS = [3, 2];
const AND_OR_WITH = /^(?:و?ب|و)(?=...)/;

/** No phrase runs across one of these: `minor accident, free insurance`. */
export const CLAUSE_BREAK = /[,،;|•/]| - /;

const stemsOf = (text: string): string[] => foldedWords(text).map(stem);

const keyOf = (text: string): string => stemsOf(text).join('');

const terms = lazy((): ReadonlyMap<string, Term> => {
  // A colour is a word where it isn't the car's own: `red interior`.
  const rows = [...Object.values(CHOICE_WORDS.colour ?? {}), ...GLOSSARY_ROWS];
  return new Map(
    rows.flatMap(row => {
      const name = nameOf(row);
      const term = { id: keyOf(name.en), name };
      return spellingsOf(row).map(({ text }) => [keyOf(text), term]);
    }),
  );
});

const lookUp = ([first = '', ...rest]: readonly string[]): Term | undefined =>
  terms().get(first + rest.join('')) ??
  terms().get(first.replace(AND_OR_WITH, '') + rest.join(''));

/** The term for a stem, which is the stem itself if the glossary lacks it. */
export const termOf = (stemmed: string): string =>
  lookUp([stemmed])?.id ?? stemmed;

/** Undefined for a word that the glossary lacks. */
export const termName = (stemmed: string): Bilingual | undefined =>
  lookUp([stemmed])?.name;

/** The terms of several words that end before `end`, the longest first. */
const phrasesBefore = (
  stems: readonly string[],
  end: number,
): { id: string; length: number }[] =>
  PHRASE_LENGTHS.filter(length => length <= end).flatMap(length => {
    const term = lookUp(stems.slice(end - length, end));
    return term ? { id: term.id, length } : [];
  });

/** Every term by which a title is found. A phrase's own words still find it. */
export const titleTerms = (title: string): string[] => {
  const phrases = title
    .split(CLAUSE_BREAK)
    .map(stemsOf)
    .flatMap(stems => stems.flatMap((_, at) => phrasesBefore(stems, at + 1)));
  return unique([
    ...titleWords(title).map(termOf),
    ...phrases.map(({ id }) => id),
  ]);
};

/** What a title must hold for one of a search's tokens. */
export const tokenTerms = (token: string): string[] =>
  (terms().has(token) ? [token] : titleWords(token)).map(termOf);

/**
 * A search's tokens with each phrase as one, so that no filter takes a part of it.
 * It goes from the end, or `من المالك أول ساكن` would name a first owner.
 */
export const withPhrasesJoined = (tokens: readonly string[]): string[] => {
  const stems = tokens.map(stem);
  const joined: string[] = [];
  for (let end = tokens.length; end > 0;) {
    const [phrase] = phrasesBefore(stems, end);
    joined.unshift(phrase?.id ?? tokens[end - 1] ?? '');
    end -= phrase?.length ?? 1;
  }
  return joined;
};
