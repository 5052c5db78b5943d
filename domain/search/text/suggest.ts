import { lazy } from '../../catalog/tables';
import { unique } from '../../collections';
import { CATEGORIES, type Category } from '../../listing/category';
import type { Locale } from '../../locale';
import {
  type Candidate,
  candidatesFrom,
  type Source,
  type Typing,
} from './candidates';
import { EXAMPLES } from './examples';
import { foldedWords, isArabic } from './fold';
import { meaningsOf } from './meanings';
import { parseQuery } from './parseQuery';
import { isCue } from './phrases';

export interface Suggestion {
  text: string;
  category: Category;
}

const MOST_SUGGESTIONS = 8;
const LONGEST_UNFINISHED = 4;

// Each candidate is parsed before it is offered, so these bound a keystroke's cost.
const MOST_CANDIDATES = 12;
const LONGEST_TEXT = 80;

const SOURCES: Record<Category, readonly Source[]> = {
  property: ['vocabulary', 'emirate', 'area', 'city'],
  car: ['make', 'model', 'vocabulary', 'emirate'],
  number: ['emirate', 'vocabulary'],
};

const typingAt = (
  words: readonly string[],
  at: number,
  script: Locale,
): Typing => {
  const head = words.slice(0, at).join(' ');
  return {
    head,
    headMeans: lazy(() => parseQuery(head)),
    unfinished: foldedWords(words.slice(at).join(' ')),
    script,
  };
};

const meansWhatItSays = (
  text: string,
  { category, id }: Candidate,
  { headMeans }: Typing,
): boolean => {
  const { choices, words, category: chosen } = parseQuery(text);
  return (
    (chosen ?? category) === category &&
    words.length <= headMeans().words.length &&
    (!id ||
      (Object.values(choices).flat().includes(id) &&
        (choices.city?.length ?? 0) <= 1))
  );
};

const offer = (
  offered: Map<string, Category>,
  typing: Typing,
  candidates: readonly Candidate[],
): void => {
  for (const candidate of candidates.slice(0, MOST_CANDIDATES)) {
    if (offered.size === MOST_SUGGESTIONS) {
      return;
    }
    const text = candidate.endings
      .map(ending => `${typing.head} ${ending}`.trim())
      .find(
        whole =>
          !offered.has(whole) && meansWhatItSays(whole, candidate, typing),
      );
    if (text) {
      offered.set(text, candidate.category);
    }
  }
};

/** Completes the longest ending that anything starts with: `land cr`, not `cr`. */
const completions = (
  words: readonly string[],
  script: Locale,
  current: Category,
): Map<string, Category> => {
  const offered = new Map<string, Category>();
  const first = Math.max(0, words.length - LONGEST_UNFINISHED);
  for (let at = first; at < words.length && offered.size === 0; at += 1) {
    const typing = typingAt(words, at, script);
    if (typing.unfinished.length > 0) {
      const candidates = unique([current, ...CATEGORIES])
        .flatMap(category =>
          SOURCES[category].flatMap(source =>
            candidatesFrom(source, typing, category),
          ),
        )
        .filter(
          ({ category }) =>
            (typing.headMeans().category ?? category) === category,
        );
      offer(offered, typing, candidates);
    }
  }
  return offered;
};

/** What can follow finished text: places after "in", and models after a make. */
const followers = (
  typing: Typing,
  wantsPlace: boolean,
  current: Category,
): Candidate[] => {
  const { category, choices, words } = typing.headMeans();
  if (wantsPlace) {
    const chosen = category ?? current;
    return candidatesFrom(
      chosen === 'property' ? 'area' : 'emirate',
      typing,
      chosen,
    );
  }
  return choices.make && !choices.model && words.length === 0
    ? candidatesFrom('model', typing, 'car')
    : [];
};

/** Whole searches that complete the text, those of the current category first. */
export const suggest = (
  text: string,
  locale: Locale,
  category: Category,
): Suggestion[] => {
  if (text.length > LONGEST_TEXT) {
    return [];
  }
  const folded = foldedWords(text);
  if (folded.length === 0) {
    return EXAMPLES[category].map(example => ({
      text: example[locale],
      category,
    }));
  }
  const lastWord = folded.filter(word => /\D/.test(word)).at(-1);
  const script = lastWord ? (isArabic(lastWord) ? 'ar' : 'en') : locale;
  const words = text.trim().split(/\s+/);
  const wantsPlace =
    text.endsWith(' ') &&
    isCue({ meanings: meaningsOf(folded.slice(-1)) }, 'in');

  const offered = completions(wantsPlace ? [] : words, script, category);
  const [likeliest = words.join(' ')] = offered.keys();
  const finished = typingAt([likeliest], 1, script);
  offer(offered, finished, followers(finished, wantsPlace, category));

  return Array.from(offered, ([whole, its]) => ({
    text: whole,
    category: its,
  })).sort(
    (a, b) => Number(b.category === category) - Number(a.category === category),
  );
};
